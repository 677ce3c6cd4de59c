import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** Gives a hook for styles that depend on the palette. Each scheme's are made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (palette: Palette) => Styles,
): () => Styles {
  const made: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme): Styles =>
    (made[scheme] ??= StyleSheet.create(define(PALETTES[scheme])));
  return function useStyles() {
    return stylesFor(use(SchemeContext));
  };
}
