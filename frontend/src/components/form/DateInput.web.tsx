import { use, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TEXT_ZOOM } from '@/theme/textSizing';
import { TOUCH_TARGET } from '@/theme/tokens';
import { SchemeContext, usePalette } from '@/theme/usePalette';
import { useDateInputStyles, type DateInputProps } from './dateInputStyles';

export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactElement {
  // A date half typed is not a value yet, and must not be replaced by the last whole one.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <View style={useDateInputStyles().box}>
      <input
        type="date"
        aria-label={label}
        data-testid={testID}
        required
        min="1900-01-01"
        max="2199-12-31"
        value={unfinished ?? value}
        onBlur={() => setUnfinished(null)}
        onChange={({ target }) => {
          setUnfinished(target.validity.valid ? null : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        style={{
          width: '100%',
          minHeight: TOUCH_TARGET,
          padding: 0,
          border: 0,
          background: 'none',
          font: `${15 * TEXT_ZOOM}px system-ui, sans-serif`,
          color: usePalette().text,
          colorScheme: use(SchemeContext),
        }}
      />
    </View>
  );
}
