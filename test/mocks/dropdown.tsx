import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

interface DropdownProps<Item> {
  ref: Ref<{ open(): void; close(): void }>;
  data: Item[];
  renderRightIcon(): ReactNode;
  renderItem(item: Item): ReactNode;
}

/** The real dropdown opens only after a native measurement. */
export function Dropdown<Item>({ ref, data, renderRightIcon, renderItem }: DropdownProps<Item>) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({ open: () => setIsOpen(true), close: () => setIsOpen(false) }));
  return (
    <View>
      {renderRightIcon()}
      {isOpen && data.map((item, index) => <View key={index}>{renderItem(item)}</View>)}
    </View>
  );
}
