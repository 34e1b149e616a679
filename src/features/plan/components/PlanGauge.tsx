import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { GAUGE_SWEEP_RADIANS, GaugeArc, getGaugeFrame } from '../../../components/GaugeArc';
import { Text } from '../../../components/Text';
import { getBlockNoun } from '../../../domain/blocks';
import type { Meal } from '../../../domain/meal';
import { clampNumber } from '../../../domain/numbers';
import { sumBlocks } from '../../../domain/planBlocks';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { spacing } from '../../../theme';

const SIZE = 124;
const COMPACT_SIZE = 100;
const RADIUS = 56;
const ARC_LENGTH = RADIUS * GAUGE_SWEEP_RADIANS;
const STROKE_RANGE = { min: 6, max: 11 };
const SEGMENT_GAP = 2;

interface PlanGaugeProps {
  meals: Meal[];
  allotmentBlocks: number | null;
}

/** One segment per meal. A meal that ends beyond the allotment is drawn in the danger color. */
export function PlanGauge({ meals, allotmentBlocks }: PlanGaugeProps) {
  const isCompact = useIsCompact();
  const size = isCompact ? COMPACT_SIZE : SIZE;
  const plannedBlocks = sumBlocks(meals);
  const scaleBlocks = Math.max(allotmentBlocks ?? 0, plannedBlocks, 1);
  const shortestLength = (Math.min(...meals.map((meal) => meal.blocks)) / scaleBlocks) * ARC_LENGTH;
  const strokeWidth = clampNumber(shortestLength, STROKE_RANGE);
  // Round caps extend half a stroke beyond each end of a segment.
  const capInset = (strokeWidth + SEGMENT_GAP) / 2 / ARC_LENGTH;

  const segments = meals.map((meal, index) => {
    const endBlocks = sumBlocks(meals.slice(0, index + 1));
    const middle = (endBlocks - meal.blocks / 2) / scaleBlocks;
    const halfLength = Math.max(meal.blocks / 2 / scaleBlocks - capInset, 0.001);
    return {
      id: meal.id,
      start: index === 0 ? 0 : middle - halfLength,
      end: endBlocks === scaleBlocks ? 1 : middle + halfLength,
      isOver: allotmentBlocks !== null && endBlocks > allotmentBlocks,
    };
  });

  return (
    <View aria-hidden style={[styles.gauge, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg {...getGaugeFrame(SIZE)}>
          <GaugeArc radius={RADIUS} strokeWidth={strokeWidth} color="summaryMuted" />
          {segments.map(({ id, isOver, ...bounds }) => (
            <GaugeArc
              key={id}
              {...bounds}
              radius={RADIUS}
              strokeWidth={strokeWidth}
              color={isOver ? 'summaryDanger' : 'summaryAccent'}
            />
          ))}
        </Svg>
      </View>
      <Text preset={isCompact ? 'heading' : 'display'} color="onSummary" maxFontSizeMultiplier={1}>
        {plannedBlocks}
      </Text>
      <Text
        preset="secondary"
        color="onSummary"
        maxFontSizeMultiplier={1}
        style={{ fontSize: isCompact ? 10 : 11.5 }}
      >
        {allotmentBlocks === null ? getBlockNoun(plannedBlocks) : `of ${allotmentBlocks} blocks`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.md,
    paddingBottom: spacing.sm,
  },
});
