import { useState } from 'react';

import {
  buildDuplicatePrefill,
  buildReturnPrefill,
  useRouteFormatter,
  type Trip,
  type TripFields,
} from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { ActionSheet, Button } from '@/shared/ui';

/** Opens the trip editor with the latest trip, its return, or only the passenger. `trips` is oldest first. */
export function BookingButton({ passengerId, trips }: { passengerId: string; trips: readonly Trip[] }) {
  const { t } = useTranslation('passenger');
  const navigation = useAppNavigation();
  const formatRoute = useRouteFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const latestTrip = trips.filter(({ status }) => status !== 'cancelled').at(-1) ?? trips.at(-1);

  function openEditor(fields: Partial<TripFields>): void {
    navigation.navigate('TripEditor', { mode: 'create', prefill: { ...fields, passengerId } });
  }

  if (!latestTrip)
    return <Button icon="add" label={t('booking.first')} onPress={() => openEditor({})} className="grow" />;
  return (
    <>
      <Button
        icon="repeat"
        label={t('booking.again')}
        onPress={() => setIsSheetOpen(true)}
        className="grow"
      />
      <ActionSheet
        title={t('booking.again')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            icon: 'repeat',
            label: t('booking.same'),
            description: formatRoute(latestTrip),
            onPress: () => openEditor(buildDuplicatePrefill(latestTrip)),
          },
          {
            icon: 'swap-vertical',
            label: t('booking.return'),
            description: formatRoute({ originText: latestTrip.destText, destText: latestTrip.originText }),
            onPress: () => openEditor(buildReturnPrefill(latestTrip)),
          },
          { icon: 'add', label: t('booking.other'), onPress: () => openEditor({}) },
        ]}
      />
    </>
  );
}
