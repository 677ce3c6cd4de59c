import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ActionButton } from '../ActionButton';
import { ConfirmDialog } from '../ConfirmDialog';
import { goBack, Screen } from '../Screen';
import { FormBody } from './FormBody';
import { useBrowserExitGuard } from './useBrowserExitGuard';

interface FormScreenProps {
  name: string;
  title: string;
  /** Whether leaving would lose something typed. */
  dirty: boolean;
  saving: boolean;
  /** Set once the form has been saved, or its record deleted: the screen then closes. */
  finished: boolean;
  onSave(): void;
  saveLabel?: string;
  saveTestID?: string;
  /** Below Save: what else can be done with the record. */
  footer?: ReactNode;
}

/** A modal form, which asks before it discards what was typed. */
export function FormScreen(props: PropsWithChildren<FormScreenProps>): ReactElement {
  const {
    name,
    title,
    dirty,
    saving,
    finished,
    onSave,
    saveLabel = 'Save',
    saveTestID,
    footer,
    children,
  } = props;
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty && !finished, ({ data }) => setLeaving(data.action));
  useBrowserExitGuard(dirty && !finished, goBack);
  useEffect(() => {
    if (finished) goBack();
  }, [finished]);

  return (
    <Screen name={name} title={title} exit="close">
      <FormBody>
        {children}
        <ActionButton needsServer busy={saving || finished} onPress={onSave} testID={saveTestID}>
          {saveLabel}
        </ActionButton>
        {footer}
      </FormBody>
      <ConfirmDialog
        visible={leaving !== null}
        title="Discard your changes?"
        message="What you typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => leaving && navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    </Screen>
  );
}
