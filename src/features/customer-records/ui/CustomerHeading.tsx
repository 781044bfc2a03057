import { View } from 'react-native';

import { IconTile, TitleBlock, type IconName } from '@/shared/ui';

interface CustomerHeadingProps {
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function CustomerHeading({ icon, title, subtitle }: CustomerHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} size={52} shape="square" />
      <TitleBlock role="heading" variant="heading" title={title} subtitle={subtitle} />
    </View>
  );
}
