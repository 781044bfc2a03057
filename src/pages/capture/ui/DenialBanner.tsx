import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { Banner } from '@/shared/ui';

import type { PermissionName } from '../model/usePermissionDenial';

export function DenialBanner({ permission }: { permission: PermissionName }) {
  const { t } = useTranslation(['capture', 'common']);
  const { links } = useDeviceServices();
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      title={t(`denied.${permission}.title`)}
      message={t(`denied.${permission}.message`)}
      action={{ label: t('common:openSettings'), onPress: links.openAppSettings }}
    />
  );
}
