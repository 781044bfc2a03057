export { useTripDeletion } from './model/useTripDeletion';
