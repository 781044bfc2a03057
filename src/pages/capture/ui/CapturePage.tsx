import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import type { CaptureKind, CaptureSource } from '@/entities/capture';
import { findInputProblem, useFailureText } from '@/features/order-extraction';
import { SourcePicker } from '@/features/source-picker';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { Banner, Button, Screen, SegmentedControl, StackHeader, type Option } from '@/shared/ui';

import { useCaptureFlow } from '../model/useCaptureFlow';
import { useCaptureInputs } from '../model/useCaptureInputs';
import { useRecording } from '../model/useRecording';
import { ExtractionProgress } from './ExtractionProgress';
import { FailureSheet } from './FailureSheet';
import { PhotoPanel } from './PhotoPanel';
import { TextPanel } from './TextPanel';
import { VoicePanel } from './VoicePanel';

export function CapturePage() {
  const { t } = useTranslation('capture');
  const navigation = useAppNavigation();
  const { day, share } = useRouteParams<'Capture'>();
  const getFailureText = useFailureText();
  const inputs = useCaptureInputs(share);
  const { tab, submission, update } = inputs;
  const [source, setSource] = useState<CaptureSource | null>(null);
  const recording = useRecording((audio) => update({ audio }));
  const flow = useCaptureFlow({ inputs, source, day, isRecording: recording.isRecording });
  const problem = submission && findInputProblem(submission.input);
  const isExtracting = flow.progress !== null;

  const tabs: Option<CaptureKind>[] = [
    { value: 'image', label: t('tabs.image'), icon: 'image-outline' },
    { value: 'audio', label: t('tabs.audio'), icon: 'mic-outline' },
    { value: 'text', label: t('tabs.text'), icon: 'chatbox-outline' },
  ];

  function openTab(nextTab: CaptureKind): void {
    if (nextTab !== 'audio') recording.stop();
    update({ tab: nextTab });
  }

  function startDictation(): void {
    flow.dismissFailure();
    update({ tab: 'text', isDictating: true });
  }

  const header = (
    <StackHeader
      title={t('title')}
      backKind="close"
      onBack={() => navigation.goBack()}
      actions={
        <Button
          variant="text"
          label={t('enterManually')}
          isDisabled={isExtracting || recording.isRecording}
          onPress={flow.enterManually}
        />
      }
    />
  );

  const footer =
    flow.progress === null ? (
      <Button
        icon="sparkles"
        label={t('extract')}
        isDisabled={!submission || problem !== null}
        onPress={flow.extract}
        className="grow"
      />
    ) : (
      <ExtractionProgress progress={flow.progress} onCancel={flow.cancel} />
    );

  return (
    <Screen header={header} footer={footer}>
      <View className={clsx('gap-3', isExtracting && 'pointer-events-none')}>
        <SegmentedControl role="tab" label={t('tabs.label')} options={tabs} value={tab} onChange={openTab} />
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
        <SourcePicker
          label={t('orderFrom')}
          sourceId={source?.sourceId ?? null}
          onChange={(chosen) =>
            setSource(chosen && { sourceId: chosen.id, sourceName: chosen.name, sourceType: chosen.type })
          }
        />
      </View>
      <FailureSheet
        failure={flow.failure}
        onClose={flow.dismissFailure}
        onRetry={flow.extract}
        onSaveDraft={flow.saveDraft}
        onEnterManually={flow.enterManually}
        onDictate={startDictation}
      />
    </Screen>
  );
}
