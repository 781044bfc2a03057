import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { type Tone, TONE_BACKGROUNDS, TONE_COLORS } from '../theme/tones';

const BACKGROUNDS = { ...TONE_BACKGROUNDS, solid: 'bg-accent', hero: 'bg-hero-tint' };
const COLORS = { ...TONE_COLORS, solid: 'on-accent', hero: 'on-hero' } as const;

export type BadgeTone = Tone | 'solid' | 'hero';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  numberOfLines?: number;
  /** In a column, pass `self-start` to keep the badge as wide as its label. */
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, numberOfLines, className }: BadgeProps) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-xl px-2 py-[3px]',
        BACKGROUNDS[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} color={COLORS[tone]} />}
      <Text
        variant="caption"
        weight="semibold"
        color={COLORS[tone]}
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
