export * from './model/route-queries';
export * from './model/useSchedule';
export * from './model/trip-route';
export { useEstimateBackfill } from './model/useEstimateBackfill';
