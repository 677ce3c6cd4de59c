import type { ReactElement } from 'react';
import { CORNER, SPACE } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface PickerButtonProps {
  /** What is being chosen, for screen readers. */
  label: string;
  chosen: string | undefined;
  placeholder: string;
  invalid?: boolean;
  onPress(): void;
  testID?: string;
}

/** Looks like a field, shows the present choice, and opens its Picker. */
export function PickerButton({
  label,
  chosen,
  placeholder,
  invalid,
  ...rest
}: PickerButtonProps): ReactElement {
  const styles = useStyles();
  const shown = chosen ?? placeholder;
  return (
    <Tappable {...rest} aria-label={`${label}: ${shown}`} style={[styles.box, invalid && styles.invalid]}>
      <AppText tone={chosen ? 'text' : 'muted'} style={styles.text}>
        {shown}
      </AppText>
      <Icon name="chevron-down" size={18} tone="muted" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[2],
    padding: SPACE[3],
    borderWidth: 1,
    borderColor: palette.inputLine,
    borderRadius: CORNER.row,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.down },
  text: { flex: 1 },
}));
