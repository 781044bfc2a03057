export { useConflictCheck } from './model/useConflictCheck';
export { ConflictSheet } from './ui/ConflictSheet';
