import { useRef, useState } from 'react';

import { useSession } from '@/entities/session';
import { type ApiClient, requestCode, signInWithProvider, verifyCode } from '@/shared/api';
import { type SocialProvider, useDeviceServices } from '@/shared/device';
import { useLanguage } from '@/shared/i18n';

import { parseCode, parseEmail } from './credentials';
import { type SignInError, toSignInError } from './sign-in-error';

type SignInAction = 'requestCode' | 'verifyCode' | SocialProvider;

export interface SentCode {
  email: string;
  sentAt: number;
  isResent: boolean;
}

export type SignInFlow = ReturnType<typeof useSignIn>;

export function useSignIn(client: ApiClient) {
  const session = useSession();
  const { socialSignIn } = useDeviceServices();
  const locale = useLanguage();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [pendingAction, setPendingAction] = useState<SignInAction | null>(null);
  const [error, setError] = useState<SignInError | null>(null);
  // Autofill and the keyboard's submit key can both fire before the next render, and a code is single use.
  const isPendingRef = useRef(false);

  async function runAction(action: SignInAction, task: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingAction(action);
    setError(null);
    try {
      await task();
    } catch (cause) {
      setError(toSignInError(cause));
    }
    isPendingRef.current = false;
    setPendingAction(null);
  }

  const sendCode = (text: string) =>
    runAction('requestCode', async () => {
      const email = parseEmail(text);
      if (!email) return setError('emailInvalid');
      await requestCode({ email, locale }, { client });
      setSentCode({ email, sentAt: Date.now(), isResent: sentCode !== null });
    });

  const submitCode = (email: string, text: string) =>
    runAction('verifyCode', async () => {
      const code = parseCode(text);
      if (!code) return setError('codeIncomplete');
      await session.signIn(await verifyCode({ email, code }, { client }));
    });

  const signInWith = (provider: SocialProvider) =>
    runAction(provider, async () => {
      const result = await socialSignIn.signIn(provider);
      if (result.kind === 'failed') setError('providerFailed');
      if (result.kind !== 'signedIn') return;
      const { idToken, nonce } = result;
      await session.signIn(await signInWithProvider({ provider, idToken, nonce }, { client }));
    });

  function changeEmail(): void {
    setSentCode(null);
    setError(null);
  }

  const clearError = () => setError(null);

  return { sentCode, pendingAction, error, sendCode, submitCode, signInWith, changeEmail, clearError };
}
