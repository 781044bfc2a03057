export { createCustomerFilter, getFoldedName } from './model/customer-search';
export {
  type BalanceTotals,
  getLedgerTime,
  isClosed,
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
export { useContactActions, usePassengerLabel, usePhoneFormatter } from './model/contact';
export { useCustomerActions } from './model/useCustomerActions';
export { ContactFields, FormTextField } from './ui/ContactFields';
export { CustomerHeading } from './ui/CustomerHeading';
export { DeletionRow } from './ui/DeletionRow';
export { MergePicker } from './ui/MergePicker';
export { UnavailableCustomerScreen } from './ui/UnavailableCustomerScreen';
export { MonthStepper } from './ui/MonthStepper';
