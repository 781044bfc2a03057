import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';

import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';

interface PeriodStepperProps {
  /** With a title the arrows sit at both ends of a row; without one they are two round buttons. */
  title?: string;
  onPrevious: () => void;
  onNext: () => void;
  previousLabel?: string;
  nextLabel?: string;
  isNextDisabled?: boolean;
}

export function PeriodStepper({
  title,
  onPrevious,
  onNext,
  previousLabel,
  nextLabel,
  isNextDisabled,
}: PeriodStepperProps) {
  const { t } = useTranslation('ui');
  const variant = title ? 'plain' : 'soft';
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        variant={variant}
        label={previousLabel ?? t('previous')}
        onPress={onPrevious}
      />
      {title ? (
        <Text role="heading" aria-live="polite" variant="subheading" className="flex-1 text-center">
          {title}
        </Text>
      ) : null}
      <IconButton
        icon="chevron-forward"
        variant={variant}
        label={nextLabel ?? t('next')}
        isDisabled={isNextDisabled}
        onPress={onNext}
      />
    </View>
  );
}
