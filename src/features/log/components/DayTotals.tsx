import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { Card } from '../../../components/Card';
import { GaugeArc, getGaugeFrame } from '../../../components/GaugeArc';
import { CATEGORY_LABELS } from '../../../components/labels';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { sumBlocksByMacro } from '../../../domain/blocks';
import { MACROS, type Macro } from '../../../domain/food';
import { sumMacroGrams, type LogEntry } from '../../../domain/foodLog';
import { formatNumber } from '../../../domain/numbers';
import { formatGrams } from '../../../domain/units';
import { spacing } from '../../../theme';

const GAUGE_SIZE = 120;
const MIN_TOTALS_WIDTH = 124;
const STROKE_WIDTH = 10;
const RADII: Record<Macro, number> = { protein: 54, carb: 41, fat: 28 };

interface MacroTotalProps {
  macro: Macro;
  blocks: number;
  grams: number;
  allotmentBlocks: number | null;
}

function MacroTotal({ macro, blocks, grams, allotmentBlocks }: MacroTotalProps) {
  const excessBlocks = blocks - (allotmentBlocks ?? blocks);
  const suffix = allotmentBlocks === null ? '' : ` of ${allotmentBlocks}`;
  const excessText = excessBlocks > 0 ? `${formatNumber(excessBlocks)} over` : '';
  const label = [
    `${CATEGORY_LABELS[macro]}: ${formatNumber(blocks)}${suffix}`,
    excessText,
    `${formatGrams(grams)} eaten`,
  ];
  return (
    <Row
      accessible
      role="group"
      aria-label={label.filter(Boolean).join(', ')}
      gap="xs"
      align="flex-start"
    >
      <Column fill>
        <Text preset="strong" color={macro}>
          {CATEGORY_LABELS[macro]}
        </Text>
        <Text preset="secondary" color="textSecondary">
          {formatGrams(grams)}
        </Text>
      </Column>
      <Column align="flex-end">
        <Text preset="secondary" color="textSecondary">
          <Text preset="strong" color={excessText ? 'danger' : 'text'}>
            {formatNumber(blocks)}
          </Text>
          {suffix}
        </Text>
        {excessText !== '' && (
          <Text preset="label" color="danger">
            {excessText}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function DayTotals({
  entries,
  allotmentBlocks,
}: {
  entries: LogEntry[];
  allotmentBlocks: number | null;
}) {
  const { fontScale } = useWindowDimensions();
  const blocks = sumBlocksByMacro(entries);
  const grams = sumMacroGrams(entries);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.gauge}>
        <Svg {...getGaugeFrame(GAUGE_SIZE)}>
          {MACROS.map((macro) => {
            const arc = { radius: RADII[macro], strokeWidth: STROKE_WIDTH };
            const end = allotmentBlocks === null ? 0 : Math.min(1, blocks[macro] / allotmentBlocks);
            return (
              <G key={macro}>
                <GaugeArc {...arc} color={`${macro}Tint`} />
                <GaugeArc {...arc} color={end > 0 ? `${macro}Fill` : `${macro}Tint`} end={end} />
              </G>
            );
          })}
        </Svg>
      </View>
      <Column gap="xs" style={[styles.totals, { flexBasis: MIN_TOTALS_WIDTH * fontScale }]}>
        {MACROS.map((macro) => (
          <MacroTotal
            key={macro}
            macro={macro}
            blocks={blocks[macro]}
            grams={grams[macro]}
            allotmentBlocks={allotmentBlocks}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.lg,
  },
  gauge: { width: '38%', aspectRatio: 1, marginBottom: -spacing.md },

  totals: { flexGrow: 1, flexShrink: 1 },
});
