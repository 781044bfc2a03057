import { isTimed, isTripOver, listStatusActions, type StatusAction, type Trip } from '@/entities/trip';
import type { IconName } from '@/shared/ui';

export const STATUS_ACTION_ICONS = {
  confirm: 'checkmark',
  start: 'play',
  complete: 'flag',
  cancel: 'close-circle-outline',
  reopen: 'refresh',
} as const satisfies Record<StatusAction, IconName>;

/** The next step of a trip. A confirmed trip whose end has passed needs completing, not starting. */
export function getMainStatusAction(trip: Trip, now: number): StatusAction | null {
  if (trip.status === 'confirmed' && isTimed(trip) && isTripOver(trip, now)) return 'complete';
  return listStatusActions(trip, now)[0] ?? null;
}
