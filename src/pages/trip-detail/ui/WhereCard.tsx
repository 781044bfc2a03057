import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Direction, Trip } from '@/entities/trip';
import { useDeviceServices } from '@/shared/device';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { Badge, Card, Icon, Pressable, showToast, TitleBlock } from '@/shared/ui';

import { RequiredFieldPrompt } from './RequiredFieldPrompt';

const MARKER_CLASSES = {
  origin: 'h-2 w-2 rounded-full border-2 border-muted',
  stop: 'h-2 w-2 rounded-full bg-muted',
  destination: 'h-2 w-2 rounded-sm bg-primary',
};

interface WaypointProps {
  kind: keyof typeof MARKER_CLASSES;
  /** Centres the marker on the field that stands in for the address. */
  isMissing?: boolean;
  children: ReactNode;
}

function Waypoint({ kind, isMissing, children }: WaypointProps) {
  return (
    <View className="flex-row gap-3.5">
      <View className="items-center">
        <View className={clsx('w-0.5', isMissing ? 'h-[18px]' : 'h-2', kind !== 'origin' && 'bg-border')} />
        <View className={clsx('my-0.5', MARKER_CLASSES[kind])} />
        <View className={clsx('w-0.5 flex-1', kind !== 'destination' && 'bg-border')} />
      </View>
      <View className={clsx('flex-1', kind !== 'destination' && 'pb-1.5')}>{children}</View>
    </View>
  );
}

function Address({ text, detail }: { text: string; detail: string }) {
  const { t } = useTranslation('tripDetail');
  const { clipboard } = useDeviceServices();

  async function copyAddress(): Promise<void> {
    await clipboard.writeText(text);
    showToast({ message: t('where.copied'), icon: 'copy-outline' });
  }

  return (
    <Pressable
      aria-label={t('where.copy', { address: text, detail })}
      className="min-h-11 flex-row items-center gap-3 pt-1"
      onPress={copyAddress}
    >
      <TitleBlock title={text} subtitle={detail} weight="semibold" />
      <Icon name="copy-outline" size={17} color="muted" />
    </Pressable>
  );
}

export function WhereCard({ trip, isConfirmBlocked }: { trip: Trip; isConfirmBlocked: boolean }) {
  const { t } = useTranslation(['tripDetail', 'trip', 'tripContact']);
  const { formatKm } = useFormatters();
  const getAirportCode = (direction: Direction) => trip.direction === direction && trip.airport;

  function formatDistance(): string | null {
    if (trip.actualKm !== null) return t('where.drivenKm', { distance: formatKm(trip.actualKm) });
    return trip.estKm === null ? null : t('where.estimatedKm', { distance: formatKm(trip.estKm) });
  }

  return (
    <Card
      title={t('section.where')}
      titleAccessory={trip.direction && <Badge label={t(`trip:direction.${trip.direction}`)} />}
    >
      <Waypoint kind="origin" isMissing={!trip.originText}>
        {trip.originText ? (
          <Address
            text={trip.originText}
            detail={joinParts([t('tripContact:target.origin'), getAirportCode('from_airport')])}
          />
        ) : (
          <RequiredFieldPrompt trip={trip} field="originText" isConfirmBlocked={isConfirmBlocked} />
        )}
      </Waypoint>
      {trip.stops.map(({ text }, index) => (
        <Waypoint key={index} kind="stop">
          <Address text={text} detail={t('where.stop', { number: index + 1 })} />
        </Waypoint>
      ))}
      <Waypoint kind="destination" isMissing={!trip.destText}>
        {trip.destText ? (
          <Address
            text={trip.destText}
            detail={joinParts([
              t('tripContact:target.destination'),
              getAirportCode('to_airport'),
              formatDistance(),
            ])}
          />
        ) : (
          <RequiredFieldPrompt trip={trip} field="destText" isConfirmBlocked={isConfirmBlocked} />
        )}
      </Waypoint>
    </Card>
  );
}
