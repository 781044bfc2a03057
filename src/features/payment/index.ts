export {
  createAmountSchema,
  createPaymentSchema,
  getDefaultPaymentMethod,
  getPaymentFields,
  type PaymentFormValues,
} from './model/payment';
export { PaymentFields } from './ui/PaymentFields';
export { usePaymentSheet } from './ui/usePaymentSheet';
