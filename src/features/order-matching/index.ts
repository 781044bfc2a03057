export { findDuplicateTrip } from './model/find-duplicate';
export { findTargetTrips } from './model/find-target-trips';
export type { MatchContext } from './model/identity';
export { getTripUpdate } from './model/trip-update';
