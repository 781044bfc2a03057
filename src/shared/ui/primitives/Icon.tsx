import Ionicons from '@expo/vector-icons/Ionicons';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { type ColorName, useThemeColors } from '../theme/theme';
import { type Tone, TONE_BACKGROUNDS, TONE_COLORS } from '../theme/tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useThemeColors()[color]} />;
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'circle' | 'square';
}

export function IconTile({ icon, tone = 'accent', size = 44, shape = 'circle' }: IconTileProps) {
  return (
    <View
      className={clsx('items-center justify-center', TONE_BACKGROUNDS[tone])}
      style={{ width: size, height: size, borderRadius: size * (shape === 'circle' ? 0.5 : 0.3) }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={TONE_COLORS[tone]} />
    </View>
  );
}
