import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_CORNER, sameDrawing, type BarsProps } from './bars';

/** For a day's hours or a month's days, where the chart library's seven components a bar are too slow. */
export const ThinBars = memo(function ThinBars({ bars, barWidth, height, top }: BarsProps): ReactElement[] {
  return bars.map(({ value, color, left }) => (
    <View
      key={left}
      style={[styles.bar, { left, width: barWidth, height: (height * value) / top, backgroundColor: color }]}
    />
  ));
}, sameDrawing);

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: 0, borderTopLeftRadius: BAR_CORNER, borderTopRightRadius: BAR_CORNER },
});
