import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import {
  convertFromKg,
  formatWeight,
  type UnitSystem,
  type WeightEntry,
} from '../../../domain/bodyWeight';
import {
  countDaysBetween,
  formatDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../../domain/dates';
import { formatNumber } from '../../../domain/numbers';
import { getChartDomain } from '../../../domain/weightTrend';
import { fonts, useColors } from '../../../theme';

const MAX_DOT_COUNT = 31;

interface WeightChartProps {
  first: WeightEntry;
  last: WeightEntry;
  entries: WeightEntry[];
  selectedEntry: WeightEntry | undefined;
  unitSystem: UnitSystem;
  onSelect: (entry: WeightEntry | undefined) => void;
}

/** Fills its parent. */
export function WeightChart({
  first,
  last,
  entries,
  selectedEntry,
  unitSystem,
  onSelect,
}: WeightChartProps) {
  const colors = useColors();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const points = entries.map((entry) => ({
    date: parseCalendarDate(entry.date),
    weight: convertFromKg(entry.weightKg, unitSystem),
  }));
  const labelPattern = countDaysBetween(first.date, last.date) > 365 ? 'MMM yyyy' : 'd MMM';

  return (
    <View
      testID="weight-chart"
      style={{ flex: 1 }}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <LineChart
          {...size}
          accessibilityLabel={`Weight graph from ${formatWeight(first.weightKg, unitSystem)} to ${formatWeight(last.weightKg, unitSystem)}`}
          data={points}
          xKey="date"
          series={[{ yKey: 'weight', color: colors.primary, strokeWidth: 2.5 }]}
          yDomain={getChartDomain(points.map((point) => point.weight))}
          area
          areaFill={{ fromOpacity: 0.24, toOpacity: 0.01 }}
          dots={
            points.length <= MAX_DOT_COUNT && {
              radius: 3.5,
              fill: 'series',
              stroke: colors.surface,
              strokeWidth: 1.5,
            }
          }
          activeDot={{
            visible: true,
            radius: 6,
            fill: 'series',
            stroke: colors.surface,
            strokeWidth: 2,
          }}
          crosshair
          showHorizontalGridLines
          legend={false}
          labelStrategy="skip"
          labelMinGap={24}
          formatXLabel={(value) => formatDate(toCalendarDate(new Date(value)), labelPattern)}
          formatYLabel={(value) => formatNumber(value)}
          selectedIndex={selectedEntry && entries.indexOf(selectedEntry)}
          interaction={{ mode: 'scrub', onSelect: ({ index }) => onSelect(entries[index]) }}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.border,
            axis: colors.borderStrong,
            text: colors.textSecondary,
            mutedText: colors.textSecondary,
            typography: { fontFamily: fonts.medium, axisLabelSize: 11 },
          }}
        />
      )}
    </View>
  );
}
