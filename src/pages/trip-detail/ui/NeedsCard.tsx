import { View } from 'react-native';

import type { Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { Card, LabelledValue } from '@/shared/ui';

import { ValueGrid } from './ValueGrid';

export function NeedsCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation('tripDetail');
  const values = [
    { label: t('needs.vehicle'), value: trip.vehicleType },
    { label: t('needs.childSeats'), value: trip.childSeats ? String(trip.childSeats) : null },
    { label: t('needs.signText'), value: trip.signText },
  ];
  const hasValues = values.some(({ value }) => value);
  if (!hasValues && !trip.specialNeeds) return null;
  return (
    <Card title={t('section.needs')}>
      <View className="gap-3">
        {hasValues && <ValueGrid values={values} />}
        {trip.specialNeeds ? <LabelledValue label={t('needs.special')} value={trip.specialNeeds} /> : null}
      </View>
    </Card>
  );
}
