import { useState } from 'react';
import { View } from 'react-native';

import { useSources } from '@/entities/source';
import { useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import type { DayKey } from '@/shared/lib/time';
import { useAppNavigation } from '@/shared/navigation';
import { Card, Pressable, ProgressBar, SectionTitle, SegmentedControl, Text } from '@/shared/ui';

import type { Earnings, Share } from '../model/earnings';

const GROUPINGS = ['name', 'type'] as const;

interface ShareRowProps {
  name: string;
  share: Share<string>;
  /** The sum of the positive shares. */
  totalNet: number;
  onPress?: () => void;
}

function ShareRow({ name, share, totalNet, onPress }: ShareRowProps) {
  const { t } = useTranslation();
  const Container = onPress ? Pressable : View;
  return (
    <Container {...(onPress && { onPress })} className="min-h-11 justify-center gap-1.5 py-1">
      <View className="flex-row items-baseline gap-3">
        <Text variant="callout" weight="semibold" className="flex-1">
          {name}
          <Text variant="footnote" color="muted">{` · ${t('tripCount', { count: share.tripCount })}`}</Text>
        </Text>
        <Text variant="callout" weight="semibold" isTabular>
          {formatAmount(share.net)}
        </Text>
      </View>
      <ProgressBar label={name} fraction={share.net / totalNet} />
    </Container>
  );
}

/** A source's page opens at the month that contains the day `month`. */
export function SourceBreakdown({ earnings, month }: { earnings: Earnings; month: DayKey }) {
  const { t } = useTranslation(['earnings', 'trip']);
  const navigation = useAppNavigation();
  const sources = useSources();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('name');
  const rows =
    grouping === 'name'
      ? earnings.sharesBySourceId.map((share) => {
          const source = share.key === null ? undefined : sources.get(share.key);
          return {
            share,
            name: source?.name ?? t('noSource'),
            onPress: source && (() => navigation.navigate('SourceDetail', { sourceId: source.id, month })),
          };
        })
      : earnings.sharesBySourceType.map((share) => ({
          share,
          name: share.key ? t(`trip:sourceType.${share.key}`) : t('noSource'),
        }));
  const totalNet = rows.reduce((total, { share }) => total + Math.max(share.net, 0), 0);

  return (
    <>
      <SectionTitle title={t('bySource')} />
      <Card variant="outlined" className="gap-1">
        <SegmentedControl
          role="tab"
          label={t('bySource')}
          options={GROUPINGS.map((value) => ({ value, label: t(`grouping.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
          className="mb-2"
        />
        {rows.map((row) => (
          <ShareRow key={row.share.key} {...row} totalNet={totalNet} />
        ))}
      </Card>
    </>
  );
}
