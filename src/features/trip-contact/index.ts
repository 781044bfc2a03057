export { useTripContact } from './ui/useTripContact';
