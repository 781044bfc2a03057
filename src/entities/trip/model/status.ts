import type { TripFields, TripStatus } from './trip';

export type StatusAction = 'confirm' | 'start' | 'complete' | 'cancel' | 'reopen';
export type RequiredField = (typeof REQUIRED_FIELDS)[number];

type StatusChange =
  | { result: 'allowed'; status: TripStatus }
  | { result: 'incomplete'; missingFields: RequiredField[] }
  | { result: 'forbidden' };

const REQUIRED_FIELDS = ['pickupAt', 'originText', 'destText'] as const;

const TARGET_STATUS: Record<StatusAction, TripStatus> = {
  confirm: 'confirmed',
  start: 'in_progress',
  complete: 'completed',
  cancel: 'cancelled',
  reopen: 'in_progress',
};

export function listMissingRequiredFields(trip: Pick<TripFields, RequiredField>): RequiredField[] {
  return REQUIRED_FIELDS.filter((field) => trip[field] === null || trip[field] === '');
}

export function isDraft(trip: TripFields): boolean {
  return trip.status === 'pending' && listMissingRequiredFields(trip).length > 0;
}

export function isClosed({ status }: Pick<TripFields, 'status'>): boolean {
  return status === 'completed' || status === 'cancelled';
}

/** The actions that the trip's status offers, the main one first. */
export function listStatusActions(trip: TripFields, now: number): StatusAction[] {
  switch (trip.status) {
    case 'pending':
      return ['confirm', 'cancel'];
    case 'confirmed':
      // A driver who never tapped Start can still close the trip afterwards.
      return trip.pickupAt !== null && trip.pickupAt < now
        ? ['start', 'complete', 'cancel']
        : ['start', 'cancel'];
    case 'in_progress':
      return ['complete', 'cancel'];
    case 'completed':
      return ['reopen'];
    case 'cancelled':
      return [];
  }
}

export function checkStatusAction(trip: TripFields, action: StatusAction, now: number): StatusChange {
  if (!listStatusActions(trip, now).includes(action)) return { result: 'forbidden' };
  const missingFields = action === 'confirm' ? listMissingRequiredFields(trip) : [];
  if (missingFields.length > 0) return { result: 'incomplete', missingFields };
  return { result: 'allowed', status: TARGET_STATUS[action] };
}
