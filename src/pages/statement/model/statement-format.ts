import type { Passengers } from '@/entities/passenger';
import { getLedgerTime, type Trip } from '@/entities/trip';
import { getFormatters, i18n } from '@/shared/i18n';
import { formatCsv, toCsvAmount, type CsvCell } from '@/shared/lib/csv';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { formatAmount, formatMoney } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';
import { toDayKey } from '@/shared/lib/time';

import { AMOUNT_NAMES, type Amounts, type Statement, type StatementLine } from './statement';

/** The shared documents go to the source, so they omit costs, net, notes and phone numbers. */
interface StatementContext {
  sourceName: string;
  currency: string;
  passengers: Passengers;
}

const t = i18n.getFixedT(null, ['statement', 'trip', 'common']);

function getRemark(trip: Trip): string | null {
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

export function formatStatementText(
  statement: Statement,
  { sourceName, currency, passengers }: StatementContext,
): string {
  const { formatMonth, formatShortDay, formatTime } = getFormatters();
  const formatLine = (line: StatementLine) => {
    const { pickupAt, passengerId, flightNo, originText, destText } = line.trip;
    const breakdown = formatBreakdown(line);
    return [
      joinParts([
        formatShortDay(getLedgerTime(line.trip)),
        pickupAt !== null && formatTime(pickupAt),
        resolveMergedRecord(passengers, passengerId)?.name,
        flightNo,
      ]),
      `${originText ?? '?'} → ${destText ?? '?'}`,
      `${breakdown ? `${breakdown} =` : t('column.fare')} ${formatAmount(line.balance)}`,
    ].join('\n');
  };
  const summaryLines = [
    ...listSummaryRows(statement).map(({ label, amount }) =>
      t('textRow', { label, amount: formatAmount(amount) }),
    ),
    t('textRow', {
      label: formatClosingLabel(statement, sourceName),
      amount: formatMoney(Math.abs(statement.closingBalance), currency),
    }),
  ];
  const heading = t('heading', { name: sourceName, month: formatMonth(statement.month) });
  return [heading, ...statement.lines.map(formatLine), summaryLines.join('\n')].join('\n\n');
}

const TRIP_COLUMNS = ['date', 'time', 'passenger', 'flight', 'origin', 'destination', 'remark'] as const;

/** The last column, from the carried balance to the last trip, adds up to the total row. */
export function formatStatementCsv(
  statement: Statement,
  { sourceName, currency, passengers }: StatementContext,
): string {
  const { formatTime } = getFormatters();
  const toAmountCells = (amounts: Partial<Amounts>) =>
    [...AMOUNT_NAMES, 'balance' as const].map((name) => toCsvAmount(amounts[name] ?? null));
  const toSummaryRow = (label: string, amounts: Partial<Amounts>): CsvCell[] => [
    ...TRIP_COLUMNS.map((name) => (name === 'remark' ? label : null)),
    ...toAmountCells(amounts),
  ];
  const toTripRow = ({ trip, ...amounts }: StatementLine): CsvCell[] => [
    toDayKey(getLedgerTime(trip)),
    trip.pickupAt === null ? null : formatTime(trip.pickupAt),
    resolveMergedRecord(passengers, trip.passengerId)?.name ?? null,
    trip.flightNo,
    trip.originText,
    trip.destText,
    getRemark(trip),
    ...toAmountCells(amounts),
  ];
  const { carriedBalance, closingBalance, lines, totals } = statement;
  return formatCsv([
    [
      ...[...TRIP_COLUMNS, ...AMOUNT_NAMES].map((name) => t(`column.${name}`)),
      t('column.balance', { currency }),
    ],
    ...(carriedBalance === 0 ? [] : [toSummaryRow(t('summary.carried'), { balance: carriedBalance })]),
    ...lines.map(toTripRow),
    toSummaryRow(t('totalRow', { label: formatClosingLabel(statement, sourceName) }), {
      ...totals,
      balance: closingBalance,
    }),
  ]);
}
