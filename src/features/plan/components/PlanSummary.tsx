import { useWindowDimensions } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Column, Row } from '../../../components/Stack';
import { SummaryCard, SummaryRow } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatBlocks } from '../../../domain/blocks';
import type { Meal } from '../../../domain/meal';
import { formatNumber } from '../../../domain/numbers';
import { sumBlocks } from '../../../domain/planBlocks';
import { createStyleHook, radii, spacing } from '../../../theme';
import { AllotmentInvitation } from '../../profile/components/AllotmentInvitation';
import { useProfile } from '../../profile/profileApi';
import { PlanGauge } from './PlanGauge';

const MIN_ROWS_WIDTH = 130;

interface StatusRowProps {
  remainingBlocks: number;
  onRebalance: () => void;
}

/** Has the same height in every state, so that the cards below do not move during a tap. */
function StatusRow({ remainingBlocks, onRebalance }: StatusRowProps) {
  if (remainingBlocks === 0) return <Banner icon="check-circle" message="Fully planned" />;
  const action = { label: 'Rebalance', onPress: onRebalance };
  const difference = formatBlocks(Math.abs(remainingBlocks));
  return remainingBlocks > 0 ? (
    <Banner message={`${difference} still to place`} action={action} />
  ) : (
    <Banner tone="danger" message={`${difference} over your allotment`} action={action} />
  );
}

export function PlanSummary({ meals, onRebalance }: { meals: Meal[]; onRebalance: () => void }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { allotmentBlocks } = useProfile();
  const plannedBlocks = sumBlocks(meals);
  const remainingBlocks = allotmentBlocks === null ? null : allotmentBlocks - plannedBlocks;
  const remainingText = remainingBlocks === null ? '–' : formatNumber(remainingBlocks);

  return (
    <>
      <SummaryCard style={styles.card}>
        <Row wrap justify="center">
          <PlanGauge meals={meals} allotmentBlocks={allotmentBlocks} />
          <Column style={[styles.rows, { flexBasis: MIN_ROWS_WIDTH * fontScale }]}>
            <SummaryRow label="Daily allotment" value={String(allotmentBlocks ?? '–')} />
            <SummaryRow label="Planned" value={String(plannedBlocks)} />
            <SummaryRow label="Remaining" value={remainingText} isLast>
              {remainingBlocks !== null && remainingBlocks < 0 ? (
                <Text preset="strong" color="onSummaryDangerTint" style={styles.overValue}>
                  {remainingText}
                </Text>
              ) : null}
            </SummaryRow>
          </Column>
        </Row>
      </SummaryCard>
      {remainingBlocks === null ? (
        <AllotmentInvitation />
      ) : (
        meals.length > 0 && (
          <StatusRow remainingBlocks={remainingBlocks} onRebalance={onRebalance} />
        )
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: spacing.lg },
  rows: { flexGrow: 1, flexShrink: 1 },
  overValue: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: radii.small,
    backgroundColor: colors.summaryDangerTint,
  },
}));
