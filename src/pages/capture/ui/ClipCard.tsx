import { AudioPlayback } from '@/entities/capture';
import { useTranslation } from '@/shared/i18n';
import { Button, Card, IconButton, IconTile, showToast, Text } from '@/shared/ui';

import type { AudioClip } from '../model/useCaptureInputs';

interface ClipCardProps {
  clip: AudioClip;
  onChange: (clip: AudioClip | null) => void;
  /** Absent while the microphone is denied. */
  onRecordAgain?: () => Promise<void>;
}

/** A recording or an imported file, ready to play and to extract. */
export function ClipCard({ clip, onChange, onRecordAgain }: ClipCardProps) {
  const { t } = useTranslation(['capture', 'common']);

  function removeClip(): void {
    onChange(null);
    showToast({
      message: t('voice.removed'),
      action: { label: t('common:undo'), onPress: () => onChange(clip) },
    });
  }

  return (
    <Card isFlush className="items-center gap-4 px-4 pb-6 pt-8">
      <IconTile icon={clip.isImported ? 'musical-notes' : 'mic'} size={72} />
      <Text role="heading" variant="subheading" numberOfLines={2} className="-mt-1 text-center">
        {clip.isImported ? clip.file.name : t('voice.recorded')}
      </Text>
      <AudioPlayback
        uri={clip.file.uri}
        durationMs={clip.durationMs}
        onDuration={(durationMs) => onChange({ ...clip, durationMs })}
      />
      {onRecordAgain && (
        <Button
          variant="text"
          icon="refresh"
          label={t(clip.isImported ? 'voice.recordInstead' : 'voice.again')}
          onPress={onRecordAgain}
          className="-mb-3"
        />
      )}
      <IconButton
        icon="trash-outline"
        label={t('voice.remove')}
        onPress={removeClip}
        className="absolute right-2 top-2"
      />
    </Card>
  );
}
