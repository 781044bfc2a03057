/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createMutex() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function runExclusive<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the next task must still run.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
