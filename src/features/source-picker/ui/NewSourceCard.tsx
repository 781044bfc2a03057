import { useState } from 'react';

import { MAX_SOURCE_NAME_LENGTH, SOURCE_TYPES, sourceCollection, type Source } from '@/entities/source';
import type { SourceType } from '@/shared/api';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { createChange, useLocalStore } from '@/shared/storage';
import { Button, Card, Chip, ChipRow, FieldMessage, SwitchRow } from '@/shared/ui';

export function NewSourceCard({ name, onCreated }: { name: string; onCreated: (source: Source) => void }) {
  const { t } = useTranslation(['sourcePicker', 'trip', 'common']);
  const store = useLocalStore();
  const { createId } = useDeviceServices();
  const [type, setType] = useState<SourceType>('other');
  const [isPaidBySource, setIsPaidBySource] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isNameTooLong = name.length > MAX_SOURCE_NAME_LENGTH;

  async function createSource(): Promise<void> {
    const id = createId();
    const payer = isPaidBySource ? 'source' : 'passenger';
    try {
      await store.commit([createChange(sourceCollection, id, { name, type, payer })]);
    } catch {
      return setHasFailed(true);
    }
    onCreated(store.getRecords(sourceCollection).get(id)!);
  }

  return (
    <Card title={t('newSource')} className="gap-1">
      <ChipRow isWrapping>
        {SOURCE_TYPES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`trip:sourceType.${option}`)}
            isSelected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </ChipRow>
      <SwitchRow label={t('paidBySource')} value={isPaidBySource} onChange={setIsPaidBySource} />
      <Button icon="add" label={t('add', { name })} isDisabled={isNameTooLong} onPress={createSource} />
      {isNameTooLong && <FieldMessage error={t('nameTooLong', { max: MAX_SOURCE_NAME_LENGTH })} />}
      {hasFailed && <FieldMessage error={t('common:saveFailed')} />}
    </Card>
  );
}
