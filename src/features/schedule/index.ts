export * from './model/route-queries';
export * from './model/useSchedule';
