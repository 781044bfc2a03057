export type { AirportLocation } from './model/address-option';
export { AddressField } from './ui/AddressField';
