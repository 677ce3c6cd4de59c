import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ActionButton';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { signOut } from '@/session/lifecycle';
import { CORE_IDS } from '@/testIds/core';

export function SignOutButton(): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        kind="danger"
        icon="log-out-outline"
        testID={CORE_IDS.signOut}
        onPress={() => setAsking(true)}
      >
        Sign out
      </ActionButton>
      <ConfirmDialog
        visible={asking}
        title="Sign out?"
        message="Figures, files and settings are removed from this device. Nothing is removed from the server."
        confirmLabel="Sign out"
        confirmTestID={CORE_IDS.signOutConfirm}
        onConfirm={() => void signOut()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
