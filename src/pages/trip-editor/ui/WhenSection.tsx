import { useSettings } from '@/entities/settings';
import { suggestPickupAt } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { getMinuteOfDay, MINUTE_MS, toDayKey, useToday } from '@/shared/lib/time';
import { Banner, Columns, SectionTitle } from '@/shared/ui';

import { useEditor, useFormValues, useTimeValues } from '../model/editor-context';
import { getDropoffDay, toTripTimes } from '../model/form-times';
import { useFormRoute } from '../model/useFormRoute';
import { AddButton } from './AddButton';
import { FormDateField, FormTimeField } from './FormFields';
import { useDisclosure } from './useDisclosure';

/** Works back from the take-off time of a departure that has no pick-up time yet. */
function PickupSuggestion({ flightAt }: { flightAt: number }) {
  const { t } = useTranslation('editor');
  const { formatTime, formatDayTime, formatDuration } = useFormatters();
  const { changeValues } = useEditor();
  const { checkInLeadMin } = useSettings();
  const { estimate } = useFormRoute();
  const flightTime = formatTime(flightAt);
  if (!estimate) {
    const time = formatTime(flightAt - checkInLeadMin * MINUTE_MS);
    return <Banner icon="airplane-outline" message={t('suggestion.checkIn', { time, flightTime })} />;
  }

  const pickupAt = suggestPickupAt(flightAt, checkInLeadMin, estimate.durationMin);
  const pickupDay = toDayKey(pickupAt);
  const flightDay = toDayKey(flightAt);
  const durations = { lead: formatDuration(checkInLeadMin), drive: formatDuration(estimate.durationMin) };
  return (
    <Banner
      icon="bulb-outline"
      tone="accent"
      title={t('suggestion.title', {
        time: (pickupDay === flightDay ? formatTime : formatDayTime)(pickupAt),
      })}
      message={t('suggestion.reason', { flightTime, ...durations })}
      action={{
        label: t('suggestion.apply'),
        onPress: () => changeValues({ pickupDay, pickupMinute: getMinuteOfDay(pickupAt), flightDay }),
      }}
    />
  );
}

function DropoffFields({ isCharter }: { isCharter: boolean }) {
  const { t } = useTranslation('editor');
  const { formatDuration } = useFormatters();
  const { changeValues } = useEditor();
  const times = useTimeValues();
  const { pickupAt, dropoffAt } = toTripTimes(times);
  const durationMs = pickupAt === null || dropoffAt === null ? null : dropoffAt - pickupAt;
  const clearDropoff = () => changeValues({ dropoffDay: null, dropoffMinute: null });
  return (
    <Columns>
      <FormDateField
        name="dropoffDay"
        impliedValue={getDropoffDay(times)}
        initialValue={times.pickupDay}
        onClear={times.dropoffMinute === null ? clearDropoff : undefined}
      />
      <FormTimeField
        name="dropoffMinute"
        initialValue={times.pickupMinute}
        warning={isCharter && times.dropoffMinute === null ? t('charterEnd') : undefined}
        hint={durationMs ? t('tripLength', { duration: formatDuration(durationMs / MINUTE_MS) }) : undefined}
        onClear={clearDropoff}
      />
    </Columns>
  );
}

export function WhenSection() {
  const { t } = useTranslation('editor');
  const { changeValues, subject } = useEditor();
  const { direction } = useFormValues('direction');
  const times = useTimeValues();
  const { pickupAt, flightAt } = toTripTimes(times);
  const today = useToday();
  const dropoffGroup = useDisclosure(['dropoffDay', 'dropoffMinute']);
  const isCharter = direction === 'charter';
  const isDropoffShown = isCharter || dropoffGroup.isOpen;
  const isDeparture = direction === 'to_airport' && flightAt !== null;
  const isAfterTakeoff = isDeparture && pickupAt !== null && pickupAt >= flightAt;
  const isPast = !subject.isStored && times.pickupDay !== null && times.pickupDay < today;
  const canClear = subject.input.status === 'pending';

  return (
    <>
      <SectionTitle
        title={t('section.when')}
        trailing={!isDropoffShown && <AddButton label={t('addDropoff')} onPress={dropoffGroup.open} />}
      />
      <Columns>
        <FormDateField
          name="pickupDay"
          hint={isPast ? t('pastDate') : undefined}
          onClear={canClear ? () => changeValues({ pickupDay: null, pickupMinute: null }) : undefined}
        />
        <FormTimeField
          name="pickupMinute"
          initialValue={times.flightMinute}
          warning={isAfterTakeoff ? t('afterTakeoff') : undefined}
        />
      </Columns>
      {isDeparture && pickupAt === null && <PickupSuggestion flightAt={flightAt} />}
      {isDropoffShown && <DropoffFields isCharter={isCharter} />}
    </>
  );
}
