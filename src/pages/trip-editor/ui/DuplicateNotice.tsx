import { useWatch } from 'react-hook-form';

import { usePassengers } from '@/entities/passenger';
import { useTripIndex, useTripSummaryFormatter } from '@/entities/trip';
import { findDuplicateTrip } from '@/features/order-matching';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui';

import { useEditor } from '../model/editor-context';
import { applyFormValues, type FormValues } from '../model/form-values';

/** Points to a saved trip that the new one seems to repeat. It never blocks saving. */
export function DuplicateNotice() {
  const { t } = useTranslation('editor');
  const formatSummary = useTripSummaryFormatter();
  const navigation = useAppNavigation();
  const { form, subject, region } = useEditor();
  const input = applyFormValues(subject.input, useWatch({ control: form.control }) as FormValues, region);
  const trip = findDuplicateTrip(input, { index: useTripIndex(), passengers: usePassengers() });
  if (!trip || trip.id === subject.tripId) return null;
  return (
    <Banner
      icon="copy-outline"
      tone="warning"
      title={t('duplicate')}
      message={formatSummary(trip)}
      onPress={() => navigation.push('TripDetail', { tripId: trip.id })}
    />
  );
}
