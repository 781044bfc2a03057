import { clsx } from 'clsx';
import { View } from 'react-native';

import { AudioPlayback } from '@/entities/capture';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  IconTile,
  Pressable,
  showErrorToast,
  Text,
  useConfirm,
} from '@/shared/ui';

import type { AudioClip } from '../model/useCaptureInputs';
import type { Recording } from '../model/useRecording';
import { LevelMeter } from './LevelMeter';

interface VoicePanelProps {
  clip: AudioClip | null;
  recording: Recording;
  onChange: (clip: AudioClip | null) => void;
}

function RecorderCard({ recording }: { recording: Recording }) {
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
        className="-mt-2 h-20 w-20 items-center justify-center rounded-full border-4 border-border"
      >
        <View className={clsx('bg-danger', isRecording ? 'h-8 w-8 rounded-lg' : 'h-16 w-16 rounded-full')} />
      </Pressable>
      <Text variant="footnote" color="muted" className="text-center">
        {t('voice.prompt')}
      </Text>
    </Card>
  );
}

export function VoicePanel({ clip, recording, onChange }: VoicePanelProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { audioFilePicker, links } = useDeviceServices();
  const confirm = useConfirm();

  const confirmReplacement = () =>
    confirm({
      title: t('voice.replaceTitle'),
      message: t('voice.replaceMessage'),
      confirmLabel: t('voice.replace'),
      isDestructive: true,
    });

  async function recordAgain(): Promise<void> {
    if (!(await confirmReplacement())) return;
    onChange(null);
    await recording.start();
  }

  async function importFile(): Promise<void> {
    const result = await audioFilePicker.pickAudioFile();
    if (result.kind === 'cancelled') return;
    if (result.kind !== 'picked') return showErrorToast(t('fileUnreadable'));
    if (!clip || (await confirmReplacement())) onChange({ file: result.file });
  }

  function renderBody() {
    if (clip) {
      return (
        <Card isFlush className="items-center gap-4 px-4 pb-3 pt-8">
          <IconTile icon="mic" size={72} />
          <Text role="heading" variant="subheading" className="-mt-1 text-center">
            {t('voice.recorded')}
          </Text>
          <AudioPlayback
            uri={clip.file.uri}
            durationMs={clip.durationMs}
            onDuration={(durationMs) => onChange({ ...clip, durationMs })}
          />
          <Button variant="text" icon="refresh" label={t('voice.again')} onPress={recordAgain} />
        </Card>
      );
    }
    if (!recording.isDenied) return <RecorderCard recording={recording} />;
    return (
      <EmptyState
        icon="mic-off-outline"
        tone="warning"
        title={t('denied.microphone.title')}
        message={t('denied.microphone.message')}
        action={{ label: t('common:openSettings'), onPress: links.openAppSettings }}
      />
    );
  }

  return (
    <>
      {renderBody()}
      <Button
        variant="secondary"
        icon="folder-outline"
        label={t('voice.import')}
        isDisabled={recording.isRecording}
        onPress={importFile}
      />
    </>
  );
}
