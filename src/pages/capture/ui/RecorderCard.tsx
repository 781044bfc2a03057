import { clsx } from 'clsx';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { Badge, Card, Pressable, Text } from '@/shared/ui';

import type { Recording } from '../model/useRecording';
import { LevelMeter } from './LevelMeter';

export function RecorderCard({ recording }: { recording: Recording }) {
  const { t } = useTranslation('capture');
  const { isRecording } = recording;
  return (
    <Card isFlush className="items-center gap-4 px-4 pb-7 pt-8">
      {isRecording ? (
        <Badge label={t('voice.recording')} tone="danger" icon="ellipse" />
      ) : (
        <Badge label={t('voice.ready')} icon="mic" />
      )}
      <LevelMeter meter={recording.meter} />
      <Pressable
        aria-label={t(isRecording ? 'voice.stop' : 'voice.start')}
        onPress={isRecording ? recording.stop : recording.start}
        className="-mt-1 h-20 w-20 items-center justify-center rounded-full border-4 border-border"
      >
        <View className={clsx('bg-danger', isRecording ? 'h-8 w-8 rounded-lg' : 'h-16 w-16 rounded-full')} />
      </Pressable>
      <Text variant="footnote" color="muted" className="text-center">
        {t('voice.prompt')}
      </Text>
    </Card>
  );
}
