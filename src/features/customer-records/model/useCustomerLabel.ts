import { usePhoneFormatter } from '@/entities/passenger';
import { useTranslation } from '@/shared/i18n';

import type { Customer } from './customer';

/** Returns a function that gives a customer's name, or else their phone number. */
export function useCustomerLabel(): (customer: Pick<Customer, 'name' | 'phone'>) => string {
  const { t } = useTranslation('trip');
  const formatLocalPhone = usePhoneFormatter();
  return ({ name, phone }) => name ?? (phone === null ? t('unknownPassenger') : formatLocalPhone(phone));
}
