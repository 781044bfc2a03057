import { usePreferences } from '@/entities/preferences';
import {
  buildCallLink,
  buildNavigationLink,
  buildSmsLink,
  type Link,
  useDeviceServices,
} from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { showErrorToast } from '@/shared/ui';

interface LinkActions {
  openMap: (address: string) => Promise<void>;
  startCall: (phone: string) => Promise<void>;
  startMessage: (phone: string, body?: string) => Promise<void>;
}

/** Each action opens another app, and shows an error if it cannot. */
export function useLinkActions(): LinkActions {
  const { t } = useTranslation('tripContact');
  const { links, platform } = useDeviceServices();
  const { mapApp } = usePreferences();

  async function openLink(link: Link, appKind: 'map' | 'call' | 'message'): Promise<void> {
    const result = await links.openLink(link);
    if (result.kind === 'failed') showErrorToast(t(`linkFailed.${appKind}`));
  }

  return {
    openMap: (address) => openLink(buildNavigationLink(mapApp, address, platform), 'map'),
    startCall: (phone) => openLink(buildCallLink(phone), 'call'),
    startMessage: (phone, body = '') => openLink(buildSmsLink(phone, body, platform), 'message'),
  };
}
