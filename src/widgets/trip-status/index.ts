export { getMainStatusAction, STATUS_ACTION_ICONS } from './model/status-actions';
export { useStatusActions } from './ui/useStatusActions';
export { useCancellationSheet } from './ui/useCancellationSheet';
