import { useState } from 'react';

import { updateOrders } from '@/entities/capture';
import { usePassengers } from '@/entities/passenger';
import { useRouteFormatter, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import { useLocalStore } from '@/shared/storage';
import { ActionSheet, showErrorToast, type SheetAction } from '@/shared/ui';

import { convertToNewOrder, type MatchedItem } from '../model/review-items';
import type { ReviewRow } from '../model/useOrderReview';
import { useValueFormatters } from '../model/useValueFormatters';
import { MatchedOrderCard } from './MatchedOrderCard';
import { NewOrderCard } from './NewOrderCard';
import { UnmatchedOrderCard } from './UnmatchedOrderCard';

const MAX_CANDIDATE_COUNT = 20;

interface ReviewCardProps {
  captureId: string;
  row: ReviewRow;
  selectedTrips: readonly Trip[];
  onSelect: (orderIndexes: number[], isSelected: boolean) => void;
  onChooseTrip: (orderIndex: number, tripId: string) => void;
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
  const { t } = useTranslation(['orderReview', 'common']);
  const navigation = useAppNavigation();
  const store = useLocalStore();
  const passengers = usePassengers();
  const { formatWhen } = useValueFormatters();
  const formatRoute = useRouteFormatter();
  const [isChoosing, setIsChoosing] = useState(false);
  const { orderIndex } = item;
  const selection = { isSelected, onChange: (value: boolean) => onSelect([orderIndex], value) };

  const openEditor = () =>
    navigation.navigate('TripEditor', { mode: 'order', captureId, orderIndex, isReview: true });
  const addAsNew = () =>
    updateOrders(store, captureId, (order, index) =>
      index === orderIndex ? convertToNewOrder(order) : null,
    ).then(openEditor, () => showErrorToast(t('common:saveFailed')));

  if (item.kind === 'new')
    return trip && <NewOrderCard {...{ item, trip, selectedTrips, selection }} onPress={openEditor} />;

  const choices = item.candidates.slice(0, MAX_CANDIDATE_COUNT).map((candidate): SheetAction => ({
    label: joinParts([
      formatWhen(candidate) ?? t('noDate'),
      resolveMergedRecord(passengers, candidate.passengerId)?.name,
    ]),
    description: joinParts([formatRoute(candidate), candidate.flightNo]),
    isSelected: candidate.id === trip?.id,
    onPress: () => onChooseTrip(orderIndex, candidate.id),
  }));

  return (
    <>
      {item.kind === 'unmatched' ? (
        <UnmatchedOrderCard item={item} onChooseTrip={() => setIsChoosing(true)} onAddAsNew={addAsNew} />
      ) : (
        <MatchedOrderCard
          {...{ item, trip: trip ?? item.trip, selectedTrips, selection }}
          onPress={() => navigation.push('TripDetail', { tripId: item.trip.id })}
          onChooseTrip={() => setIsChoosing(true)}
          onAddFee={() => onAddFee(item)}
        />
      )}
      <ActionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('whichTrip')}
        actions={[...choices, { icon: 'add', label: t('addAsNew'), onPress: addAsNew }]}
      />
    </>
  );
}
