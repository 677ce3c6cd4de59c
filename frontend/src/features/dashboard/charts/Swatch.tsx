import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export const Swatch = memo(function Swatch({ tone }: { tone: Tone }): ReactElement {
  return <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: usePalette()[tone] }} />;
});
