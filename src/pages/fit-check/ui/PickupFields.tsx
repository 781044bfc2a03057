import { View } from 'react-native';

import { getPickupDay, isTimed } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { combineDayAndTime, getMinuteOfDay, toDayKey, useNow } from '@/shared/lib/time';
import { Columns, DateField, FieldMessage, TimeField } from '@/shared/ui';

import { changeDay, changePickupAt, type Candidate } from '../model/candidate';

interface PickupFieldsProps {
  candidate: Candidate;
  onChange: (candidate: Candidate) => void;
  warning?: string;
}

export function PickupFields({ candidate, onChange, warning }: PickupFieldsProps) {
  const { t } = useTranslation('fitCheck');
  const now = useNow();
  const day = getPickupDay(candidate);
  return (
    <View>
      <Columns>
        <DateField
          label={t('date')}
          isLabelHidden
          placeholder={t('date')}
          value={day}
          onChange={(value) => onChange(changeDay(candidate, value))}
        />
        <TimeField
          label={t('time')}
          isLabelHidden
          placeholder={t('time')}
          value={isTimed(candidate) ? getMinuteOfDay(candidate.pickupAt) : null}
          onChange={(value) =>
            onChange(changePickupAt(candidate, combineDayAndTime(day ?? toDayKey(now), value)))
          }
        />
      </Columns>
      <FieldMessage warning={isTimed(candidate) && candidate.pickupAt < now ? t('pastTime') : warning} />
    </View>
  );
}
