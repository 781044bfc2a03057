export { findDuplicateTrip } from './model/find-duplicate';
export { findTargetTrips, listPossibleTrips } from './model/find-target-trips';
export type { MatchContext } from './model/identity';
export { getTripUpdate, isRepeatedShift } from './model/trip-update';
