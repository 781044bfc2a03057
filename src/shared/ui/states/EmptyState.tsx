import { clsx } from 'clsx';
import { View } from 'react-native';

import { Card } from '../content/Card';
import { Button } from '../controls/Button';
import type { Action } from '../primitives/action';
import { type IconName, IconTile } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { Tone } from '../theme/tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  className?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  className,
}: EmptyStateProps) {
  return (
    <Card variant="dashed" isFlush className={clsx('items-center px-6 py-9', className)}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="subheading" className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="footnote" color="muted" className="mt-1.5 max-w-[260px] text-center">
          {message}
        </Text>
      ) : null}
      {(action || secondaryAction) && (
        <View className="mt-3.5 min-w-[200px] max-w-full gap-1">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </Card>
  );
}
