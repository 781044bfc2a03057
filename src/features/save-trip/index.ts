export { linkPassenger } from './model/link-passenger';
export { getSourceDefaults } from './model/link-source';
export { type TripEdit } from './model/trip-changes';
export { pickChangedInput, toTripInput } from './model/trip-input';
export { getSaveContext, saveTrips, useSaveTrips } from './model/useSaveTrips';
