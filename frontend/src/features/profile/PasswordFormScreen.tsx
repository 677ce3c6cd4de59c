import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChange } from '@sales-dashboard/contract/routes/profile';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useWrite } from '@/api/useWrite';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { errorsInto } from '@/components/form/serverErrors';
import { showToast } from '@/components/toast';
import { SETTINGS_IDS } from '@/testIds/people';

export function PasswordFormScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const [finished, setFinished] = useState(false);
  const change = useWrite('POST /profile/password', {
    onFieldErrors: errorsInto(form),
    onDone() {
      setFinished(true);
      showToast('Password changed. Your other devices are signed out.');
    },
  });

  return (
    <FormScreen
      name="password-form"
      title="Change password"
      dirty={form.formState.isDirty}
      saving={change.running}
      finished={finished}
      onSave={form.handleSubmit((body) => change.run({ body }))}
      saveTestID={SETTINGS_IDS.savePassword}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        testID={SETTINGS_IDS.currentPassword}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters. Saving signs out your other devices."
        testID={SETTINGS_IDS.newPassword}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
