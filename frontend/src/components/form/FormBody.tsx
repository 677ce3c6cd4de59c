import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, type ScrollViewProps } from 'react-native';
import { ScrollBody } from '../ScrollBody';

/** Stays clear of the keyboard. On iOS the scroll view does that itself. */
export function FormBody(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAvoidingView
      role="form"
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1 }}
    >
      <ScrollBody {...props} />
    </KeyboardAvoidingView>
  );
}
