interface MergeableRecord {
  id: string;
  mergedIntoId: string | null;
}

/** Returns the record that `id` stands for after all merges. */
export function resolveMergedRecord<T extends MergeableRecord>(
  records: ReadonlyMap<string, T>,
  id: string | null,
): T | undefined {
  const chain: T[] = [];
  let record = id === null ? undefined : records.get(id);
  while (record && !chain.includes(record)) {
    chain.push(record);
    record = record.mergedIntoId === null ? undefined : records.get(record.mergedIntoId);
  }
  if (!record) return chain.at(-1);

  // Two phones merged the same records in opposite directions; the lowest id wins on both.
  const cycle = chain.slice(chain.indexOf(record));
  return cycle.reduce((lowest, candidate) => (candidate.id < lowest.id ? candidate : lowest));
}
