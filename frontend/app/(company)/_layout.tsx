import type { Company } from '@sales-dashboard/contract/routes/companies';
import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { laterScreens } from '@/features/lazyScreen';
import { useLiveData } from '@/push/useLiveData';
import { CompanyContext, selectActiveCompany, useAppState } from '@/session/hooks';

/** A screen opened by its address has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

const PRELOAD_AFTER_MS = 1000;

function CompanyScreens({ company }: { company: Company }): ReactElement {
  useLiveData(company.id);
  // Loaded ahead of need, so that the web app can still sign out once it is offline.
  useEffect(() => {
    const timer = setTimeout(laterScreens.load, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <CompanyContext value={company}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: route.name.endsWith('-form') ? 'modal' : 'card',
        })}
      />
    </CompanyContext>
  );
}

export default function CompanyLayout(): ReactElement | null {
  const company = useAppState(selectActiveCompany);
  return company ? <CompanyScreens company={company} /> : null;
}
