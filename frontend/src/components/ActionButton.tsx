import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { useOnline } from '@/api/connection';
import { CORNER, TOUCH_TARGET } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import type { IconName } from './Icon';
import { IconButton } from './Tappable';

const MODES = { main: 'contained', other: 'outlined', quiet: 'text', danger: 'outlined' } as const;

interface ActionButtonProps {
  children: string;
  onPress(): void;
  kind?: keyof typeof MODES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables it while offline, as every action that creates, edits or reports must be. */
  needsServer?: boolean;
  testID?: string;
}

export function ActionButton({
  kind = 'main',
  busy,
  disabled,
  needsServer,
  onPress,
  ...rest
}: ActionButtonProps): ReactElement {
  const online = useOnline();
  const palette = usePalette();
  return (
    <Button
      {...rest}
      onPress={() => onPress()}
      mode={MODES[kind]}
      icon={busy ? 'hourglass-outline' : rest.icon}
      disabled={busy || disabled || (needsServer && !online)}
      textColor={kind === 'danger' ? palette.down : undefined}
      style={styles.button}
      contentStyle={styles.content}
    />
  );
}

/** The + in a list's header. */
export function AddButton(props: { label: string; onPress(): void; testID?: string }): ReactElement {
  const filled = { backgroundColor: usePalette().accent };
  return <IconButton {...props} icon="add" tone="onAccent" disabled={!useOnline()} style={filled} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER.row },
  content: { minHeight: TOUCH_TARGET + 2 },
});
