import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { QueryView } from '../../../components/QueryView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import {
  formatWeightNumber,
  getWeightChange,
  WEIGHT_UNITS,
  type WeightEntry,
} from '../../../domain/bodyWeight';
import { formatRelativeDate } from '../../../domain/dates';
import { getRangeStartDate, WEIGHT_RANGES, type WeightRange } from '../../../domain/weightTrend';
import { useToday } from '../../../hooks/useClock';
import { usePreference } from '../../../store/store';
import { useProfile } from '../../profile/profileApi';
import { useListChartWeightsQuery } from '../weightApi';
import { WeightChart } from './WeightChart';

const RANGE_OPTIONS = WEIGHT_RANGES.map((value) => ({
  value,
  label: value === 'all' ? 'All' : value,
}));

const RANGE_PHRASES: Record<WeightRange, string> = {
  '7d': 'in 7 days',
  '30d': 'in 30 days',
  '1y': 'in a year',
  all: 'overall',
};

function ChangeBadge({
  first,
  last,
  range,
}: {
  first: WeightEntry;
  last: WeightEntry;
  range: WeightRange;
}) {
  const { unitSystem } = useProfile();
  const change = getWeightChange(first.weightKg, last.weightKg, unitSystem);
  const direction = change < 0 ? 'Down' : 'Up';
  const amount =
    change === 0 ? 'No change' : `${direction} ${Math.abs(change)} ${WEIGHT_UNITS[unitSystem]}`;
  return <Badge isLarge tone="primary" label={`${amount} ${RANGE_PHRASES[range]}`} />;
}

interface WeightTrendProps {
  /** The chart fills the remaining height when omitted. */
  chartHeight?: number;
  /** A button at the end of the heading row. */
  action?: ReactNode;
}

/** The latest or touched weight, the change over the range, the chart and the range control. */
export function WeightTrend({ chartHeight, action }: WeightTrendProps) {
  const today = useToday();
  const { unitSystem } = useProfile();
  const [range, setRange] = usePreference('weightRange');
  const query = useListChartWeightsQuery(getRangeStartDate(range, today));
  const [touchedEntry, setTouchedEntry] = useState<WeightEntry>();
  const entries = query.data ?? [];
  const [first, last] = [entries[0], entries.at(-1)];
  const selectedEntry = entries.find((entry) => entry === touchedEntry);
  const shownEntry = selectedEntry ?? last;

  return (
    <Column gap="sm" fill={chartHeight === undefined}>
      <Row gap="sm">
        <Row fill wrap gap="sm" justify="space-between">
          <Column accessible aria-live="polite">
            <Text preset="secondary" color="textSecondary">
              {shownEntry ? formatRelativeDate(shownEntry.date, today) : 'Weight'}
            </Text>
            <Text preset="display">
              {shownEntry ? formatWeightNumber(shownEntry.weightKg, unitSystem) : '–'}
              <Text preset="row" color="textSecondary">
                {' '}
                {WEIGHT_UNITS[unitSystem]}
              </Text>
            </Text>
          </Column>
          {first && last && first !== last && (
            <ChangeBadge first={first} last={last} range={range} />
          )}
        </Row>
        {action}
      </Row>
      <View
        style={[
          { justifyContent: 'center' },
          chartHeight ? { minHeight: chartHeight } : { flex: 1 },
        ]}
      >
        <QueryView query={query}>
          {() =>
            first && last ? (
              <WeightChart
                {...{ first, last, entries, selectedEntry, unitSystem }}
                onSelect={setTouchedEntry}
              />
            ) : (
              <Column gap="sm" align="center">
                <Icon name="chart-line" size={32} color="primary" />
                <Text color="textSecondary" align="center">
                  {range === 'all' ? 'No weights yet.' : 'No weights in this range.'}
                </Text>
              </Column>
            )
          }
        </QueryView>
      </View>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
        isOnCard
      />
    </Column>
  );
}
