import { View } from 'react-native';

import { ListRow } from '../content/ListRow';
import type { Action } from '../primitives/action';
import type { IconName } from '../primitives/Icon';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Action {
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Marks the current choice. */
  isSelected?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'children' | 'footer'> {
  actions: readonly SheetAction[];
}

/** A menu that closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  const isRadioGroup = actions.every(({ isSelected }) => isSelected !== undefined);
  return (
    <Sheet {...sheet}>
      <View {...(isRadioGroup && { role: 'radiogroup', 'aria-label': sheet.title })}>
        {actions.map(({ label, description, icon, isDestructive, isSelected, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={description}
            icon={icon}
            isDestructive={isDestructive}
            isSelected={isSelected}
            hasChevron={false}
            onPress={() => {
              sheet.onClose();
              return onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
