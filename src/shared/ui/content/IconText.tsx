import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { type Tone, TONE_COLORS } from '../theme/tones';

interface IconTextProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  className?: string;
}

/** A small line of icon and words, such as the gap between two trips. */
export function IconText({ icon, text, tone = 'neutral', className }: IconTextProps) {
  return (
    <View className={clsx('flex-row items-center gap-1.5', className)}>
      <Icon name={icon} size={15} color={TONE_COLORS[tone]} />
      <Text variant={tone === 'neutral' ? 'footnote' : 'label'} color={TONE_COLORS[tone]} className="shrink">
        {text}
      </Text>
    </View>
  );
}
