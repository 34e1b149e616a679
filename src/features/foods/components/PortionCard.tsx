import { TextInput } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { SummaryCard } from '../../../components/SummaryCard';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatBlocks, getBlockNoun, hasBlocks } from '../../../domain/blocks';
import type { Food } from '../../../domain/food';
import { getQuantityParts } from '../../../domain/units';
import { createStyleHook, radii, spacing, textPresets, useColors } from '../../../theme';
import type { PortionControl } from '../usePortion';

export function PortionCard({ food, portion }: { food: Food; portion: PortionControl }) {
  const styles = useStyles();
  const colors = useColors();
  const { blocks, draft, error } = portion;
  const { number, unitName } = getQuantityParts(portion.quantity, food.pieceLabel);
  const verb = getBlockNoun(blocks) === 'block' ? 'is' : 'are';
  const unitText = (
    <Text
      preset="heading"
      color="onSummary"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.unit}
    >
      {unitName}
    </Text>
  );

  return (
    <SummaryCard style={styles.card}>
      <Text preset="secondary" color="onSummarySecondary" align="center">
        {hasBlocks(food) ? `${formatBlocks(blocks, food.category)} ${verb}` : 'No blocks'}
      </Text>
      {draft === null ? (
        <Touchable
          aria-label={`Amount: ${number} ${unitName}`}
          style={styles.amount}
          onPress={portion.startTyping}
        >
          <Text preset="hero" color="onSummary">
            {number}
          </Text>
          {unitText}
          <Icon name="pencil-outline" size={18} color="summaryAccent" />
        </Touchable>
      ) : (
        <Row style={styles.amount}>
          <TextInput
            aria-label="Amount"
            autoFocus
            selectTextOnFocus
            inputMode="decimal"
            returnKeyType="done"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            selectionColor={colors.summaryAccent}
            value={draft}
            style={styles.input}
            onChangeText={portion.setDraft}
            onBlur={portion.finishTyping}
          />
          {unitText}
        </Row>
      )}
      {error && <Banner tone="danger" icon="alert-circle" message={error} />}
      {hasBlocks(food) && (
        <Row justify="center">
          <Stepper label="blocks" variant="summary" value={blocks} onStep={portion.stepBlocks}>
            <Text
              preset="section"
              color="onSummary"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.blocks}
            >
              {formatBlocks(blocks)}
            </Text>
          </Stepper>
        </Row>
      )}
    </SummaryCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: spacing.xs, paddingVertical: spacing.lg },
  amount: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  unit: { flexShrink: 1, marginTop: spacing.md },
  input: {
    width: 150,
    height: 56,
    padding: 0,
    borderRadius: radii.field,
    backgroundColor: colors.summaryInset,
    color: colors.onSummary,
    fontFamily: textPresets.display.fontFamily,
    fontSize: textPresets.display.fontSize,
    textAlign: 'center',
  },
  blocks: { minWidth: 108 },
}));
