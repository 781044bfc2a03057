import { usePreferences } from '@/entities/preferences';
import { listMapApps, useDeviceServices } from '@/shared/device';
import { LANGUAGE_NAMES, LANGUAGES, useTranslation } from '@/shared/i18n';
import { ListGroup, SectionTitle, showErrorToast } from '@/shared/ui';

import { ChoiceRow } from './ChoiceRow';

const THEMES = ['light', 'dark'] as const;

export function PhoneSection() {
  const { t } = useTranslation(['settings', 'common']);
  const { platform } = useDeviceServices();
  const { language, theme, mapApp, updatePreferences } = usePreferences();
  const systemOption = { value: 'system', label: t('system') } as const;
  const savePreferences: typeof updatePreferences = (update) =>
    updatePreferences(update).catch(() => showErrorToast(t('common:saveFailed')));

  return (
    <>
      <SectionTitle title={t('section.phone')} />
      <ListGroup>
        <ChoiceRow
          title={t('language')}
          icon="language-outline"
          options={[systemOption, ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))]}
          value={language}
          onChange={(value) => savePreferences({ language: value })}
        />
        <ChoiceRow
          title={t('theme')}
          icon="contrast-outline"
          options={[systemOption, ...THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))]}
          value={theme}
          onChange={(value) => savePreferences({ theme: value })}
        />
        <ChoiceRow
          title={t('mapApp')}
          icon="navigate-outline"
          options={listMapApps(platform).map((value) => ({ value, label: t(`mapApps.${value}`) }))}
          value={mapApp}
          onChange={(value) => savePreferences({ mapApp: value })}
        />
      </ListGroup>
    </>
  );
}
