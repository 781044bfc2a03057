import { View } from 'react-native';

import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import type { DayKey } from '@/shared/lib/time';
import { HeaderRow, Icon, PeriodStepper, Pressable, Text } from '@/shared/ui';

import type { MonthOverview } from '../model/month-overview';

interface MonthHeaderProps {
  month: DayKey;
  overview: MonthOverview | null;
  onPressTitle: () => void;
  onStep: (monthCount: number) => void;
}

export function MonthHeader({ month, overview, onPressTitle, onStep }: MonthHeaderProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatMonth } = useFormatters();

  function formatSummary({ tripCount, clashCount, tightCount }: MonthOverview): string {
    return joinParts([
      tripCount > 0 ? t('common:tripCount', { count: tripCount }) : t('noTrips'),
      clashCount > 0 && t('clashCount', { count: clashCount }),
      tightCount > 0 && t('tightCount', { count: tightCount }),
    ]);
  }

  return (
    <HeaderRow className="min-h-[66px] gap-1 px-4 py-2">
      <Pressable
        accessibilityHint={t('chooseMonth')}
        aria-live="polite"
        onPress={onPressTitle}
        className="flex-1 gap-0.5"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="title" className="shrink">
            {formatMonth(month)}
          </Text>
          <Icon name="chevron-down" size={16} color="muted" />
        </View>
        <Text variant="footnote" color="muted">
          {overview ? formatSummary(overview) : t('common:loading')}
        </Text>
      </Pressable>
      <PeriodStepper
        previousLabel={t('previousMonth')}
        nextLabel={t('nextMonth')}
        onPrevious={() => onStep(-1)}
        onNext={() => onStep(1)}
      />
    </HeaderRow>
  );
}
