import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetModalProvider,
} from 'react-native';

interface BottomSheetModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onDismiss(): void;
  children: ReactNode;
}

/** The real sheet needs native layout, and the library's own mock shows its content even when closed. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}
