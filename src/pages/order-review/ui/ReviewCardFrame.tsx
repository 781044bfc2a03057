import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Checkbox, Icon, Pressable, type IconName } from '@/shared/ui';

export interface Selection {
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

interface ReviewCardFrameProps {
  /** Names the checkbox. */
  label: string;
  /** Without it, `icon` takes the checkbox's place. */
  selection?: Selection;
  icon?: IconName;
  onPress?: () => unknown;
  /** Controls under the pressable area. */
  actions?: ReactNode;
  children: ReactNode;
}

export function ReviewCardFrame({
  label,
  selection,
  icon = 'checkmark-done',
  onPress,
  actions,
  children,
}: ReviewCardFrameProps) {
  const Body = onPress ? Pressable : View;
  return (
    <Card
      testID="order-card"
      variant={selection?.isSelected ? 'selected' : 'raised'}
      isFlush
      className="flex-row"
    >
      {selection ? (
        <Checkbox
          isLabelHidden
          label={label}
          isChecked={selection.isSelected}
          onChange={selection.onChange}
          className="h-[52px] w-[50px]"
        />
      ) : (
        <View className="h-[52px] w-[50px] items-center justify-center">
          <Icon name={icon} size={24} color="muted" />
        </View>
      )}
      <View className="flex-1 pr-3.5">
        <Body {...(onPress && { onPress })} className="gap-1 py-3.5">
          {children}
        </Body>
        {actions}
      </View>
    </Card>
  );
}

export function BadgeRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-1.5 pt-1">{children}</View>;
}
