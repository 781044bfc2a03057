import { getLedgerTime } from '@/entities/trip';
import { getFormatters, i18n } from '@/shared/i18n';
import { formatCsv, toCsvAmount, type CsvCell } from '@/shared/lib/csv';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { toDayKey } from '@/shared/lib/time';

import { AMOUNT_NAMES, type Amounts, type Statement, type StatementLine } from './statement';
import { formatClosingLabel, getRemark, type StatementContext } from './statement-labels';

const t = i18n.getFixedT(null, 'statement');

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
