export { PassengerDetailPage } from './ui/PassengerDetailPage';
