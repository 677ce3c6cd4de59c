import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { TEXT_ZOOM } from '@/theme/textSizing';
import { CORNER, SPACE, TOUCH_TARGET } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import { IconButton } from './Tappable';

interface SearchFieldProps {
  /** Says what can be searched for, as its placeholder. */
  label: string;
  value: string;
  onChange(value: string): void;
  testID?: string;
}

export function SearchField({ label, value, onChange, testID }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="search-outline" size={18} tone="muted" />
      <TextInput
        testID={testID}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconButton icon="close-circle" label="Clear search" tone="muted" onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE[3],
    gap: SPACE[1],
    borderWidth: 1,
    borderColor: palette.inputLine,
    borderRadius: CORNER.row,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE[1],
    borderRadius: CORNER.row,
    fontSize: 16 * TEXT_ZOOM,
    color: palette.text,
  },
}));
