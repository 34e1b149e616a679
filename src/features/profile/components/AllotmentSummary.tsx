import { Column, Row } from '../../../components/Stack';
import { SummaryCard, SummaryRow } from '../../../components/SummaryCard';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { ALLOTMENT_RULE, calculateAllotment, type Profile } from '../../../domain/allotment';
import { formatWeight } from '../../../domain/bodyWeight';
import { formatNumber } from '../../../domain/numbers';
import { spacing } from '../../../theme';

interface AllotmentSummaryProps {
  /** The profile changes that Apply would save; undefined while the form is incomplete. */
  changes: Partial<Profile> | undefined;
  /** Shown when there is no calculation to display. */
  hint: string;
}

export function AllotmentSummary({ changes = {}, hint }: AllotmentSummaryProps) {
  const { weightKg, bodyFatPct, activityFactor, allotmentBlocks } = changes;
  const result =
    weightKg && bodyFatPct && activityFactor
      ? calculateAllotment({ weightKg, bodyFatPct, activityFactor })
      : null;
  const blocksText = allotmentBlocks ? formatNumber(allotmentBlocks) : '–';

  return (
    <SummaryCard style={{ paddingVertical: spacing.lg, gap: spacing.sm }}>
      <Row gap="lg">
        <Column accessible role="group" aria-label={`${blocksText} blocks a day`} align="center">
          <Text preset="hero" color="onSummary">
            {blocksText}
          </Text>
          <Text preset="secondary" color="onSummary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            blocks a day
          </Text>
        </Column>
        {result ? (
          <Column fill>
            <SummaryRow
              label="Lean mass"
              value={`${formatWeight(result.leanMassKg, 'metric')} · ${formatWeight(result.leanMassKg, 'imperial')}`}
            />
            <SummaryRow
              label="Daily protein"
              value={`${formatNumber(result.proteinGrams)} g`}
              isLast
            />
          </Column>
        ) : (
          <Text fill preset="secondary" color="onSummary">
            {hint}
          </Text>
        )}
      </Row>
      {result?.isClamped && (
        <Text preset="secondary" color="onSummarySecondary">
          Allotments stay between {ALLOTMENT_RULE.min} and {ALLOTMENT_RULE.max} blocks.
        </Text>
      )}
    </SummaryCard>
  );
}
