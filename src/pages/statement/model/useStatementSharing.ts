import { usePassengers } from '@/entities/passenger';
import { useCurrency } from '@/entities/settings';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { showErrorToast } from '@/shared/ui';

import type { Statement } from './statement';
import { formatStatementCsv } from './statement-csv';
import { formatStatementText } from './statement-text';

/** File systems allow 255 bytes in a name, and a character takes up to 4. */
const MAX_FILE_NAME_CHARACTERS = 40;

export function useStatementSharing(
  statement: Statement,
  sourceName: string,
): Record<'shareText' | 'shareCsv', () => Promise<void>> {
  const { t } = useTranslation('statement');
  const { sharing } = useDeviceServices();
  const context = { sourceName, currency: useCurrency(), passengers: usePassengers() };
  const shortName = [...sourceName].slice(0, MAX_FILE_NAME_CHARACTERS).join('');
  const name = `${t('title')} ${shortName} ${statement.month.slice(0, 7)}.csv`;
  const showFailure = () => showErrorToast(t('shareFailed'));

  return {
    shareText: () => sharing.shareText(formatStatementText(statement, context)).catch(showFailure),
    shareCsv: () =>
      sharing.shareCsv({ name, content: formatStatementCsv(statement, context) }).catch(showFailure),
  };
}
