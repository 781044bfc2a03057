import { useSettings } from '@/entities/settings';
import { CONFLICT_STYLES, type TimedTrip } from '@/entities/trip';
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

function getLandingAt(trip: TimedTrip): number | null {
  return trip.direction === 'from_airport' ? trip.flightAt : null;
}

/** An arrival's pick-up moves with its flight, so its advice is given in landing times. */
function useAdviceFormatter(): (advice: PickupAdvice, trip: TimedTrip) => string {
  const { t } = useTranslation('fitCheck');
  const { formatTime } = useFormatters();
  return (advice, trip) => {
    const landingAt = getLandingAt(trip);
    const keyPrefix = landingAt === null ? 'range' : 'landingRange';
    const offsetMs = (landingAt ?? trip.pickupAt) - trip.pickupAt;
    const formatLimit = (pickupAt: number) => formatTime(pickupAt + offsetMs);

    if (advice.kind === 'none') return t(`${keyPrefix}.none`);
    if (advice.kind === 'nearest') return t(`${keyPrefix}.nearest`, { time: formatLimit(advice.pickupAt) });
    const first = advice.firstAt === null ? null : formatLimit(advice.firstAt);
    const last = advice.lastAt === null ? null : formatLimit(advice.lastAt);
    if (first === null) return last === null ? t(`${keyPrefix}.allDay`) : t(`${keyPrefix}.until`, { last });
    if (last === null) return t(`${keyPrefix}.from`, { first });
    return first === last ? t(`${keyPrefix}.exact`, { first }) : t(`${keyPrefix}.between`, { first, last });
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
    advice && kind !== 'unverified' && formatAdvice(advice, trip),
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
        advice?.kind === 'nearest' && getLandingAt(trip) === null
          ? {
              label: t('range.try', { time: formatTime(advice.pickupAt) }),
              onPress: () => onTryTime(advice.pickupAt),
            }
          : undefined
      }
    />
  );
}
