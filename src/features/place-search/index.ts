export type { AirportLocation } from './model/address-option';
export { AddressField } from './ui/AddressField';
export { AddressSearch } from './ui/AddressSearch';
