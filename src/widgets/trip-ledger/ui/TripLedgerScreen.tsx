import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { getBilledAmount, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { ListGroupItem, ListScreen, SectionTitle } from '@/shared/ui';

import { getLedgerCaption } from '../model/ledger-caption';
import { buildLedgerRows, type LedgerOwner } from '../model/ledger-rows';
import { LedgerRow } from './LedgerRow';

interface TripLedgerScreenProps {
  /** Oldest first. */
  trips: readonly Trip[];
  /** A source's ledger marks unpaid commission; a passenger's starts with the trips that they owe. */
  owner: LedgerOwner;
  formatDetail: (trip: Trip) => string;
  header: ReactNode;
  /** Scrolls with the list, above it. */
  summary: ReactNode;
  emptyState: ReactElement;
  footer?: ReactNode;
}

/** A customer's page: a summary above a virtualised list of their trips. */
export function TripLedgerScreen({
  trips,
  owner,
  formatDetail,
  summary,
  emptyState,
  ...slots
}: TripLedgerScreenProps) {
  const { t } = useTranslation('customers');
  const navigation = useAppNavigation();
  const rows = useMemo(() => buildLedgerRows(trips, owner), [trips, owner]);

  return (
    <ListScreen
      {...slots}
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<View className="gap-3 pb-3">{summary}</View>}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) =>
        item.kind === 'title' ? (
          <SectionTitle
            title={t(`ledger.${item.id}`)}
            detail={String(item.tripCount)}
            className={index === 0 ? 'pb-2' : 'mt-3 pb-2'}
          />
        ) : (
          <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <LedgerRow
              trip={item.trip}
              details={[formatDetail(item.trip)]}
              amount={getBilledAmount(item.trip)}
              caption={getLedgerCaption(item.trip, owner)}
              onPress={() => navigation.navigate('TripDetail', { tripId: item.id })}
            />
          </ListGroupItem>
        )
      }
    />
  );
}
