import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { TEXT_ZOOM } from './textSizing';
import { PALETTES, type Scheme } from './tokens';

const FONTS = Object.fromEntries(
  Object.entries(DefaultTheme.fonts).map(([variant, font]) => [
    variant,
    {
      ...font,
      fontFamily: 'System',
      letterSpacing: 0,
      ...('fontSize' in font && {
        fontSize: font.fontSize * TEXT_ZOOM,
        lineHeight: font.lineHeight * TEXT_ZOOM,
      }),
    },
  ]),
) as MD3Theme['fonts'];

/** Sets every colour, so that no Material default shows. */
export function paperTheme(scheme: Scheme): MD3Theme {
  const palette = PALETTES[scheme];
  const opposite = PALETTES[scheme === 'dark' ? 'light' : 'dark'];
  const { accent, onAccent, accentTint, card } = palette;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    roundness: 3,
    fonts: FONTS,
    colors: {
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accentTint,
      onPrimaryContainer: accent,
      secondary: palette.accentSoft,
      onSecondary: onAccent,
      secondaryContainer: accentTint,
      onSecondaryContainer: accent,
      tertiary: palette.caution,
      onTertiary: onAccent,
      tertiaryContainer: palette.cautionTint,
      onTertiaryContainer: palette.caution,
      error: palette.down,
      onError: onAccent,
      errorContainer: palette.downTint,
      onErrorContainer: palette.down,
      background: card,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.inset,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.inset,
      onSurfaceDisabled: palette.muted,
      outline: palette.inputLine,
      outlineVariant: palette.line,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      inversePrimary: opposite.accent,
      shadow: 'transparent',
      scrim: '#000000',
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
