import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { SECOND_MS } from '@/shared/lib/time';
import { Button, FONT_FAMILIES, Text, TextField } from '@/shared/ui';

import { parseCode } from '../model/credentials';
import type { SentCode, SignInFlow } from '../model/useSignIn';

const RESEND_DELAY_MS = 30 * SECOND_MS;
const CODE_INPUT_STYLE = {
  minHeight: 56,
  fontSize: 26,
  fontFamily: FONT_FAMILIES.semibold,
  letterSpacing: 8,
  textAlign: 'center',
} as const;

/** Reads the clock on each tick, because timers pause while the driver is in the mail app. */
function useSecondsUntil(deadline: number): number {
  const [now, setNow] = useState(() => Date.now());
  const remainingSeconds = Math.max(0, Math.ceil((deadline - now) / SECOND_MS));
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingSeconds;
}

export function CodeStep({ flow, sentCode }: { flow: SignInFlow; sentCode: SentCode }) {
  const { t } = useTranslation('signIn');
  const { email, sentAt, isResent } = sentCode;
  const [code, setCode] = useState('');
  const resendSeconds = useSecondsUntil(sentAt + RESEND_DELAY_MS);
  const submitCode = () => flow.submitCode(email, code);

  function handleChangeText(text: string): void {
    setCode(text);
    flow.clearError();
    // Deleting back to six digits must not spend one of the few attempts.
    const isDeletion = code.startsWith(text);
    if (parseCode(text) && !isDeletion) void flow.submitCode(email, text);
  }

  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {t('codeTitle')}
        </Text>
        <Text color="secondary">{t('codeSentTo')}</Text>
        <Text weight="semibold">{email}</Text>
      </View>
      <TextField
        label={t('code')}
        value={code}
        onChangeText={handleChangeText}
        error={flow.error ? t(`error.${flow.error}`) : undefined}
        hint={t(isResent ? 'resent' : 'codeExpiry')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submitCode}
        style={CODE_INPUT_STYLE}
      />
      <Button label={t('signIn')} isLoading={flow.pendingAction === 'verifyCode'} onPress={submitCode} />
      <View>
        <Button
          variant="text"
          label={resendSeconds > 0 ? t('resendIn', { seconds: resendSeconds }) : t('resend')}
          isDisabled={resendSeconds > 0}
          onPress={() => flow.sendCode(email)}
        />
        <Button variant="text" label={t('changeEmail')} onPress={flow.changeEmail} />
      </View>
    </>
  );
}
