export { createNameSchema, createNotesSchema, createPhoneSchema } from './model/contact-form';
export { createCustomerFilter, getFoldedName, sortByName } from './model/customer-search';
export {
  type BalanceTotals,
  listTripsUpToMonth,
  sortOldestFirst,
  splitByMonth,
  sumBalance,
  sumPassengerDebt,
} from './model/ledger';
export { usePassengerTrips, useSourceTrips } from './model/linked-trips';
export { useCustomerLabel } from './model/useCustomerLabel';
export { ContactFields } from './ui/ContactFields';
export { CustomerEditor } from './ui/CustomerEditor';
export { CustomerHeading } from './ui/CustomerHeading';
export { FormTextField } from './ui/FormTextField';
export { MonthStepper } from './ui/MonthStepper';
export { TripStatsCard } from './ui/TripStatsCard';
export { UnavailableCustomerScreen } from './ui/UnavailableCustomerScreen';
