export { createCustomerFilter, getFoldedName } from './model/customer-search';
export {
  type BalanceTotals,
  listTripsUpToMonth,
  splitByMonth,
  sumBalance,
  sumPassengerDebt,
  usePassengerTrips,
  useSourceTrips,
  sortOldestFirst,
} from './model/ledger';
export {
  createNameSchema,
  createNotesSchema,
  createPhoneSchema,
  pickEditedFields,
} from './model/contact-form';
export { usePassengerLabel } from './model/usePassengerLabel';
export { useCustomerActions } from './model/useCustomerActions';
export { ContactFields, FormTextField } from './ui/ContactFields';
export { CustomerHeading } from './ui/CustomerHeading';
export { DeletionRow } from './ui/DeletionRow';
export { MergePicker } from './ui/MergePicker';
export { UnavailableCustomerScreen } from './ui/UnavailableCustomerScreen';
export { MonthStepper } from './ui/MonthStepper';
