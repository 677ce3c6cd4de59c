import type { TextProps, TextStyle, ViewStyle } from 'react-native';

const USUAL_ROOT_SIZE = 16;
/** In ems, for bold system fonts, with a little to spare. */
const WIDE_CHARACTER = 0.66;
const NARROW_CHARACTER = 0.36;

/** The browser's text size setting, which sizes in pixels would ignore. */
export const TEXT_ZOOM = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;

export const FITTING_BOX = { containerType: 'inline-size' } as ViewStyle;

/** The browser has no adjustsFontSizeToFit. Container units do the same without measuring. */
export function shrinkToFit(text: string, size: number): TextProps & { style: TextStyle } {
  const narrow = text.replace(/[^\s.,']/g, '').length;
  const letters = text.replace(/[\s\d.,']/g, '').length;
  const ems = narrow * NARROW_CHARACTER + (text.length - narrow + letters / 4) * WIDE_CHARACTER;
  const fontSize = `min(${size * TEXT_ZOOM}px, ${(100 / ems).toFixed(2)}cqw)`;
  return { style: { fontSize, whiteSpace: 'nowrap' } as unknown as TextStyle };
}
