import { useState } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/entities/trip';
import {
  getFormatters,
  i18n,
  LANGUAGE_NAMES,
  LANGUAGES,
  useLanguage,
  useTranslation,
  type Language,
} from '@/shared/i18n';
import { containsChinese } from '@/shared/lib/text';
import { ListRow, SegmentedControl, Sheet } from '@/shared/ui';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
const TEMPLATE_ICONS = {
  onMyWay: 'car-outline',
  arrived: 'location-outline',
  runningLate: 'time-outline',
  booking: 'calendar-outline',
} as const;

type Template = keyof typeof TEMPLATE_ICONS;

function listTemplates(trip: Trip): Template[] {
  const templates: Template[] = ['onMyWay', 'arrived', 'runningLate'];
  const isBooked = trip.status === 'confirmed' && trip.pickupAt !== null && trip.originText !== null;
  return isBooked ? [...templates, 'booking'] : templates;
}

function formatMessage(template: Template, trip: Trip, language: Language): string {
  const { formatDay, formatTime } = getFormatters(language);
  return i18n.getFixedT(language, 'tripContact')(`template.${template}.body`, {
    day: trip.pickupAt === null ? '' : formatDay(trip.pickupAt),
    time: trip.pickupAt === null ? '' : formatTime(trip.pickupAt),
    origin: trip.originText ?? '',
  });
}

function guessLanguage(passengerName: string | null): Language | null {
  if (!passengerName) return null;
  return containsChinese(passengerName) ? 'zh-TW' : 'en';
}

interface MessageSheetProps {
  trip: Trip;
  passengerName: string | null;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (body: string) => Promise<void>;
}

export function MessageSheet({ trip, passengerName, isOpen, onClose, onSelect }: MessageSheetProps) {
  const { t } = useTranslation('tripContact');
  const appLanguage = useLanguage();
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>(null);
  const language = chosenLanguage ?? guessLanguage(passengerName) ?? appLanguage;

  function selectMessage(body: string): Promise<void> {
    onClose();
    return onSelect(body);
  }

  return (
    <Sheet title={t('messageTitle')} subtitle={passengerName ?? undefined} isOpen={isOpen} onClose={onClose}>
      <SegmentedControl
        label={t('messageLanguage')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setChosenLanguage}
      />
      <View>
        {listTemplates(trip).map((template) => {
          const body = formatMessage(template, trip, language);
          return (
            <ListRow
              key={template}
              icon={TEMPLATE_ICONS[template]}
              title={t(`template.${template}.title`)}
              subtitle={body}
              onPress={() => selectMessage(body)}
            />
          );
        })}
        <ListRow icon="create-outline" title={t('blankMessage')} onPress={() => selectMessage('')} />
      </View>
    </Sheet>
  );
}
