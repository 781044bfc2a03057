import { View } from 'react-native';

import { shiftTimes, useTripUpdate, type Trip } from '@/entities/trip';
import { useDeviceServices } from '@/shared/device';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { getMinuteOfDay } from '@/shared/lib/time';
import { Button, IconButton, Text } from '@/shared/ui';
import { ConflictSheet, useConflictCheck } from '@/widgets/conflict-sheet';

import { getLandingShiftMin } from '../model/landing-shift';

const DELAY_STEPS_MIN = [15, 30, 60];

export function DelayControls({ trip }: { trip: Trip }) {
  const { t } = useTranslation('tripDetail');
  const { formatDayTime } = useFormatters();
  const { dateTimePicker } = useDeviceServices();
  const updateTrip = useTripUpdate();
  const { saveAfterCheck, sheetProps } = useConflictCheck();
  const { flightAt } = trip;

  async function shiftTrip(shiftMin: number): Promise<void> {
    const times = shiftTimes(trip, shiftMin);
    if (shiftMin === 0 || times.pickupAt === null) return;
    const message = t('flight.shifted', { time: formatDayTime(times.pickupAt) });
    await saveAfterCheck({ ...trip, ...times }, async () => {
      await updateTrip(trip, times, message);
    });
  }

  async function pickLandingTime(plannedAt: number): Promise<void> {
    const title = t('flight.newLandingTime');
    const result = await dateTimePicker.pick({ mode: 'time', value: new Date(plannedAt), title });
    if (result.kind === 'picked') {
      await shiftTrip(getLandingShiftMin(plannedAt, getMinuteOfDay(result.value.getTime())));
    }
  }

  return (
    <View className="mt-2.5 flex-row flex-wrap items-center gap-1.5">
      <Text variant="footnote" color="muted" className="grow">
        {t('flight.delayed')}
      </Text>
      <View className="max-w-full flex-row flex-wrap gap-1.5">
        {DELAY_STEPS_MIN.map((delayMin) => (
          <Button
            key={delayMin}
            label={`+${delayMin}`}
            aria-label={t('flight.delayBy', { minutes: delayMin })}
            variant="secondary"
            size="pill"
            onPress={() => shiftTrip(delayMin)}
          />
        ))}
        {flightAt !== null && (
          <IconButton
            icon="time-outline"
            variant="plain"
            className="border border-border"
            label={t('flight.newLandingTime')}
            onPress={() => pickLandingTime(flightAt)}
          />
        )}
      </View>
      <ConflictSheet {...sheetProps} editLabel={t('flight.keepTimes')} />
    </View>
  );
}
