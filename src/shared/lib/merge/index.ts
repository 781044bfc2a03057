export { resolveMergedRecord } from './resolve-merged-record';
