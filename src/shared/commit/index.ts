export { useCommit } from './useCommit';
export { useDeletion } from './useDeletion';
