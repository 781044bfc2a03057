import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { IconText, type IconName, type Tone } from '@/shared/ui';

import { getOverlapMin, getSpareMin, type Connection } from '../model/connection';
import { CONFLICT_STYLES } from './TripBadges';

/** Makes a long line wrap between its parts and not inside one. */
const NO_BREAK_SPACE = '\u00A0';

interface ConnectionLineProps {
  connection: Connection;
  /** `verdict` names a conflict and shows a connection that works in green; `past` shows only the gap. */
  variant?: 'schedule' | 'verdict' | 'past';
  className?: string;
}

function getLineStyle(
  { kind, basis }: Connection,
  variant: ConnectionLineProps['variant'],
): { tone: Tone; icon: IconName } {
  if (kind !== null && variant !== 'past') return CONFLICT_STYLES[kind];
  if (variant === 'verdict' && basis !== 'buffer') return { tone: 'success', icon: 'checkmark-circle' };
  return { tone: 'neutral', icon: 'car-outline' };
}

/** The gap between two trips: "40 min gap · 30 min drive · 10 min to spare". */
export function ConnectionLine({ connection, variant = 'schedule', className }: ConnectionLineProps) {
  const { t } = useTranslation('trip');
  const { formatDuration } = useFormatters();
  const { kind, basis, gapMin, neededMin } = connection;
  const formatPart = (key: 'overlap' | 'gap' | 'drive' | 'spare' | 'short', minutes: number) =>
    t(`connection.${key}`, { duration: formatDuration(minutes) }).replaceAll(' ', NO_BREAK_SPACE);

  function formatText(): string {
    if (kind === 'overlap') return formatPart('overlap', getOverlapMin(connection));
    if (variant === 'past') return formatPart('gap', gapMin);
    const hasMargin = kind !== null && basis === 'route';
    return joinParts([
      variant === 'verdict' && kind !== null && t(`conflict.${kind}`),
      formatPart('gap', gapMin),
      basis === 'route' ? formatPart('drive', neededMin) : t(`connection.${basis}`),
      hasMargin && formatPart(kind === 'tight' ? 'spare' : 'short', getSpareMin(connection)),
    ]);
  }

  return <IconText {...getLineStyle(connection, variant)} text={formatText()} className={className} />;
}
