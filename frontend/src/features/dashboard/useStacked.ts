import { useColumnWidth } from '@/theme/useColumnWidth';
import { useTextScale } from '@/theme/useTextScale';

const LARGE_TEXT = 1.5;
/** At the smallest size that a figure should shrink to. */
export const CHARACTER_WIDTH = 7.2;
const MARGINS = 65;

/** Whether these figures need a line each, because half the screen's width would make one too small. */
export function useStacked(figures: readonly string[]): boolean {
  const scale = useTextScale();
  const room = useColumnWidth() / 2 - MARGINS;
  return scale >= LARGE_TEXT || figures.some(({ length }) => length * CHARACTER_WIDTH * scale > room);
}
