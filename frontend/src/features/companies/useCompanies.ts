import { rangeOfDates } from '@sales-dashboard/contract/calendar';
import { isoRange } from '@sales-dashboard/contract/dashboardPlan';
import type { Company } from '@sales-dashboard/contract/routes/companies';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/api/client';
import { Unreachable } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { dismissToast } from '@/components/toast';
import { useDeviceDay } from '@/device/deviceDay';
import { useAppState } from '@/session/hooks';
import { sessionChanged, store } from '@/session/store';

export type CompanyToday = Company & { total?: string };

/** The user's companies with what each took today. It also keeps the session's own list up to date. */
export function useCompaniesToday(): UseQueryResult<CompanyToday[]> {
  const { today, zone } = useDeviceDay();
  const activeCompanyId = useAppState(({ session }) => session?.activeCompanyId);
  return useQuery({
    queryKey: [activeCompanyId, 'companies', today],
    gcTime: 0,
    async queryFn({ signal }) {
      const reply = await request('GET /companies', {
        query: isoRange(rangeOfDates(today, today, zone)),
        signal,
      });
      const companies = reply.companies.map(({ role: _role, total: _total, ...company }) => company);
      store.dispatch(sessionChanged({ companies }));
      return reply.companies;
    },
  });
}

/** Choosing clears that company's cached figures, so it is refused where they could not be loaded again. */
export async function chooseCompany(companyId: string): Promise<void> {
  await request('GET /companies', { query: {} }).catch((error: unknown) => {
    throw error instanceof Unreachable
      ? new Unreachable('You are offline, so the company cannot be switched')
      : error;
  });
  // Resetting also empties the screens that are still showing it.
  void queryClient.resetQueries({
    queryKey: [companyId],
    predicate: ({ queryKey }) => queryKey[1] !== 'companies',
  });
  dismissToast();
  store.dispatch(sessionChanged({ activeCompanyId: companyId }));
}
