import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: what it means is always said by a label nearby. Its box is there before the font is. */
export function Icon({ name, size = 22, tone = 'text' }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={usePalette()[tone]} />
    </View>
  );
}
