import { View } from 'react-native';

import { RowsCard } from '../../../components/Card';
import { SectionTitle } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatScore } from '../../../domain/score';
import { localizeLoads, splitMovement } from '../../../domain/workout';
import { createStyleHook, radii, spacing } from '../../../theme';
import { useProfile } from '../../profile/profileApi';
import { GROUP_LABELS, SCORE_TYPE_BADGES } from '../workoutLabels';
import type { WorkoutWithBest } from '../workoutRepository';

export function WorkoutOverview({ workout }: { workout: WorkoutWithBest }) {
  const styles = useStyles();
  const { unitSystem } = useProfile();
  const { label, icon } = SCORE_TYPE_BADGES[workout.scoreType];
  const hasPairedLoads = /\d\/\d/.test([workout.format, ...workout.movements].join());

  return (
    <>
      <SummaryCard style={styles.summary}>
        <Row wrap justify="space-between">
          <Row gap="xs" style={styles.typeBadge}>
            <Icon name={icon} size={15} color="onSummary" />
            <Text preset="label" color="onSummary">
              {label}
            </Text>
          </Row>
          <Text preset="secondary" color="onSummarySecondary">
            {GROUP_LABELS[workout.group]}
          </Text>
        </Row>
        <Text role="heading" preset="display" color="onSummary">
          {workout.name}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Text color="onSummary" style={styles.format}>
            {localizeLoads(workout.format, unitSystem)}
          </Text>
          {workout.bestResult && (
            <Row gap="xs">
              <Icon name="trophy" size={18} color="trophy" />
              <Text preset="strong" color="onSummary">
                Best {formatScore(workout.bestResult.score, unitSystem)}
              </Text>
            </Row>
          )}
        </Row>
        {workout.scoreType === 'amrap' && (
          <Text preset="secondary" color="onSummarySecondary">
            As many rounds and reps as possible.
          </Text>
        )}
      </SummaryCard>
      <SectionTitle>Movements</SectionTitle>
      <RowsCard>
        {workout.movements.map((movement, index) => {
          const { name, detail } = splitMovement(localizeLoads(movement, unitSystem));
          const position = (
            <View aria-hidden style={styles.position}>
              <Text preset="label" color="primary" maxFontSizeMultiplier={1}>
                {index + 1}
              </Text>
            </View>
          );
          return <ListRow key={index} title={name} leading={position} trailing={detail} />;
        })}
      </RowsCard>
      {hasPairedLoads && (
        <Text preset="secondary" color="textSecondary">
          Figures are men / women. Scale them to suit you.
        </Text>
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  summary: { gap: spacing.xs },
  typeBadge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.summaryInset,
  },
  format: { flexShrink: 1 },
  position: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
