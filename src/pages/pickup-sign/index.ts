export { PickupSignPage } from './ui/PickupSignPage';
