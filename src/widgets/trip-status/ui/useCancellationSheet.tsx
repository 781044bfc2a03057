import { checkStatusAction, useTripSheet } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';

import { CancellationForm } from './CancellationForm';

/** Cancels a trip with an optional fee. Render `sheet` once, outside any list. */
export function useCancellationSheet(onCancelled?: () => void): ReturnType<typeof useTripSheet> {
  const { t } = useTranslation('tripStatus');
  return useTripSheet({
    title: t('cancellation.title'),
    icon: 'close-circle',
    tone: 'danger',
    isAvailable: (trip) => checkStatusAction(trip, 'cancel', Date.now()).result === 'allowed',
    renderForm: (trip, closeSheet) => (
      <CancellationForm trip={trip} onCancelled={onCancelled} onClose={closeSheet} />
    ),
  });
}
