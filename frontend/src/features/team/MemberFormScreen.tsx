import { zodResolver } from '@hookform/resolvers/zod';
import { newMember, type Member } from '@sales-dashboard/contract/routes/team';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRead } from '@/api/hooks';
import { useWrite } from '@/api/useWrite';
import { editedValues } from '@/components/form/editedValues';
import { ChoiceField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { LoadedForm } from '@/components/form/LoadedForm';
import { errorsInto } from '@/components/form/serverErrors';
import { useAppState } from '@/session/hooks';
import { useScreenParams } from '@/lib/screenParams';
import { TEAM_IDS } from '@/testIds/people';
import { ROLE_NAMES } from './roles';

const SCREEN = 'member-form';
const EDIT_TITLE = 'Edit user';
const ROLES = Object.entries(ROLE_NAMES).map(([value, label]) => ({
  value,
  label,
  testID: TEAM_IDS.role(value),
}));

function MemberForm({ member }: { member?: Member }): ReactElement {
  const isSelf = useAppState(({ session }) => session?.user.id === member?.id);
  const form = useForm({
    resolver: zodResolver(newMember),
    defaultValues: {
      displayName: member?.displayName ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'staff',
    },
  });
  const { control, handleSubmit } = form;
  const { isDirty, dirtyFields } = form.formState;

  const [saved, setSaved] = useState<Member | null>(null);
  const outcomes = { onDone: setSaved, onFieldErrors: errorsInto(form) };
  const add = useWrite('POST /team', outcomes);
  const edit = useWrite('PATCH /team/:id', outcomes);
  const save = handleSubmit((typed) => {
    if (!member) return add.run({ body: typed });
    edit.run({ params: { id: member.id }, body: editedValues(typed, dirtyFields) });
  });

  // A new administrator's page comes next, because their invitation is made there.
  const toInvite = !member && saved?.needsInvitation ? saved.id : null;
  useEffect(() => {
    if (toInvite) router.replace({ pathname: '/member/[id]', params: { id: toInvite } });
  }, [toInvite]);

  return (
    <FormScreen
      name={SCREEN}
      title={member ? EDIT_TITLE : 'New user'}
      dirty={isDirty && !saved}
      saving={add.running || edit.running || saved !== null}
      finished={saved !== null && !toInvite}
      onSave={save}
      saveTestID={TEAM_IDS.save}
    >
      <TextField
        control={control}
        name="displayName"
        label="Name"
        testID={TEAM_IDS.name}
        autoCapitalize="words"
        autoComplete="off"
      />
      {member ? null : (
        <TextField
          control={control}
          name="email"
          label="Email"
          testID={TEAM_IDS.email}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      <ChoiceField
        control={control}
        name="role"
        label="Role"
        choices={ROLES}
        hint={
          isSelf
            ? 'If you make yourself staff you are signed out, and only another administrator can undo it.'
            : 'Staff work at tills and in the back office. Only administrators can use this app.'
        }
      />
    </FormScreen>
  );
}

function EditMember({ id }: { id: string }): ReactElement {
  const query = useRead('GET /team/:id', { params: { id } });
  return (
    <LoadedForm name={SCREEN} title={EDIT_TITLE} query={query}>
      {(member) => <MemberForm member={member} />}
    </LoadedForm>
  );
}

export function MemberFormScreen(): ReactElement {
  const { id } = useScreenParams();
  return id ? <EditMember id={id} /> : <MemberForm />;
}
