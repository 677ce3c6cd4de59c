import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { COLUMN_WIDTH, SPACE } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';

interface ConfirmDialogProps {
  visible: boolean;
  /** Names the thing: "Delete Quote Q-12?" */
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog closes itself first, through `onClose`. */
  onConfirm(): void;
  onClose(): void;
  confirmTestID?: string;
}

/** React Native's own modal holds the focus, and shows above a modal screen on iOS. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  const {
    visible,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    onConfirm,
    onClose,
    confirmTestID,
  } = props;
  const styles = useStyles();
  if (!visible) return null;

  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
        <Card title={title} style={styles.dialog}>
          <AppText tone="secondary">{message}</AppText>
          <View style={styles.buttons}>
            <ActionButton kind="quiet" onPress={onClose}>
              {cancelLabel}
            </ActionButton>
            <ActionButton kind="danger" onPress={confirm} testID={confirmTestID}>
              {confirmLabel}
            </ActionButton>
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  backdrop: { backgroundColor: palette.backdrop },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE[6] },
  dialog: { width: '100%', maxWidth: COLUMN_WIDTH - 2 * SPACE[6], padding: SPACE[6] },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE[2] },
}));
