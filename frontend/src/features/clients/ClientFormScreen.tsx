import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { clientDetails, type Client } from '@sales-dashboard/contract/routes/clients';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRead } from '@/api/hooks';
import { useWrite } from '@/api/useWrite';
import { editedValues } from '@/components/form/editedValues';
import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { LoadedForm } from '@/components/form/LoadedForm';
import { errorsInto } from '@/components/form/serverErrors';
import { showToast } from '@/components/toast';
import { useScreenParams } from '@/lib/screenParams';
import { BOOKS_IDS } from '@/testIds/books';

function ClientForm({ client }: { client?: Client }): ReactElement {
  const [id] = useState(() => client?.id ?? nanoid());
  const [finished, setFinished] = useState(false);
  const form = useForm({
    resolver: zodResolver(clientDetails),
    defaultValues: {
      name: client?.name ?? '',
      taxId: client?.taxId ?? '',
      email: client?.email ?? '',
      phone: client?.phone ?? '',
    },
  });
  const { control, handleSubmit } = form;
  const { isDirty, dirtyFields } = form.formState;

  const outcomes = {
    onFieldErrors: errorsInto(form),
    onDone({ name }: Client): void {
      setFinished(true);
      showToast(`Saved ${name}`);
    },
  };
  const add = useWrite('POST /clients', outcomes);
  const change = useWrite('PUT /clients/:id', outcomes);
  const save = handleSubmit((details) => {
    if (!client) return add.run({ body: { ...details, id } });
    change.run({ params: { id }, body: { name: details.name, ...editedValues(details, dirtyFields) } });
  });

  // These are someone else's details, so the browser's own are not offered.
  const shared = { control, autoComplete: 'off', autoCorrect: false } as const;
  return (
    <FormScreen
      name="client-form"
      title={client ? 'Edit client' : 'New client'}
      dirty={isDirty}
      saving={add.running || change.running}
      finished={finished}
      onSave={() => void save()}
      saveTestID={BOOKS_IDS.clientSave}
    >
      <TextField
        {...shared}
        name="name"
        label="Name"
        autoCapitalize="words"
        testID={BOOKS_IDS.clientField('name')}
      />
      <TextField
        {...shared}
        name="taxId"
        label="Tax ID (optional)"
        autoCapitalize="characters"
        testID={BOOKS_IDS.clientField('tax-id')}
      />
      <TextField
        {...shared}
        name="email"
        label="Email (optional)"
        inputMode="email"
        autoCapitalize="none"
        testID={BOOKS_IDS.clientField('email')}
      />
      <TextField
        {...shared}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        testID={BOOKS_IDS.clientField('phone')}
      />
    </FormScreen>
  );
}

function EditClient({ id }: { id: string }): ReactElement {
  const query = useRead('GET /clients/:id', { params: { id } });
  return (
    <LoadedForm name="client-form" title="Edit client" query={query}>
      {(client) => <ClientForm client={client} />}
    </LoadedForm>
  );
}

export function ClientFormScreen(): ReactElement {
  const { id } = useScreenParams();
  return id === undefined ? <ClientForm /> : <EditClient id={id} />;
}
