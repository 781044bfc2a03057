import { View } from 'react-native';

import { type Passenger, usePhoneFormatter } from '@/entities/passenger';
import { useMoneyFormatter } from '@/entities/settings';
import { sumTrips, type Trip } from '@/entities/trip';
import {
  CustomerHeading,
  sumPassengerDebt,
  TripStatsCard,
  useCustomerLabel,
} from '@/features/customer-records';
import { useLinkActions } from '@/features/trip-contact';
import { useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { ActionTile, Banner, HeroCard, Text } from '@/shared/ui';

function ContactTiles({ phone }: { phone: string }) {
  const { t } = useTranslation('tripContact');
  const { startCall, startMessage } = useLinkActions();
  return (
    <View className="flex-row gap-2">
      <ActionTile icon="call" label={t('call')} onPress={() => startCall(phone)} />
      <ActionTile icon="chatbubble" label={t('message')} onPress={() => startMessage(phone)} />
    </View>
  );
}

export function PassengerSummary({ passenger, trips }: { passenger: Passenger; trips: readonly Trip[] }) {
  const { t } = useTranslation(['passenger', 'source', 'trip']);
  const formatMoney = useMoneyFormatter();
  const formatPhone = usePhoneFormatter();
  const getLabel = useCustomerLabel();
  const { name, phone, notes } = passenger;
  const totals = sumTrips(trips);
  const debt = sumPassengerDebt(trips);
  const phoneText = phone === null ? t('trip:missing.passengerPhone') : formatPhone(phone);

  return (
    <>
      <CustomerHeading
        icon="person"
        title={getLabel(passenger)}
        subtitle={name === null ? undefined : phoneText}
      />
      {phone !== null && <ContactTiles phone={phone} />}
      {debt > 0 && (
        <HeroCard accessible testID="passenger-debt">
          <Text variant="label" color="hero-muted">
            {t('owes')}
          </Text>
          <Text variant="amount" color="on-hero">
            {formatMoney(debt)}
          </Text>
          <Text variant="footnote" color="hero-muted" className="mt-1">
            {t('owesHint')}
          </Text>
        </HeroCard>
      )}
      {notes ? <Banner icon="document-text-outline" message={notes} /> : null}
      {trips.length > 0 && (
        <TripStatsCard
          testID="passenger-totals"
          totals={totals}
          stats={[
            { label: t('fares'), value: formatAmount(totals.fare) },
            { label: t('source:stats.net'), value: formatAmount(totals.net) },
          ]}
        />
      )}
    </>
  );
}
