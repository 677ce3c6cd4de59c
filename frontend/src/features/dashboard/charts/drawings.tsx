// The chart library loads after the first figures. Import only what the first screen has: see lazyScreen.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, PieChart } from 'react-native-gifted-charts';

export interface Mark {
  value: number;
  color: string;
}

// Redrawing is the slowest part of a refresh, and most refreshes change no mark.
function sameDrawing(before: object, after: object): boolean {
  return JSON.stringify(before) === JSON.stringify(after);
}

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

interface PairedBarsProps {
  pairs: (readonly [Mark, Mark])[];
  width: number;
  height: number;
  top: number;
}

/** Bars alone, filling the given box exactly, so that the caller's axes line up with them. */
export const PairedBars = memo(function PairedBars({
  pairs,
  width,
  height,
  top,
}: PairedBarsProps): ReactElement {
  const slot = width / pairs.length;
  const barWidth = Math.min(slot * 0.36, 16);
  const gap = slot - 2 * barWidth;
  // Each bar is several views, so those with no height are left out and their room is kept as spacing.
  const placed = pairs
    .flatMap((pair, column) =>
      pair.map((mark, side) => ({ ...mark, left: column * slot + gap / 2 + side * barWidth })),
    )
    .filter(({ value }) => value > 0);
  const bars = placed.map(({ value, color, left }, index) => ({
    value,
    frontColor: color,
    spacing: Math.max(0, (placed[index + 1]?.left ?? left) - left - barWidth),
  }));
  return (
    // The library applies its own `initialSpacing` twice.
    <View style={{ marginLeft: placed[0]?.left }}>
      <BarChart
        data={bars}
        width={width}
        height={height}
        maxValue={top}
        barWidth={barWidth}
        barBorderTopLeftRadius={2}
        barBorderTopRightRadius={2}
        initialSpacing={0}
        endSpacing={0}
        hideAxesAndRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisLabelsHeight={0}
        disableScroll
        disablePress
      />
    </View>
  );
}, sameDrawing);
