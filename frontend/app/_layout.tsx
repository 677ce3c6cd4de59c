import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';
import { queryClient } from '@/api/queryClient';
import { AppShell } from '@/device/AppShell';
import { selectActiveCompany, useAppState } from '@/session/hooks';
import { store } from '@/session/store';
import { Themed } from '@/theme/Themed';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

/** A guard that turns false removes its screens and their history. */
function Routes(): ReactElement | null {
  const launched = useAppState((state) => state.launched);
  const signedIn = useAppState(({ session }) => session !== null);
  const hasCompany = useAppState(selectActiveCompany) !== undefined;
  if (!launched) return null;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={hasCompany}>
        <Stack.Screen name="(company)" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn && !hasCompany}>
        <Stack.Screen name="choose-company" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="invitation" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <Themed>
            <Routes />
          </Themed>
        </QueryClientProvider>
      </Provider>
    </AppShell>
  );
}
