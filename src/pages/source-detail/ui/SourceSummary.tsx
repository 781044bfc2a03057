import { useMemo } from 'react';

import { useMoneyFormatter } from '@/entities/settings';
import { findDuplicateSource, SOURCE_ICONS, useSources, type Source } from '@/entities/source';
import type { Trip } from '@/entities/trip';
import { CustomerHeading, sumBalance, sumPassengerDebt } from '@/features/customer-records';
import { useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import { Banner } from '@/shared/ui';

import { BalanceCard } from './BalanceCard';

interface SourceSummaryProps {
  source: Source;
  trips: readonly Trip[];
}

/** The part of a source's page that covers all months. */
export function SourceSummary({ source, trips }: SourceSummaryProps) {
  const { t } = useTranslation(['source', 'trip']);
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const duplicate = findDuplicateSource(useSources(), source.name, source.id);
  const totals = useMemo(() => sumBalance(trips), [trips]);
  const passengerDebt = useMemo(() => sumPassengerDebt(trips), [trips]);
  const { commissionPercent, commissionAmount, paymentMethod } = source;
  const rate = commissionPercent
    ? `${commissionPercent}%`
    : commissionAmount && formatMoney(commissionAmount);

  return (
    <>
      <CustomerHeading
        icon={SOURCE_ICONS[source.type]}
        title={source.name}
        subtitle={joinParts([
          t(`trip:sourceType.${source.type}`),
          rate ? t('commissionRate', { rate }) : null,
          paymentMethod && t(`trip:paymentMethod.${paymentMethod}`),
        ])}
      />
      {source.isArchived && (
        <Banner icon="archive-outline" title={t('archived.title')} message={t('archived.message')} />
      )}
      {duplicate && (
        <Banner
          icon="git-merge-outline"
          tone="warning"
          title={t('duplicateNotice')}
          onPress={() => navigation.navigate('SourceEditor', { sourceId: source.id })}
        />
      )}
      <BalanceCard totals={totals} passengerDebt={passengerDebt} />
      {source.notes ? <Banner icon="document-text-outline" message={source.notes} /> : null}
    </>
  );
}
