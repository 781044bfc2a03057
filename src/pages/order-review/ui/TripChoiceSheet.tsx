import { usePassengers } from '@/entities/passenger';
import { useRouteFormatter, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { joinParts } from '@/shared/lib/text';
import { ActionSheet, type SheetAction } from '@/shared/ui';

import { usePickupFormatter } from '../model/usePickupFormatter';

const MAX_CHOICE_COUNT = 20;

interface TripChoiceSheetProps {
  isOpen: boolean;
  trips: readonly Trip[];
  chosenTripId: string | undefined;
  onChoose: (tripId: string) => void;
  onAddAsNew: (() => unknown) | undefined;
  onClose: () => void;
}

/** Asks which trip a change or a cancellation refers to. */
export function TripChoiceSheet({
  isOpen,
  trips,
  chosenTripId,
  onChoose,
  onAddAsNew,
  onClose,
}: TripChoiceSheetProps) {
  const { t } = useTranslation('orderReview');
  const passengers = usePassengers();
  const formatPickup = usePickupFormatter();
  const formatRoute = useRouteFormatter();
  const choices = trips.slice(0, MAX_CHOICE_COUNT).map((trip): SheetAction => ({
    icon: 'car-outline',
    label: joinParts([
      formatPickup(trip) ?? t('noDate'),
      resolveMergedRecord(passengers, trip.passengerId)?.name,
    ]),
    description: joinParts([formatRoute(trip), trip.flightNo]),
    isSelected: trip.id === chosenTripId,
    onPress: () => onChoose(trip.id),
  }));

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('whichTrip')}
      actions={
        onAddAsNew ? [...choices, { icon: 'add', label: t('addAsNew'), onPress: onAddAsNew }] : choices
      }
    />
  );
}
