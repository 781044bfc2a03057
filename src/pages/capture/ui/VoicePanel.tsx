import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { Button, EmptyState, showErrorToast, useConfirm } from '@/shared/ui';

import type { AudioClip } from '../model/useCaptureInputs';
import type { Recording } from '../model/useRecording';
import { ClipCard } from './ClipCard';
import { DenialBanner } from './DenialBanner';
import { RecorderCard } from './RecorderCard';

interface VoicePanelProps {
  clip: AudioClip | null;
  recording: Recording;
  onChange: (clip: AudioClip | null) => void;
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

  /** The clip stays until a new one replaces it, so a recording that fails loses nothing. */
  async function recordAgain(): Promise<void> {
    if (await confirmReplacement()) await recording.start();
  }

  async function importFile(): Promise<void> {
    const result = await audioFilePicker.pickAudioFile();
    if (result.kind === 'cancelled') return;
    if (result.kind !== 'picked') return showErrorToast(t('fileUnreadable'));
    if (!clip || (await confirmReplacement())) onChange({ file: result.file, isImported: true });
  }

  function renderBody() {
    if (clip && !recording.isRecording) {
      return (
        <ClipCard
          clip={clip}
          onChange={onChange}
          onRecordAgain={recording.isDenied ? undefined : recordAgain}
        />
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
      {clip && recording.isDenied && <DenialBanner permission="microphone" />}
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
