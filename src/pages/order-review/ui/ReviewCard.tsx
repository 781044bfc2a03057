import { useState } from 'react';

import { updateOrder } from '@/entities/capture';
import type { Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useLocalStore } from '@/shared/storage';
import { showErrorToast } from '@/shared/ui';

import { convertToChange, convertToNewOrder, type MatchedItem } from '../model/review-items';
import type { ReviewRow } from '../model/useOrderReview';
import { MatchedOrderCard } from './MatchedOrderCard';
import { NewOrderCard } from './NewOrderCard';
import { TripChoiceSheet } from './TripChoiceSheet';
import { UnmatchedOrderCard } from './UnmatchedOrderCard';

interface ReviewCardProps {
  captureId: string;
  row: ReviewRow;
  selectedTrips: readonly Trip[];
  onSelect: (isSelected: boolean) => void;
  onChooseTrip: (tripId: string) => void;
  onAddFee: (item: MatchedItem) => void;
}

export function ReviewCard({
  captureId,
  row: { item, trip, isSelected },
  selectedTrips,
  onSelect,
  onChooseTrip,
  onAddFee,
}: ReviewCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useLocalStore();
  const [isChoosing, setIsChoosing] = useState(false);
  const { orderIndex } = item;
  const selection = { isSelected, onChange: onSelect };

  const openEditor = () =>
    navigation.navigate('TripEditor', { mode: 'order', captureId, orderIndex, isReview: true });
  const reportSaveError = () => showErrorToast(t('saveFailed'));
  const addAsNew = () =>
    updateOrder(store, captureId, orderIndex, convertToNewOrder).then(openEditor, reportSaveError);
  const restoreChange = () =>
    updateOrder(store, captureId, orderIndex, convertToChange).catch(reportSaveError);
  const onAddAsNew = item.order.intent === 'cancel' ? undefined : addAsNew;

  if (item.kind === 'new') {
    return (
      trip && (
        <NewOrderCard
          item={item}
          trip={trip}
          selectedTrips={selectedTrips}
          selection={selection}
          onPress={openEditor}
          onConvertToChange={restoreChange}
        />
      )
    );
  }

  return (
    <>
      {item.kind === 'unmatched' ? (
        <UnmatchedOrderCard item={item} onChooseTrip={() => setIsChoosing(true)} onAddAsNew={onAddAsNew} />
      ) : (
        <MatchedOrderCard
          item={item}
          trip={trip ?? item.trip}
          selectedTrips={selectedTrips}
          selection={selection}
          onPress={() => navigation.push('TripDetail', { tripId: item.trip.id })}
          onChooseTrip={() => setIsChoosing(true)}
          onAddFee={() => onAddFee(item)}
        />
      )}
      <TripChoiceSheet
        isOpen={isChoosing}
        trips={item.choices}
        chosenTripId={trip?.id}
        onChoose={onChooseTrip}
        onAddAsNew={onAddAsNew}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
