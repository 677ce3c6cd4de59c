// The chart library loads after the first figures. Import only what the first screen has: see lazyScreen.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, PieChart } from 'react-native-gifted-charts';
import { BAR_CORNER, sameDrawing, type BarsProps, type Mark } from './bars';

interface DonutProps {
  slices: Mark[];
  size: number;
  background: string;
}

export const Donut = memo(function Donut({ slices, size, background }: DonutProps): ReactElement {
  return (
    <PieChart donut data={slices} radius={size / 2} innerRadius={size * 0.32} innerCircleColor={background} />
  );
}, sameDrawing);

const noLabel = (): null => null;
/** Without a list of ours, the library makes a new one after mounting and draws every bar again. */
const NO_FOCUS = [-1];

export const Bars = memo(function Bars({ bars, barWidth, width, height, top }: BarsProps): ReactElement {
  const data = bars.map(({ value, color, left }, index) => ({
    value,
    frontColor: color,
    spacing: Math.max(0, (bars[index + 1]?.left ?? left) - left - barWidth),
    labelComponent: noLabel,
  }));
  return (
    // The library applies its own `initialSpacing` twice.
    <View style={{ marginLeft: bars[0]?.left }}>
      <BarChart
        data={data}
        width={width}
        height={height}
        maxValue={top}
        barWidth={barWidth}
        barBorderTopLeftRadius={BAR_CORNER}
        barBorderTopRightRadius={BAR_CORNER}
        initialSpacing={0}
        endSpacing={0}
        hideAxesAndRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisLabelsHeight={0}
        focusedBarIndex={NO_FOCUS}
        disableScroll
        disablePress
      />
    </View>
  );
}, sameDrawing);
