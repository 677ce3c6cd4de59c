import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, WIDE_WINDOW } from './tokens';

/** The width of the app: the window's, or a centred column's where that is wide. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  return width >= WIDE_WINDOW ? COLUMN_WIDTH : width;
}
