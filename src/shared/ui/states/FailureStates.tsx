import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';

import type { Action } from '../primitives/action';
import type { PressHandler } from '../primitives/usePressGuard';
import { EmptyState } from './EmptyState';

interface FailureStateProps {
  title?: string;
  message?: string;
  onRetry?: PressHandler;
  secondaryAction?: Action;
  className?: string;
}

const APPEARANCES = {
  error: { icon: 'alert-circle-outline', tone: 'danger' },
  crash: { icon: 'construct-outline', tone: 'danger' },
} as const;

function FailureState({
  kind,
  title,
  message,
  onRetry,
  ...props
}: FailureStateProps & { kind: keyof typeof APPEARANCES }) {
  const { t } = useTranslation(['ui', 'common']);
  return (
    <EmptyState
      {...props}
      {...APPEARANCES[kind]}
      title={title ?? t(`${kind}.title`)}
      message={message ?? t(`${kind}.message`)}
      action={onRetry && { label: t('common:retry'), onPress: onRetry }}
    />
  );
}

export function ErrorState(props: FailureStateProps) {
  return <FailureState kind="error" {...props} />;
}

export function CrashFallback({ onRetry }: { onRetry: () => void }) {
  return (
    <View className="flex-1 justify-center bg-canvas p-4">
      <FailureState kind="crash" onRetry={onRetry} />
    </View>
  );
}
