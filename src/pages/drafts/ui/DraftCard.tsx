import { View } from 'react-native';

import { updateCapture, type Capture } from '@/entities/capture';
import {
  getPickupDay,
  listMissingRequiredFields,
  MissingInfoBadge,
  StatusBadge,
  TripRoute,
  type Trip,
} from '@/entities/trip';
import { isRetryableFailure, parseFailureCode, useFailureText } from '@/features/order-extraction';
import { useTripDeletion } from '@/features/trip-deletion';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useLocalStore } from '@/shared/storage';
import { Banner, Card, IconButton, IconText, Pressable, showErrorToast, Text } from '@/shared/ui';

import { CapturePreview } from './CapturePreview';

function ExtractionState({ capture }: { capture: Capture }) {
  const { t } = useTranslation(['drafts', 'common']);
  const store = useLocalStore();
  const getFailureText = useFailureText();
  const failure = parseFailureCode(capture.failureCode);
  const requestExtraction = () =>
    updateCapture(store, capture.id, () => ({ extractionStatus: 'pending', failedAttemptCount: 0 })).catch(
      () => showErrorToast(t('common:saveFailed')),
    );

  switch (capture.extractionStatus) {
    case 'none':
      return (
        <Banner
          icon="sparkles-outline"
          message={t('notRead')}
          action={{ label: t('extract'), onPress: requestExtraction }}
        />
      );
    case 'pending':
      return (
        <IconText
          icon="cloud-upload-outline"
          text={t(capture.failedAttemptCount > 0 ? 'retrying' : 'waiting')}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={getFailureText(failure).title}
          message={t('enterByHand')}
          action={
            isRetryableFailure(failure) ? { label: t('common:retry'), onPress: requestExtraction } : undefined
          }
        />
      );
    case 'done':
      return (
        capture.orders.some(({ outcome }) => outcome === 'filled') && (
          <IconText tone="accent" icon="sparkles" text={t('filled')} />
        )
      );
  }
}

export function DraftCard({ trip, capture }: { trip: Trip; capture: Capture | undefined }) {
  const { t } = useTranslation('drafts');
  const { formatDay } = useFormatters();
  const navigation = useAppNavigation();
  const deleteTrip = useTripDeletion();
  const day = getPickupDay(trip);
  const ownCapture = capture?.draftTripId === trip.id ? capture : undefined;
  const hasDetails = day !== null || trip.originText !== null || trip.destText !== null;

  return (
    <Card testID="draft-card" className="gap-3">
      <Pressable
        onPress={() => navigation.navigate('TripEditor', { mode: 'edit', tripId: trip.id })}
        className="gap-2"
      >
        {day !== null && (
          <Text variant="label" color="muted">
            {formatDay(day)}
          </Text>
        )}
        {ownCapture && !hasDetails ? <CapturePreview capture={ownCapture} /> : <TripRoute trip={trip} />}
      </Pressable>
      {ownCapture && <ExtractionState capture={ownCapture} />}
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <StatusBadge status={trip.status} />
          <MissingInfoBadge fields={listMissingRequiredFields(trip)} />
        </View>
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="muted"
          label={t('delete')}
          onPress={() => deleteTrip(trip)}
          className="-my-3 -mr-3"
        />
      </View>
    </Card>
  );
}
