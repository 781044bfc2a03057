import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';

import { TitleBlock } from '../content/TitleBlock';
import { IconButton } from '../controls/IconButton';
import { MaxFontScaleContext, Text } from '../primitives/Text';

const MAX_FONT_SCALE = 1.3;

/** A header does not scroll, so its text grows less than the body's. `className` sets the spacing. */
export function HeaderRow({ className, children }: { className: string; children: ReactNode }) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View className={clsx('flex-row items-center', className)}>{children}</View>
    </MaxFontScaleContext>
  );
}

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a tab. */
export function LargeHeader({ title, subtitle, actions }: LargeHeaderProps) {
  return (
    <HeaderRow className="min-h-[66px] gap-2 px-4 py-2">
      <TitleBlock title={title} subtitle={subtitle} role="heading" variant="title" />
      {actions}
    </HeaderRow>
  );
}

interface StackHeaderProps {
  title?: string;
  onBack: () => void;
  /** `close` shows a cross, for a screen that starts a task. */
  backKind?: 'back' | 'close';
  actions?: ReactNode;
  /** Fills the title's place, for example with a SearchField. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, onBack, backKind = 'back', actions, children }: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <HeaderRow className="min-h-14 gap-2 py-1.5 pl-0.5 pr-4">
      <IconButton
        icon={backKind === 'close' ? 'close' : 'chevron-back'}
        iconSize={26}
        variant="plain"
        label={t(backKind)}
        onPress={onBack}
        className="-mr-2"
      />
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      {actions}
    </HeaderRow>
  );
}
