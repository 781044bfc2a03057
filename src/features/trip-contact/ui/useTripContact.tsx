import { useState, type ReactNode } from 'react';

import { usePassenger } from '@/entities/passenger';
import type { Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { ActionSheet } from '@/shared/ui';

import { listNavigationTargets } from '../model/navigation-targets';
import { useLinkActions } from '../model/useLinkActions';
import { MessageSheet } from './MessageSheet';

interface TripContact {
  canNavigate: boolean;
  hasPhone: boolean;
  /** Opens the map app, after a choice if the trip has stops. */
  startNavigation: () => Promise<void>;
  callPassenger: () => Promise<void>;
  openMessageSheet: () => void;
  /** Render once. */
  contactSheets: ReactNode;
}

export function useTripContact(trip: Trip): TripContact {
  const { t } = useTranslation('tripContact');
  const { openMap, startCall, startMessage } = useLinkActions();
  const passenger = usePassenger(trip.passengerId);
  const [openSheet, setOpenSheet] = useState<'targets' | 'message' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const phone = passenger?.phone;
  const targets = listNavigationTargets(trip);

  async function startNavigation(): Promise<void> {
    if (targets.length > 1) setOpenSheet('targets');
    else if (targets[0]) await openMap(targets[0].address);
  }

  async function callPassenger(): Promise<void> {
    if (phone) await startCall(phone);
  }

  const contactSheets = (
    <>
      <ActionSheet
        title={t('navigateTitle')}
        isOpen={openSheet === 'targets'}
        onClose={closeSheet}
        actions={targets.map((target) => ({
          label: target.address,
          description: t(`target.${target.kind}`),
          icon: target.kind === 'destination' ? 'flag-outline' : 'location-outline',
          onPress: () => openMap(target.address),
        }))}
      />
      {phone ? (
        <MessageSheet
          trip={trip}
          passengerName={passenger.name}
          isOpen={openSheet === 'message'}
          onClose={closeSheet}
          onSelect={(body) => startMessage(phone, body)}
        />
      ) : null}
    </>
  );

  return {
    canNavigate: targets.length > 0,
    hasPhone: Boolean(phone),
    startNavigation,
    callPassenger,
    openMessageSheet: () => setOpenSheet('message'),
    contactSheets,
  };
}
