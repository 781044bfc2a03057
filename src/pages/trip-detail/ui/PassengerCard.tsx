import { View } from 'react-native';

import { type Passenger, usePassenger, usePhoneFormatter } from '@/entities/passenger';
import type { Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, Card, Icon, IconText, Pressable, TitleBlock, type IconName } from '@/shared/ui';

import { useEditorLink } from '../model/useEditorLink';

function CountBadge({ icon, count, label }: { icon: IconName; count: number; label: string }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Badge icon={icon} label={String(count)} />
    </View>
  );
}

function PassengerName({ passenger }: { passenger: Passenger }) {
  const { t } = useTranslation('trip');
  const formatPhone = usePhoneFormatter();
  return (
    <TitleBlock
      title={passenger.name ?? t('unknownPassenger')}
      subtitle={passenger.phone ? formatPhone(passenger.phone) : t('missing.passengerPhone')}
      weight="semibold"
    />
  );
}

export function PassengerCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation(['tripDetail', 'trip']);
  const navigation = useAppNavigation();
  const openEditor = useEditorLink(trip);
  const passenger = usePassenger(trip.passengerId);
  const { paxCount, luggageCount } = trip;

  function openPassenger(): void {
    if (passenger) navigation.navigate('PassengerDetail', { passengerId: passenger.id });
    else openEditor();
  }

  return (
    <Card title={t('section.passenger')}>
      <Pressable className="min-h-11 flex-row items-center gap-2" onPress={openPassenger}>
        {passenger ? (
          <PassengerName passenger={passenger} />
        ) : (
          <TitleBlock title={t('passenger.add')} weight="semibold" color="accent" />
        )}
        {paxCount !== null && (
          <CountBadge icon="people" count={paxCount} label={t('trip:paxCount', { count: paxCount })} />
        )}
        {luggageCount !== null && (
          <CountBadge
            icon="briefcase"
            count={luggageCount}
            label={t('passenger.bagCount', { count: luggageCount })}
          />
        )}
        <Icon name="chevron-forward" size={16} color="muted" />
      </Pressable>
      {passenger?.notes ? (
        <IconText icon="document-text-outline" text={passenger.notes} className="mt-2" />
      ) : null}
    </Card>
  );
}
