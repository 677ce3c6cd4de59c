import type { Client } from '@sales-dashboard/contract/routes/clients';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { usePages } from '@/api/usePages';
import { ActionButton } from '@/components/ActionButton';
import { FieldFrame } from '@/components/form/FieldFrame';
import { ListRow } from '@/components/ListRow';
import { Picker } from '@/components/Picker';
import { PickerButton } from '@/components/PickerButton';
import { useSearch } from '@/lib/useSearch';
import { DOCUMENT_IDS } from '@/testIds/documents';
import type { DraftControl } from './draftValues';

function ClientPicker({
  onChoose,
  onClose,
}: {
  onChoose(client: Client): void;
  onClose(): void;
}): ReactElement {
  const search = useSearch();
  const pages = usePages('GET /clients', { query: { search: search.term } }, { keepOffline: !search.term });

  function addClient(): void {
    onClose();
    router.push('/client-form');
  }
  const addButton = (
    <ActionButton kind="other" icon="add" needsServer onPress={addClient}>
      Add client
    </ActionButton>
  );

  return (
    <Picker
      title="Client"
      searchLabel="Search clients"
      search={search}
      pages={pages}
      first={pages.data?.pages[0]?.items.length === 0 ? addButton : undefined}
      renderItem={(client) => (
        <ListRow
          title={client.name}
          detail={client.taxId ?? client.email ?? undefined}
          onPress={() => onChoose(client)}
        />
      )}
      empty={{ icon: 'people-outline', title: 'No clients yet', hint: 'Add one, then choose it here.' }}
      onClose={onClose}
    />
  );
}

interface ClientFieldProps {
  control: DraftControl;
  /** The name of the client that the form starts with. */
  initialName?: string;
}

export function ClientField({ control, initialName }: ClientFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'clientId' });
  const [name, setName] = useState(initialName);
  const [open, setOpen] = useState(false);

  function choose(client: Client): void {
    field.onChange(client.id);
    setName(client.name);
    setOpen(false);
  }
  return (
    <FieldFrame label="Client" error={fieldState.error?.message}>
      <PickerButton
        label="Client"
        chosen={name}
        placeholder="Not chosen yet"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
        testID={DOCUMENT_IDS.client}
      />
      {open ? <ClientPicker onChoose={choose} onClose={() => setOpen(false)} /> : null}
    </FieldFrame>
  );
}
