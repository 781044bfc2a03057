export { CustomersPage } from './ui/CustomersPage';
export { UnlinkedTripsPage } from './ui/UnlinkedTripsPage';
