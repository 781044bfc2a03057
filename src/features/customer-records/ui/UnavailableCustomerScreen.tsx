import { UnavailableTripScreen } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';

/** Replaces a page whose trips are still loading, or whose passenger or source has been deleted. */
export function UnavailableCustomerScreen() {
  const { t } = useTranslation('customers');
  return <UnavailableTripScreen title={t('gone.title')} message={t('gone.message')} />;
}
