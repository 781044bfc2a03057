import type { CaptureKind } from '@/entities/capture';
import { useFailureText } from '@/features/order-extraction';
import { useTranslation } from '@/shared/i18n';
import { Banner, SegmentedControl, type Option } from '@/shared/ui';

import type { CaptureInputs } from '../model/useCaptureInputs';
import type { Recording } from '../model/useRecording';
import { PhotoPanel } from './PhotoPanel';
import { TextPanel } from './TextPanel';
import { VoicePanel } from './VoicePanel';

/** The Photo, Voice and Text tabs, with the panel of the open one. */
export function InputTabs({ inputs, recording }: { inputs: CaptureInputs; recording: Recording }) {
  const { t } = useTranslation('capture');
  const getFailureText = useFailureText();
  const { tab, problem, update } = inputs;
  const tabs: Option<CaptureKind>[] = [
    { value: 'image', label: t('tabs.image'), icon: 'image-outline' },
    { value: 'audio', label: t('tabs.audio'), icon: 'mic-outline' },
    { value: 'text', label: t('tabs.text'), icon: 'chatbox-outline' },
  ];

  return (
    <>
      <SegmentedControl
        role="tab"
        label={t('tabs.label')}
        options={tabs}
        value={tab}
        onChange={(nextTab) => update({ tab: nextTab })}
      />
      {problem && <Banner tone="danger" icon="alert-circle" {...getFailureText(problem)} />}
      {tab === 'image' && <PhotoPanel image={inputs.image} onChange={(image) => update({ image })} />}
      {tab === 'audio' && (
        <VoicePanel clip={inputs.audio} recording={recording} onChange={(audio) => update({ audio })} />
      )}
      {tab === 'text' && (
        <TextPanel
          text={inputs.text}
          isDictating={inputs.isDictating}
          onChange={(text) => update({ text })}
          onImagePasted={(image) => update({ tab: 'image', image })}
        />
      )}
    </>
  );
}
