import { useState } from 'react';

import {
  buildDuplicatePrefill,
  buildReturnPrefill,
  listStatusActions,
  type StatusAction,
  type Trip,
  type TripInput,
} from '@/entities/trip';
import { useTripDeletion } from '@/features/trip-deletion';
import { useTranslation } from '@/shared/i18n';
import { useNow } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { ActionSheet, IconButton, type SheetAction } from '@/shared/ui';
import { getMainStatusAction, STATUS_ACTION_ICONS } from '@/widgets/trip-status';

interface TripMenuProps {
  trip: Trip;
  onStatusAction: (action: StatusAction) => Promise<void>;
}

export function TripMenu({ trip, onStatusAction }: TripMenuProps) {
  const { t } = useTranslation(['tripDetail', 'tripStatus', 'common']);
  const navigation = useAppNavigation();
  const now = useNow();
  const deleteTrip = useTripDeletion();
  const [isOpen, setIsOpen] = useState(false);
  const createTrip = (prefill: Partial<TripInput>) =>
    navigation.push('TripEditor', { mode: 'create', prefill });
  const otherStatusActions = listStatusActions(trip, now).filter(
    (action) => action !== getMainStatusAction(trip, now),
  );

  const actions: SheetAction[] = [
    {
      label: t('menu.addReturn'),
      icon: 'swap-horizontal',
      onPress: () => createTrip(buildReturnPrefill(trip)),
    },
    {
      label: t('menu.duplicate'),
      icon: 'duplicate-outline',
      onPress: () => createTrip(buildDuplicatePrefill(trip)),
    },
    ...otherStatusActions.map((action) => ({
      label: t(`tripStatus:action.${action}`),
      icon: STATUS_ACTION_ICONS[action],
      onPress: () => onStatusAction(action),
    })),
    {
      label: t('menu.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteTrip(trip, navigation.goBack),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common:more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={t('menu.title')}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
