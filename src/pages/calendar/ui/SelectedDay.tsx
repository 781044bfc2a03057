import { useFormatters, useTranslation } from '@/shared/i18n';
import { getDayStart, type DayKey } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { useIsLoadedSince } from '@/shared/storage';
import { Banner, Button, SectionTitle, SkeletonList } from '@/shared/ui';
import { DayActions, DayRowItem, useDayTrips, type DayRow } from '@/widgets/trip-list';

import { filterDayRows, isCounted, type StatusFilter } from '../model/status-filter';

interface SelectedDayProps {
  day: DayKey;
  filter: StatusFilter;
  onClearFilter: () => void;
}

function listTrips(rows: readonly DayRow[]) {
  return rows.flatMap((row) => (row.type === 'trip' ? [row.trip] : []));
}

export function SelectedDay({ day, filter, onClearFilter }: SelectedDayProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatDay } = useFormatters();
  const navigation = useAppNavigation();
  const isLoaded = useIsLoadedSince(getDayStart(day));
  const { rows } = useDayTrips(day);
  const shownRows = filterDayRows(rows, filter);
  const shownTrips = listTrips(shownRows);
  const hiddenCount = listTrips(rows).length - shownTrips.length;
  const tripCount = shownTrips.filter((trip) => isCounted(trip, filter)).length;
  const countText = tripCount > 0 ? t('common:tripCount', { count: tripCount }) : t('noTrips');

  return (
    <>
      <SectionTitle
        title={formatDay(day)}
        detail={isLoaded ? countText : undefined}
        className="-mb-2 -mt-2"
        trailing={
          <Button
            variant="text"
            label={t('dayView')}
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('Day', { day })}
          />
        }
      />
      {isLoaded ? (
        shownRows.map((row) => <DayRowItem key={row.key} row={row} />)
      ) : (
        <SkeletonList cardCount={2} />
      )}
      {hiddenCount > 0 && (
        <Banner
          icon="funnel-outline"
          message={t('hiddenByFilter', { count: hiddenCount })}
          action={{ label: t('showAll'), onPress: onClearFilter }}
        />
      )}
      <DayActions day={day} />
    </>
  );
}
