import type { TextProps, TextStyle, ViewStyle } from 'react-native';

/** A phone applies the user's text size itself. */
export const TEXT_ZOOM: number = 1;

/** For the view around text that shrinks to fit it. */
export const FITTING_BOX: ViewStyle = {};

/** Makes one line of text shrink to its box, where it would otherwise be cut. */
export function shrinkToFit(_text: string, size: number): TextProps & { style: TextStyle } {
  return { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.2, style: { fontSize: size } };
}
