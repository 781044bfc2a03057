import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { Badge, type BadgeTone, type IconName, type Tone } from '@/shared/ui';

import type { ConflictKind } from '../model/connection';
import type { MissingField } from '../model/missing-info';
import type { PaymentStatus } from '../model/money';
import type { TripStatus } from '../model/trip';

const STATUS_TONES: Record<TripStatus, BadgeTone> = {
  pending: 'neutral',
  confirmed: 'accent',
  in_progress: 'solid',
  completed: 'success',
  cancelled: 'neutral',
};

export const PAYMENT_TONES = {
  unpaid: 'warning',
  partial: 'warning',
  paid: 'success',
  overpaid: 'danger',
} as const satisfies Record<PaymentStatus, Tone>;

export const CONFLICT_STYLES = {
  overlap: { tone: 'danger', icon: 'warning' },
  unreachable: { tone: 'danger', icon: 'close-circle' },
  tight: { tone: 'warning', icon: 'time' },
} as const satisfies Record<ConflictKind, { tone: Tone; icon: IconName }>;

export function StatusBadge({ status }: { status: TripStatus }) {
  const { t } = useTranslation('trip');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function PaymentBadge({ status }: { status: PaymentStatus }) {
  const { t } = useTranslation('trip');
  return <Badge label={t(`paymentStatus.${status}`)} tone={PAYMENT_TONES[status]} />;
}

export function ConflictBadge({ kind }: { kind: ConflictKind }) {
  const { t } = useTranslation('trip');
  return <Badge label={t(`conflict.${kind}`)} {...CONFLICT_STYLES[kind]} />;
}

/** Names the first missing field and counts the others. */
export function MissingInfoBadge({ fields }: { fields: readonly MissingField[] }) {
  const { t } = useTranslation('trip');
  const labels = fields.map((field) => t(`missing.${field}`));
  if (labels.length === 0) return null;
  const label = labels.length > 1 ? `${labels[0]} +${labels.length - 1}` : labels.join();
  return (
    <View accessible role="img" aria-label={t('missingInfo', { fields: labels.join(', ') })}>
      <Badge label={label} tone="warning" icon="alert-circle" />
    </View>
  );
}
