import { useSettings } from '@/entities/settings';
import { CONFLICT_STYLES } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { Banner, type IconName, type Tone } from '@/shared/ui';

import type { PickupAdvice } from '../model/pickup-range';
import type { FitResult } from '../model/useFitResult';
import { getVerdict, type Verdict } from '../model/verdict';

const VERDICT_STYLES: Record<Verdict['kind'], { tone: Tone; icon: IconName }> = {
  ...CONFLICT_STYLES,
  fits: { tone: 'success', icon: 'checkmark-circle' },
  unverified: { tone: 'neutral', icon: 'help-circle' },
};

function useAdviceFormatter(): (advice: PickupAdvice) => string {
  const { t } = useTranslation('fitCheck');
  const { formatTime } = useFormatters();
  return (advice) => {
    if (advice.kind === 'none') return t('range.none');
    if (advice.kind === 'nearest') return t('range.nearest', { time: formatTime(advice.pickupAt) });
    const first = advice.firstAt === null ? null : formatTime(advice.firstAt);
    const last = advice.lastAt === null ? null : formatTime(advice.lastAt);
    if (first === null) return last === null ? t('range.allDay') : t('range.until', { last });
    if (last === null) return t('range.from', { first });
    return first === last ? t('range.exact', { first }) : t('range.between', { first, last });
  };
}

interface VerdictBannerProps {
  result: FitResult;
  onTryTime: (pickupAt: number) => void;
}

export function VerdictBanner({
  result: { trip, connections, advice, isLoading },
  onTryTime,
}: VerdictBannerProps) {
  const { t } = useTranslation('fitCheck');
  const { formatTime, formatDuration } = useFormatters();
  const formatAdvice = useAdviceFormatter();
  const { bufferMin } = useSettings();

  if (!trip) {
    return (
      <Banner
        isProminent
        tone="accent"
        icon="calendar"
        title={t('verdict.promptTitle')}
        message={t('verdict.promptMessage')}
      />
    );
  }
  const { kind, caveat } = getVerdict(trip, connections);
  if (isLoading && caveat === 'noRoute') {
    return (
      <Banner
        isProminent
        icon="hourglass-outline"
        title={t('verdict.checking')}
        message={t('verdict.checkingMessage')}
      />
    );
  }

  const lines = [
    advice && kind !== 'unverified' && formatAdvice(advice),
    !advice && kind === 'fits' && t('verdict.fitsMessage'),
    caveat && t(`verdict.${caveat}`, { duration: formatDuration(bufferMin) }),
  ];
  return (
    <Banner
      isProminent
      {...VERDICT_STYLES[kind]}
      title={t(`verdict.${kind}`)}
      message={lines.filter(Boolean).join('\n')}
      action={
        advice?.kind === 'nearest'
          ? {
              label: t('range.try', { time: formatTime(advice.pickupAt) }),
              onPress: () => onTryTime(advice.pickupAt),
            }
          : undefined
      }
    />
  );
}
