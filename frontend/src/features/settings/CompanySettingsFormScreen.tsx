import { zodResolver } from '@hookform/resolvers/zod';
import { companySettings, type CompanySettings } from '@sales-dashboard/contract/routes/profile';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useWrite } from '@/api/useWrite';
import { NumberField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { LoadedForm } from '@/components/form/LoadedForm';
import { errorsInto } from '@/components/form/serverErrors';
import { useCompany } from '@/session/hooks';
import { SETTINGS_IDS } from '@/testIds/people';
import { useCompanySettings } from './useCompanySettings';

const SCREEN = { name: 'company-settings-form', title: 'Tax and alerts' };

const typedSettings = companySettings.extend({
  largeSale: z
    .string()
    .transform((typed) => typed || null)
    .pipe(companySettings.shape.largeSale),
});

function CompanySettingsForm({ taxRate, largeSale }: CompanySettings): ReactElement {
  const { currency } = useCompany();
  const form = useForm({
    resolver: zodResolver(typedSettings),
    defaultValues: { taxRate, largeSale: largeSale ?? '' },
  });
  const [finished, setFinished] = useState(false);
  const save = useWrite('PUT /company/settings', {
    onDone: () => setFinished(true),
    onFieldErrors: errorsInto(form),
  });

  return (
    <FormScreen
      {...SCREEN}
      dirty={form.formState.isDirty}
      saving={save.running}
      finished={finished}
      onSave={form.handleSubmit((body) => save.run({ body }))}
      saveTestID={SETTINGS_IDS.saveCompany}
    >
      <NumberField
        control={form.control}
        name="taxRate"
        label="Default tax rate (%)"
        hint="New lines of quotes and delivery notes start with this."
        testID={SETTINGS_IDS.taxRate}
      />
      <NumberField
        control={form.control}
        name="largeSale"
        label={`Large sale from (${currency})`}
        hint="A sale of this much or more notifies the administrators. Leave it empty for no alert."
        testID={SETTINGS_IDS.largeSale}
      />
    </FormScreen>
  );
}

export function CompanySettingsFormScreen(): ReactElement {
  return (
    <LoadedForm {...SCREEN} query={useCompanySettings()}>
      {(settings) => <CompanySettingsForm {...settings} />}
    </LoadedForm>
  );
}
