import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useRouteLoader } from '@/features/schedule';
import { useApiClient } from '@/shared/api';
import { useDeviceServices, type IncomingShare } from '@/shared/device';
import { useAppNavigation } from '@/shared/navigation';
import { useLocalStore } from '@/shared/storage';

import { startCaptureCleanup } from './capture-cleanup';
import { startDraftEditTracking } from './draft-edit-tracking';
import { startDraftExtraction } from './draft-extraction';

function useIncomingShares(): void {
  const { sharing, imagePicker, crashReporting } = useDeviceServices();
  const navigation = useAppNavigation();
  // Pushing leaves whatever the driver was typing, on any page, as it is.
  const openCapture = useEffectEvent((share: IncomingShare) =>
    navigation.dispatch(StackActions.push('Capture', { share })),
  );

  useEffect(() => {
    imagePicker
      .getPendingImage()
      .then((file) => file && openCapture({ kind: 'image', file }), crashReporting.captureError);
    return sharing.subscribeToIncoming((share) => openCapture(share));
  }, [sharing, imagePicker, crashReporting]);
}

export function useCaptureTasks(): void {
  const store = useLocalStore();
  const services = useDeviceServices();
  const client = useApiClient();
  const loadRoutes = useEffectEvent(useRouteLoader());

  useIncomingShares();
  useEffect(() => startDraftEditTracking(store, services), [store, services]);
  useEffect(() => startCaptureCleanup(store, services), [store, services]);
  useEffect(
    () =>
      startDraftExtraction({
        store,
        services,
        client,
        createId: services.createId,
        loadRoutes: (legs) => loadRoutes(legs),
      }),
    [store, services, client],
  );
}
