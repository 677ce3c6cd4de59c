import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { GlyphProps } from './Glyph';

// The browser redraws text itself when its font arrives, so no icon needs to wait and render again.
Ionicons.loadFont().catch(() => undefined);

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <span
      aria-hidden
      style={{
        font: `${size}px/1 ${Ionicons.getFontFamily()}`,
        width: size,
        flexShrink: 0,
        color,
        userSelect: 'none',
      }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}
