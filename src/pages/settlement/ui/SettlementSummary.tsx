import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { Banner, SectionTitle } from '@/shared/ui';

import type { SettlementForm } from '../model/useSettlementForm';
import type { TripSelection } from '../model/useTripSelection';
import { AmountCard } from './AmountCard';
import { MonthChips } from './MonthChips';

export function SettlementSummary({ selection, form }: { selection: TripSelection; form: SettlementForm }) {
  const { t } = useTranslation('settlement');
  const { unsettledTrips, waitingTrips, selectedTrips, selectTrips } = selection;

  return (
    <View className="gap-3 pb-2">
      {selectedTrips.length > 0 && <AmountCard form={form} />}
      {selectedTrips.length === 0 && unsettledTrips.length > 0 && (
        <Banner icon="information-circle" tone="accent" message={t('selectPrompt')} />
      )}
      {waitingTrips.length > 0 && (
        <Banner
          icon="alert-circle"
          tone="warning"
          title={t('waiting.title', { count: waitingTrips.length })}
          message={t('waiting.message')}
        />
      )}
      {unsettledTrips.length > 0 && (
        <View className="gap-1">
          <SectionTitle
            title={t('trips')}
            detail={t('selectedCount', { selected: selectedTrips.length, total: unsettledTrips.length })}
          />
          <MonthChips trips={unsettledTrips} selectedTrips={selectedTrips} onSelect={selectTrips} />
        </View>
      )}
    </View>
  );
}
