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

/** The records that were not merged into another one. */
export function listDistinctRecords<T extends MergeableRecord>(records: ReadonlyMap<string, T>): T[] {
  return [...records.values()].filter(
    (record) => record.mergedIntoId === null || resolveMergedRecord(records, record.id) === record,
  );
}

/** The ids of the records that were merged into `id`, followed by `id` itself. */
export function listMergedIds(records: ReadonlyMap<string, MergeableRecord>, id: string): string[] {
  const mergedRecords = [...records.values()].filter(
    (record) =>
      record.mergedIntoId !== null && record.id !== id && resolveMergedRecord(records, record.id)?.id === id,
  );
  return [...mergedRecords.map((record) => record.id), id];
}

/** A record other than `ownId` that matches, itself or through a record that was merged into it. */
export function findDuplicateRecord<T extends MergeableRecord>(
  records: ReadonlyMap<string, T>,
  ownId: string | undefined,
  isMatch: (record: T) => boolean,
): T | undefined {
  return [...records.values()]
    .filter(isMatch)
    .map((record) => resolveMergedRecord(records, record.id))
    .find((record) => record?.id !== ownId);
}
