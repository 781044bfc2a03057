import { View } from 'react-native';

import { SOURCE_ICONS } from '@/entities/source';
import { useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { findFoldedRanges, joinParts } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import { HighlightedText, IconTile, ListRow, Text } from '@/shared/ui';

import type { SourceRow } from '../model/source-rows';
import { formatTripCounts } from '../model/trip-counts';

function BalanceCaption({ balance }: { balance: number }) {
  const { t } = useTranslation('customers');
  if (balance === 0) return null;
  return (
    <Text
      variant="caption"
      weight="semibold"
      color={balance > 0 ? 'warning' : 'accent'}
      className="text-right"
    >
      {t(balance > 0 ? 'owes' : 'youOwe', { amount: formatAmount(Math.abs(balance)) })}
    </Text>
  );
}

export function SourceListRow({ row, query }: { row: SourceRow; query: string }) {
  const { t } = useTranslation(['customers', 'trip', 'source']);
  const navigation = useAppNavigation();
  const { source, type, net, balance } = row;
  const typeLabel = type && t(`trip:sourceType.${type}`);
  const title = source?.name ?? typeLabel ?? t('unlinked.noSource');
  const kindLabel = source?.isArchived ? t('source:archived.title') : typeLabel;

  return (
    <ListRow
      leading={
        <IconTile
          icon={type ? SOURCE_ICONS[type] : 'help'}
          tone={source && !source.isArchived ? 'accent' : 'neutral'}
          size={40}
          shape="square"
        />
      }
      title={<HighlightedText text={title} ranges={findFoldedRanges(title, query)} />}
      subtitle={joinParts([source ? kindLabel : type && t('unlinked.noName'), formatTripCounts(row)])}
      accessory={
        <View className="max-w-[40%] items-end gap-0.5">
          <Text weight="semibold" aria-label={t('netAmount', { amount: formatAmount(net) })}>
            {formatAmount(net)}
          </Text>
          <BalanceCaption balance={balance} />
        </View>
      }
      onPress={() =>
        source
          ? navigation.navigate('SourceDetail', { sourceId: source.id })
          : navigation.navigate('UnlinkedTrips', { sourceType: type })
      }
    />
  );
}
