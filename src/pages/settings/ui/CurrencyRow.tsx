import { useState } from 'react';

import { useCurrency } from '@/entities/settings';
import { useTranslation } from '@/shared/i18n';
import { foldText } from '@/shared/lib/text';
import { Button, Chip, ChipRow, ListRow, Sheet, TextField } from '@/shared/ui';

import { useSaveSettings } from '../model/useSaveSettings';

const COMMON_CURRENCIES = ['TWD', 'JPY', 'HKD', 'CNY', 'SGD', 'USD', 'GBP', 'EUR', 'AUD'];
const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;

export function CurrencyRow() {
  const { t } = useTranslation(['settings', 'common']);
  const currency = useCurrency();
  const saveSettings = useSaveSettings();
  const [isOpen, setIsOpen] = useState(false);
  const [typedCode, setTypedCode] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  async function saveCurrency(text: string): Promise<void> {
    const code = foldText(text).toUpperCase();
    const isValid = CURRENCY_CODE_PATTERN.test(code);
    setIsInvalid(!isValid);
    if (!isValid || !(await saveSettings({ currency: code }))) return;
    setIsOpen(false);
    setTypedCode('');
  }

  return (
    <>
      <ListRow title={t('currency')} icon="cash-outline" value={currency} onPress={() => setIsOpen(true)} />
      <Sheet
        title={t('currency')}
        subtitle={t('currencyHint')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('common:save')}
            onPress={() => saveCurrency(typedCode || currency)}
            className="grow"
          />
        }
      >
        <ChipRow isWrapping>
          {[...new Set([currency, ...COMMON_CURRENCIES])].map((code) => (
            <Chip key={code} label={code} isSelected={code === currency} onPress={() => saveCurrency(code)} />
          ))}
        </ChipRow>
        <TextField
          label={t('currencyCode')}
          placeholder={t('currencyPlaceholder')}
          value={typedCode}
          onChangeText={setTypedCode}
          autoCapitalize="characters"
          autoCorrect={false}
          error={isInvalid ? t('currencyInvalid') : undefined}
        />
      </Sheet>
    </>
  );
}
