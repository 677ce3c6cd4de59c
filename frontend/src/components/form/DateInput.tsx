import DateTimePicker from '@react-native-community/datetimepicker';
import { dateAt, HOUR, instantAt, midnightOf } from '@sales-dashboard/contract/calendar';
import { use, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDeviceDay } from '@/device/deviceDay';
import { useDateFormats } from '@/format/useFormats';
import { SchemeContext, usePalette } from '@/theme/usePalette';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { useDateInputStyles, type DateInputProps } from './dateInputStyles';

/** The system's calendar, in the device's zone. */
export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { zone } = useDeviceDay();
  const { date } = useDateFormats();
  const styles = useDateInputStyles();
  const picker = {
    mode: 'date',
    timeZoneName: zone.name,
    value: new Date(instantAt(midnightOf(value) + 12 * HOUR, zone)),
    onDismiss: () => setOpen(false),
    onValueChange(_: unknown, picked: Date) {
      setOpen(false);
      onChange(dateAt(picked.getTime(), zone));
    },
  } as const;
  const look = { themeVariant: use(SchemeContext), accentColor: usePalette().accent };

  // iOS draws its own button, which opens the calendar. On Android the picker is a dialog.
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        {...look}
        display="compact"
        aria-label={label}
        testID={testID}
        style={styles.compact}
      />
    );
  }
  return (
    <>
      <Tappable
        aria-label={`${label}: ${date(value)}`}
        testID={testID}
        onPress={() => setOpen(true)}
        style={styles.box}
      >
        <AppText>{date(value)}</AppText>
      </Tappable>
      {open ? <DateTimePicker {...picker} /> : null}
    </>
  );
}
