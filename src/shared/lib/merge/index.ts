export {
  findDuplicateRecord,
  listDistinctRecords,
  listMergedIds,
  resolveMergedRecord,
} from './resolve-merged-record';
