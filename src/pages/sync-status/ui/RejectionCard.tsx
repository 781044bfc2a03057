import { View } from 'react-native';

import { type Rejection, useSyncEngine } from '@/features/sync';
import { useTranslation } from '@/shared/i18n';
import { Button, Card, IconText, showErrorToast, Text, useConfirm } from '@/shared/ui';

import { findFieldLabelKey } from '../model/field-label';
import { useRejectedRecord } from '../model/useRejectedRecord';

export function RejectionCard({ rejection }: { rejection: Rejection }) {
  const { t } = useTranslation(['sync', 'common']);
  const confirm = useConfirm();
  const engine = useSyncEngine();
  const { summary, openEditor } = useRejectedRecord(rejection);
  const labelKey = findFieldLabelKey(rejection.field);
  const reason = labelKey
    ? t('rejection.invalidValue', { field: t(`field.${labelKey}`) })
    : t('rejection.unknownValue');

  async function discardChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('rejection.discardTitle'),
      message: t('rejection.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed)
      await engine.discardRejection(rejection).catch(() => showErrorToast(t('common:saveFailed')));
  }

  return (
    <Card title={t(`rejection.collection.${rejection.change.collection}`)}>
      <View className="gap-2">
        {summary ? (
          <Text weight="semibold" numberOfLines={3}>
            {summary}
          </Text>
        ) : null}
        <IconText icon="alert-circle" tone="danger" text={reason} />
        <View className="flex-row gap-2 pt-1">
          <Button
            size="small"
            variant="secondary"
            className="flex-1"
            label={t('common:discard')}
            onPress={discardChange}
          />
          {openEditor && (
            <Button size="small" className="flex-1" label={t('rejection.fix')} onPress={openEditor} />
          )}
        </View>
      </View>
    </Card>
  );
}
