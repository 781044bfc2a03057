import { View } from 'react-native';

import { useSettings } from '@/entities/settings';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { ListGroup, SectionTitle, Stepper } from '@/shared/ui';

import { useSaveSettings } from '../model/useSaveSettings';

const DURATION_SETTINGS = [
  { name: 'bufferMin', min: 0, max: 120, step: 5 },
  { name: 'reminderMin', min: 15, max: 720, step: 15 },
  { name: 'airportWaitMin', min: 0, max: 180, step: 5 },
  { name: 'checkInLeadMin', min: 30, max: 360, step: 15 },
] as const;

export function PlanningSection() {
  const { t } = useTranslation('settings');
  const { formatDuration } = useFormatters();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <>
      <SectionTitle title={t('section.planning')} />
      <ListGroup>
        {DURATION_SETTINGS.map(({ name, ...range }) => (
          <View key={name} className="py-1">
            <Stepper
              {...range}
              label={t(name)}
              value={settings[name]}
              formatValue={formatDuration}
              onChange={(value) => void saveSettings({ [name]: value })}
            />
          </View>
        ))}
      </ListGroup>
    </>
  );
}
