import { useState } from 'react';
import { View } from 'react-native';

import { isRetryableFailure, useFailureText, type ExtractionFailure } from '@/features/order-extraction';
import { useTranslation } from '@/shared/i18n';
import { Button, Sheet, Text } from '@/shared/ui';

interface FailureSheetProps {
  failure: ExtractionFailure | null;
  onClose: () => void;
  onRetry: () => unknown;
  onSaveDraft: () => unknown;
  onEnterManually: () => unknown;
  onDictate: () => void;
}

export function FailureSheet({ failure, ...actions }: FailureSheetProps) {
  const { t } = useTranslation(['capture', 'common']);
  const getFailureText = useFailureText();
  // The sheet keeps its content while it slides out.
  const [shownFailure, setShownFailure] = useState(failure);
  if (failure !== null && failure !== shownFailure) setShownFailure(failure);
  if (shownFailure === null) return null;

  const { title, message } = getFailureText(shownFailure);
  const isRetryable = isRetryableFailure(shownFailure);
  const isLanguageUnsupported = shownFailure === 'audio_language_unsupported';

  return (
    <Sheet
      isOpen={failure !== null}
      onClose={actions.onClose}
      title={title}
      icon={shownFailure === 'offline' ? 'cloud-offline' : 'alert-circle'}
      tone="warning"
    >
      <Text color="secondary">{message}</Text>
      {isRetryable && <Text color="secondary">{t('draftExplanation')}</Text>}
      <View className="gap-2 pt-1">
        {isLanguageUnsupported && (
          <Button icon="mic-outline" label={t('dictate')} onPress={actions.onDictate} />
        )}
        {!isRetryable && !isLanguageUnsupported && (
          <Button label={t('changeInput')} onPress={actions.onClose} />
        )}
        <Button
          variant={isRetryable ? 'primary' : 'secondary'}
          label={t('saveAsDraft')}
          onPress={actions.onSaveDraft}
        />
        <Button variant="secondary" label={t('enterManually')} onPress={actions.onEnterManually} />
        {isRetryable && <Button variant="text" label={t('common:retry')} onPress={actions.onRetry} />}
      </View>
    </Sheet>
  );
}
