import { moneyFormat } from '@sales-dashboard/contract/moneyFormat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAction } from '@/api/useWrite';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { LOCALE } from '@/format/useFormats';
import { selectActiveCompany, useAppState } from '@/session/hooks';
import { CORE_IDS } from '@/testIds/core';
import { SignOutButton } from '../settings';
import { chooseCompany, useCompaniesToday, type CompanyToday } from './useCompanies';

export function CompanyPickerScreen(): ReactElement {
  const known = useAppState(({ session }) => session?.companies);
  const active = useAppState(selectActiveCompany);
  const query = useCompaniesToday();
  const companies: CompanyToday[] = query.data ?? known ?? [];

  const choose = useAction(async (companyId: string) => {
    await chooseCompany(companyId);
    // The first choice needs no navigation: it is what opens the company's screens.
    if (active) router.dismissTo('/');
  });

  return (
    <Screen
      name="companies"
      title={active ? 'Companies' : 'Choose a company'}
      exit={active ? 'back' : 'none'}
      query={query}
    >
      <ScrollBody onRefresh={query.refetch}>
        {companies.map((company) => (
          <ListRow
            key={company.id}
            testID={CORE_IDS.companyOption(company.id)}
            title={company.name}
            icon={company.id === active?.id ? 'checkmark' : undefined}
            detail={company.id === active?.id ? `${company.currency} · Active` : company.currency}
            amount={company.total && moneyFormat(company, LOCALE).amount(company.total)}
            note={company.total && 'today'}
            onPress={() => choose.run(company.id)}
          />
        ))}
        {active ? null : <SignOutButton />}
      </ScrollBody>
    </Screen>
  );
}
