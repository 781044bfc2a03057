export { fetchRoute } from './api/fetch-route';
export * from './model/route';
