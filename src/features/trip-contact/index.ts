export { useLinkActions } from './model/useLinkActions';
export { useTripContact } from './ui/useTripContact';
