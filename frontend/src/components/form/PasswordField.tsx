import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import { TOUCH_TARGET } from '@/theme/tokens';
import { TextField } from './fields';

/** It can be shown, so that a slip in a new password is seen before it locks its owner out. */
export function PasswordField<Values extends FieldValues, Checked>(
  props: ComponentProps<typeof TextField<Values, Checked>>,
): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <TextInput.Icon
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={shown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setShown(!shown)}
          style={{ width: TOUCH_TARGET, height: TOUCH_TARGET }}
        />
      }
      {...props}
    />
  );
}
