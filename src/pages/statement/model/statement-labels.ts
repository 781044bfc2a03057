import type { Passengers } from '@/entities/passenger';
import type { Trip } from '@/entities/trip';
import { i18n } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';

import { AMOUNT_NAMES, type Statement, type StatementLine } from './statement';

/** The shared documents go to the source, so they omit costs, net, notes and phone numbers. */
export interface StatementContext {
  sourceName: string;
  currency: string;
  passengers: Passengers;
}

const t = i18n.getFixedT(null, ['statement', 'trip', 'common']);

export function getRemark(trip: Trip): string | null {
  if (trip.status === 'cancelled') return t('cancellationFee');
  return trip.fare === null ? t('trip:missing.fare') : null;
}

/** "Fare 1,300 · Commission −130"; empty when the balance is simply the fare. */
export function formatBreakdown(line: StatementLine): string {
  const deductions = AMOUNT_NAMES.filter((name) => name !== 'fare' && line[name] !== 0);
  const remark = getRemark(line.trip);
  if (remark === null && deductions.length === 0) return '';
  return joinParts([
    `${remark ?? t('column.fare')}\u00A0${formatAmount(line.fare)}`,
    ...deductions.map((name) => `${t(`column.${name}`)}\u00A0${formatAmount(line[name])}`),
  ]);
}

/** Chinese text may wrap between any two characters, which would split a label such as 回金 on screen. */
export function preventWordBreaks(text: string): string {
  return text.replace(/[\u3400-\u9FFF](?=[\u3400-\u9FFF])/g, '$&\u2060');
}

/** The rows add up to the closing balance. Only the fares are listed when they are zero. */
export function listSummaryRows({
  carriedBalance,
  totals,
  lines,
}: Statement): { label: string; amount: number }[] {
  const rows = AMOUNT_NAMES.filter((name) => name === 'fare' || totals[name] !== 0).map((name) => ({
    label:
      name === 'fare'
        ? joinParts([t('summary.fare'), t('common:tripCount', { count: lines.length })])
        : t(`summary.${name}`),
    amount: totals[name],
  }));
  return carriedBalance === 0 ? rows : [{ label: t('summary.carried'), amount: carriedBalance }, ...rows];
}

export function formatClosingLabel({ closingBalance }: Statement, sourceName: string): string {
  if (closingBalance === 0) return t('closing.even');
  return t(closingBalance > 0 ? 'closing.toDriver' : 'closing.toSource', { name: sourceName });
}
