import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import type { CaptureSource } from '@/entities/capture';
import { SourcePicker } from '@/features/source-picker';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { Button, Screen, StackHeader } from '@/shared/ui';

import { useCaptureFlow } from '../model/useCaptureFlow';
import { useCaptureInputs } from '../model/useCaptureInputs';
import { useRecording } from '../model/useRecording';
import { ExtractionProgress } from './ExtractionProgress';
import { FailureSheet } from './FailureSheet';
import { InputTabs } from './InputTabs';

export function CapturePage() {
  const { t } = useTranslation('capture');
  const navigation = useAppNavigation();
  const { day, share } = useRouteParams<'Capture'>();
  const inputs = useCaptureInputs(share);
  const [source, setSource] = useState<CaptureSource | null>(null);
  const recording = useRecording({
    isEnabled: inputs.tab === 'audio',
    onRecorded: (audio) => inputs.update({ audio }),
  });
  const flow = useCaptureFlow({ inputs, source, day, isRecording: recording.isRecording });
  const isExtracting = flow.progress !== null;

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
        isDisabled={!inputs.submission || inputs.problem !== null || recording.isRecording}
        onPress={flow.extract}
        className="grow"
      />
    ) : (
      <ExtractionProgress progress={flow.progress} onCancel={flow.cancel} />
    );

  return (
    <Screen header={header} footer={footer}>
      <View className={clsx('gap-3', isExtracting && 'pointer-events-none')}>
        <InputTabs inputs={inputs} recording={recording} />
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
        onDictate={flow.startDictation}
      />
    </Screen>
  );
}
