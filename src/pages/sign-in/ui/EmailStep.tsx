import { useTranslation } from '@/shared/i18n';
import { Banner, Button, TextField } from '@/shared/ui';

import type { SignInFlow } from '../model/useSignIn';
import { SocialButtons } from './SocialButtons';

interface EmailStepProps {
  flow: SignInFlow;
  email: string;
  onChangeEmail: (email: string) => void;
}

export function EmailStep({ flow, email, onChangeEmail }: EmailStepProps) {
  const { t } = useTranslation('signIn');
  const sendCode = () => flow.sendCode(email);
  return (
    <>
      {flow.error && flow.error !== 'emailInvalid' && (
        <Banner tone="danger" icon="alert-circle" title={t(`error.${flow.error}`)} />
      )}
      <TextField
        label={t('email')}
        icon="mail-outline"
        placeholder={t('emailPlaceholder')}
        value={email}
        onChangeText={(text) => {
          onChangeEmail(text);
          flow.clearError();
        }}
        error={flow.error === 'emailInvalid' ? t('error.emailInvalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <Button label={t('sendCode')} isLoading={flow.pendingAction === 'requestCode'} onPress={sendCode} />
      <SocialButtons flow={flow} />
    </>
  );
}
