import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

/** Its box is there before the font is, so nothing moves when that loads. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
