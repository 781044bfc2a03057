import { resolveMergedRecord } from '.';

function createRecords(mergedIntoIds: Record<string, string | null>) {
  return new Map(Object.entries(mergedIntoIds).map(([id, mergedIntoId]) => [id, { id, mergedIntoId }]));
}

it('follows a chain of merges to its end', () => {
  expect(resolveMergedRecord(createRecords({ a: 'b', b: 'c', c: null }), 'a')?.id).toBe('c');
});

it('keeps the record when its merge target was deleted', () => {
  expect(resolveMergedRecord(createRecords({ a: 'deleted' }), 'a')?.id).toBe('a');
});

it('resolves both sides of a merge cycle to one record', () => {
  const records = createRecords({ a: 'b', b: 'a' });
  expect(['a', 'b'].map((id) => resolveMergedRecord(records, id)?.id)).toEqual(['a', 'a']);
});
