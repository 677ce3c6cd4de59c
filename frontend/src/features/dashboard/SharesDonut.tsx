import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import type { Mark } from './charts/bars';
import { drawings } from './charts/lazyDrawings';

const SIZE = 120;

export function SharesDonut({ slices, description }: { slices: Mark[]; description: string }): ReactElement {
  const { card } = usePalette();
  const charts = drawings.useExports();
  // The slowest part of a tap on a chip, so it follows the figures.
  const drawn = useDeferredValue(slices);
  return (
    <View accessible role="img" aria-label={description} style={styles.box}>
      {typeof charts === 'object' ? <charts.Donut slices={drawn} size={SIZE} background={card} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ box: { width: SIZE, height: SIZE } });
