import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { Button, ProgressBar, Spinner, Text } from '@/shared/ui';

export function ExtractionProgress({ progress, onCancel }: { progress: number; onCancel: () => void }) {
  const { t } = useTranslation(['capture', 'common']);
  const isUploading = progress < 1;
  return (
    <>
      <View role="status" aria-live="polite" className="flex-1 justify-center gap-2 pr-2">
        <View className="flex-row items-center gap-2">
          {!isUploading && <Spinner color="accent" />}
          <Text weight="semibold" isTabular className="shrink">
            {isUploading ? t('uploading', { percent: Math.round(progress * 100) }) : t('reading')}
          </Text>
        </View>
        {isUploading && <ProgressBar label={t('uploadProgress')} fraction={progress} />}
      </View>
      {/* Narrow and at the edge, so that a double tap on Extract does not land on it. */}
      <Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />
    </>
  );
}
