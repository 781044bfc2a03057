import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { ClearButton } from './ClearButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({ label, className, ...props }: SearchFieldProps) {
  return (
    <View className={clsx('flex-row items-center gap-2 rounded-control bg-strong pl-3.5', className)}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
      />
      {props.value !== '' && <ClearButton fieldLabel={label} onPress={() => props.onChangeText('')} />}
    </View>
  );
}
