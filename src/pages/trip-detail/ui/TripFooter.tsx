import {
  buildDuplicatePrefill,
  getReceivable,
  isClosed,
  type StatusAction,
  type Trip,
} from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { useNow } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';
import { getMainStatusAction, STATUS_ACTION_ICONS } from '@/widgets/trip-status';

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
  const leadingProps = { variant: 'primary', className: 'grow-[3]' } as const;
  const secondaryProps = { variant: 'secondary', className: 'grow' } as const;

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
