export type { DayRow } from './model/day-rows';
export { useDayTrips } from './model/useDayTrips';
export { DayActions } from './ui/DayActions';
export { DayRowItem } from './ui/DayRowItem';
export { TripCard } from './ui/TripCard';
