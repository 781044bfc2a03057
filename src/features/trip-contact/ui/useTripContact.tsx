import { useState, type ReactNode } from 'react';

import { usePassenger } from '@/entities/passenger';
import { usePreferences } from '@/entities/preferences';
import type { Trip } from '@/entities/trip';
import {
  buildCallLink,
  buildNavigationLink,
  buildSmsLink,
  useDeviceServices,
  type Link,
} from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { ActionSheet, showErrorToast } from '@/shared/ui';

import { listNavigationTargets, type NavigationTarget } from '../model/navigation-targets';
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
  const { links, platform } = useDeviceServices();
  const { mapApp } = usePreferences();
  const passenger = usePassenger(trip.passengerId);
  const [openSheet, setOpenSheet] = useState<'targets' | 'message' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const phone = passenger?.phone;
  const targets = listNavigationTargets(trip);

  async function openLink(link: Link, appKind: 'map' | 'call' | 'message'): Promise<void> {
    const result = await links.openLink(link);
    if (result.kind === 'failed') showErrorToast(t(`linkFailed.${appKind}`));
  }

  function openMap({ address }: NavigationTarget): Promise<void> {
    return openLink(buildNavigationLink(mapApp, address, platform), 'map');
  }

  async function startNavigation(): Promise<void> {
    if (targets.length > 1) setOpenSheet('targets');
    else if (targets[0]) await openMap(targets[0]);
  }

  async function callPassenger(): Promise<void> {
    if (phone) await openLink(buildCallLink(phone), 'call');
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
          onPress: () => openMap(target),
        }))}
      />
      {phone ? (
        <MessageSheet
          trip={trip}
          passengerName={passenger.name}
          isOpen={openSheet === 'message'}
          onClose={closeSheet}
          onSelect={(body) => openLink(buildSmsLink(phone, body, platform), 'message')}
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
