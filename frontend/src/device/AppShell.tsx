import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

const FULL_BLUR = 1;

/** What a phone needs around the whole app. */
export function AppShell({ children }: PropsWithChildren): ReactElement {
  useEffect(() => {
    // Android's equivalent would also stop the user from taking screenshots.
    if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync(FULL_BLUR);
  }, []);
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}
