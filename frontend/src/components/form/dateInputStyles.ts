import type { CalendarDate } from '@sales-dashboard/contract/calendar';
import { CORNER, SPACE, TOUCH_TARGET } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';

export interface DateInputProps {
  label: string;
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  testID?: string;
}

export const useDateInputStyles = themedStyles((palette) => ({
  box: {
    justifyContent: 'center',
    paddingHorizontal: SPACE[2],
    borderWidth: 1,
    borderColor: palette.inputLine,
    borderRadius: CORNER.row,
    backgroundColor: palette.card,
  },
  compact: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET },
}));
