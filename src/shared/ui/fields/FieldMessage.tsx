import { View } from 'react-native';

import { Button } from '../controls/Button';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { Action } from '../primitives/action';

/** An error hides the warning, and a warning hides the hint. */
export interface FieldStatus {
  error?: string;
  /** Highlights a value that needs checking and says why. */
  warning?: string;
  hint?: string;
  /** A one-tap correction below the message. */
  action?: Action;
}

export function FieldMessage({ error, warning, hint, action }: FieldStatus) {
  const message = error || warning || hint;
  const color = (error && 'danger') || (warning && 'warning') || 'muted';
  return (
    <>
      {message ? (
        <View className="mt-1.5 flex-row gap-1">
          {color !== 'muted' && (
            <View className="pt-px">
              <Icon name="alert-circle" size={14} color={color} />
            </View>
          )}
          <Text
            role={error ? 'alert' : undefined}
            aria-live={error ? 'polite' : undefined}
            variant="caption"
            color={color}
            className="flex-1"
          >
            {message}
          </Text>
        </View>
      ) : null}
      {action && <Button variant="text" {...action} className="-mb-2 max-w-full self-start" />}
    </>
  );
}
