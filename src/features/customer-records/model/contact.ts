import { buildCallLink, buildSmsLink, useDeviceServices, type Link } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { formatPhone } from '@/shared/lib/phone';
import { showErrorToast } from '@/shared/ui';

import type { Customer } from './customer';

type ContactAction = (phone: string) => Promise<void>;

export function usePhoneFormatter(): (phone: string) => string {
  const { getLocale } = useDeviceServices();
  return (phone) => formatPhone(phone, getLocale().regionCode);
}

/** Returns a function that gives a passenger's name, or else their phone number. */
export function usePassengerLabel(): (passenger: Pick<Customer, 'name' | 'phone'>) => string {
  const { t } = useTranslation('trip');
  const formatLocalPhone = usePhoneFormatter();
  return ({ name, phone }) => name ?? (phone === null ? t('unknownPassenger') : formatLocalPhone(phone));
}

export function useContactActions(): { startCall: ContactAction; startMessage: ContactAction } {
  const { t } = useTranslation('tripContact');
  const { links, platform } = useDeviceServices();

  async function openLink(link: Link, failureMessage: string): Promise<void> {
    if ((await links.openLink(link)).kind === 'failed') showErrorToast(failureMessage);
  }

  return {
    startCall: (phone) => openLink(buildCallLink(phone), t('linkFailed.call')),
    startMessage: (phone) => openLink(buildSmsLink(phone, '', platform), t('linkFailed.message')),
  };
}
