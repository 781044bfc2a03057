/** A seeded generator (a 32-bit linear congruential one), so that a failing run can be repeated. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed, 0x9e3779b1);
  }

  nextFraction(): number {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
    return this.state / 2 ** 32;
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  pickItem<T>(items: readonly T[]): T | undefined {
    return items[Math.floor(this.nextFraction() * items.length)];
  }
}
