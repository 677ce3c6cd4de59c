import type { ReactElement } from 'react';
import { Glyph, type GlyphProps, type IconName } from './Glyph';

/** The icons that Paper asks for by their Material names. */
const EQUIVALENTS: Record<string, IconName> = { check: 'checkmark', magnify: 'search-outline' };

/** Metro gives Paper this in place of the Material icon font, so Paper's `icon` props take Ionicons names. */
export default function PaperIcon({ name, size, color }: GlyphProps): ReactElement {
  return <Glyph name={EQUIVALENTS[name] ?? name} size={size} color={color} />;
}
