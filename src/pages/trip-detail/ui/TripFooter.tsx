import { clsx } from 'clsx';

import {
  buildDuplicatePrefill,
  getReceivable,
  isClosed,
  type StatusAction,
  type Trip,
} from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { useDebouncedValue, useNow } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';
import { getMainStatusAction, STATUS_ACTION_ICONS } from '@/widgets/trip-status';

const DOUBLE_TAP_MS = 500;

interface TripFooterProps {
  trip: Trip;
  onStatusAction: (action: StatusAction) => Promise<void>;
  onMarkPaid: () => void;
}

/** The next status leads until the trip is closed; from then on, the payment does. */
export function TripFooter({ trip, onStatusAction, onMarkPaid }: TripFooterProps) {
  const { t } = useTranslation(['tripDetail', 'tripStatus', 'payment']);
  const navigation = useAppNavigation();
  const action = getMainStatusAction(trip, useNow());
  const isTripClosed = isClosed(trip);
  // The second tap of a double tap would otherwise run the action that has replaced the first one.
  const isActionNew = useDebouncedValue(action, DOUBLE_TAP_MS) !== action;
  const guardClassName = isActionNew && 'pointer-events-none';
  const leadingProps = { variant: 'primary', className: clsx('grow-[3]', guardClassName) } as const;
  const secondaryProps = { variant: 'secondary', className: clsx('grow', guardClassName) } as const;

  const paymentButton = getReceivable(trip) > 0 && (
    <Button
      label={t('payment:markPaid')}
      {...(isTripClosed ? leadingProps : secondaryProps)}
      onPress={onMarkPaid}
    />
  );
  return (
    <>
      {!isTripClosed && paymentButton}
      {action ? (
        <Button
          label={t(`tripStatus:action.${action}`)}
          icon={STATUS_ACTION_ICONS[action]}
          {...(isTripClosed ? secondaryProps : leadingProps)}
          onPress={() => onStatusAction(action)}
        />
      ) : (
        <Button
          label={t('bookAgain')}
          icon="duplicate-outline"
          {...secondaryProps}
          onPress={() =>
            navigation.push('TripEditor', { mode: 'create', prefill: buildDuplicatePrefill(trip) })
          }
        />
      )}
      {isTripClosed && paymentButton}
    </>
  );
}
