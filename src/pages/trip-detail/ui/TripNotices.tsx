import { findOrderByTripId, useCapture } from '@/entities/capture';
import { usePassenger } from '@/entities/passenger';
import { listMissingFields, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { Banner } from '@/shared/ui';

import { useEditorLink } from '../model/useEditorLink';

function useExtractionState(trip: Trip): 'waiting' | 'failed' | 'filled' | null {
  const capture = useCapture(trip.captureId);
  if (trip.status !== 'pending' || capture?.draftTripId !== trip.id) return null;
  if (capture.extractionStatus === 'pending') return 'waiting';
  if (capture.extractionStatus === 'failed') return 'failed';
  return findOrderByTripId(capture, trip.id)?.outcome === 'filled' ? 'filled' : null;
}

export function TripNotices({ trip, isConfirmBlocked }: { trip: Trip; isConfirmBlocked: boolean }) {
  const { t } = useTranslation(['tripDetail', 'trip']);
  const openEditor = useEditorLink(trip, isConfirmBlocked);
  const extractionState = useExtractionState(trip);
  const missingFields = listMissingFields(trip, usePassenger(trip.passengerId)?.phone ?? null);
  // The banner of an unread order already asks for the details.
  const isOrderUnread = extractionState === 'waiting' || extractionState === 'failed';
  return (
    <>
      {extractionState && (
        <Banner
          icon={extractionState === 'waiting' ? 'hourglass-outline' : 'document-text-outline'}
          tone={extractionState === 'failed' ? 'warning' : 'accent'}
          title={t(`extraction.${extractionState}.title`)}
          message={t(`extraction.${extractionState}.message`)}
          onPress={openEditor}
        />
      )}
      {missingFields.length > 0 && (isConfirmBlocked || !isOrderUnread) && (
        <Banner
          icon="alert-circle"
          tone={isConfirmBlocked ? 'danger' : 'warning'}
          title={t(isConfirmBlocked ? 'confirmBlocked' : 'missingInfo')}
          message={joinParts(missingFields.map((field) => t(`trip:missing.${field}`)))}
          action={{ label: t('addMissing'), onPress: openEditor }}
        />
      )}
    </>
  );
}
