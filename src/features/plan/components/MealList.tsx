import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { TextButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { PlannedMeal } from '../../../domain/meal';
import { findLongGap, findNextMeal, type MealGap } from '../../../domain/planTimes';
import { formatDuration } from '../../../domain/timeOfDay';
import { useNowMinutes } from '../../../hooks/useClock';
import { createStyleHook, durations, radii, sizes, spacing } from '../../../theme';
import type { MealActions } from '../useMealActions';
import { MealCard } from './MealCard';

const SNACK_BLOCKS = 1;
const cardTransition = LinearTransition.duration(durations.change);

function GapHint({ gap, actions }: { gap: MealGap; actions: MealActions }) {
  const styles = useStyles();
  return (
    <Row wrap justify="center" style={styles.gapHint}>
      <Icon name="timer-sand" size={15} />
      <Text preset="secondary" color="textSecondary">
        {formatDuration(gap.minuteCount)} between meals ·
      </Text>
      <TextButton
        label="Add a snack"
        onPress={() =>
          actions.addMeal({ name: 'Snack', timeMinutes: gap.midpointMinutes, blocks: SNACK_BLOCKS })
        }
      />
    </Row>
  );
}

export function MealList({ meals, actions }: { meals: PlannedMeal[]; actions: MealActions }) {
  const styles = useStyles();
  const next = findNextMeal(meals, useNowMinutes());
  return (
    <>
      {meals.map((meal, index) => {
        const gap = findLongGap(meal, meals[index + 1]);
        return (
          <Animated.View key={meal.id} entering={FadeIn} layout={cardTransition}>
            <MealCard
              meal={meal}
              minutesUntil={next?.meal === meal ? next.minutesUntil : null}
              actions={actions}
            />
            {gap && <GapHint gap={gap} actions={actions} />}
          </Animated.View>
        );
      })}
      <Touchable style={styles.addRow} onPress={actions.addMeal}>
        <Icon name="plus" color="primary" size={20} />
        <Text preset="strong" color="primary">
          Add a meal
        </Text>
      </Touchable>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  gapHint: { gap: 0, columnGap: 6, marginBottom: -spacing.md },
  addRow: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
