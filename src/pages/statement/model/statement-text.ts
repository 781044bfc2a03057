import { getLedgerTime } from '@/entities/trip';
import { getFormatters, i18n } from '@/shared/i18n';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { formatAmount, formatMoney } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';

import type { Statement, StatementLine } from './statement';
import {
  formatBreakdown,
  formatClosingLabel,
  listSummaryRows,
  type StatementContext,
} from './statement-labels';

const t = i18n.getFixedT(null, 'statement');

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
