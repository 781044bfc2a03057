export { TripDetailPage } from './ui/TripDetailPage';
