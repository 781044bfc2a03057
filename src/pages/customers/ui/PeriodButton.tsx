import { useState } from 'react';

import { useTranslation } from '@/shared/i18n';
import { ActionSheet, Button } from '@/shared/ui';

import { PERIODS, type Period } from '../model/source-rows';

export function PeriodButton({ value, onChange }: { value: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation('customers');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t(`period.${value}`)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        className="-my-2"
      />
      <ActionSheet
        title={t('periodTitle')}
        subtitle={t('periodHint')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={PERIODS.map((period) => ({
          label: t(`period.${period}`),
          isSelected: period === value,
          onPress: () => onChange(period),
        }))}
      />
    </>
  );
}
