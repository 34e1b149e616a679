import { StyleSheet } from 'react-native';

import { TextButton } from '../../../components/Button';
import { RowsCard } from '../../../components/Card';
import { CATEGORY_LABELS } from '../../../components/labels';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import {
  BLOCK_STEP,
  formatBlocks,
  floorToHalfBlock,
  sumBlocksByMacro,
} from '../../../domain/blocks';
import type { Category, Macro } from '../../../domain/food';
import { getMealSnapshot, type PlannedMeal } from '../../../domain/meal';
import { formatNumber } from '../../../domain/numbers';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { BlockPips } from './BlockPips';
import { PlannedFoodRow } from './PlannedFoodRow';

function renderFoodRows(meal: PlannedMeal, category: Category) {
  return meal.foods
    .filter(({ food }) => food.category === category)
    .map((plannedFood) => (
      <PlannedFoodRow key={plannedFood.food.id} mealId={meal.id} plannedFood={plannedFood} />
    ));
}

export function MacroSection({ meal, macro }: { meal: PlannedMeal; macro: Macro }) {
  const navigation = useAppNavigation();
  const filledBlocks = sumBlocksByMacro(meal.foods)[macro];
  const missingBlocks = floorToHalfBlock(meal.blocks - filledBlocks);
  const isMissing = missingBlocks >= BLOCK_STEP;
  const excessText =
    filledBlocks > meal.blocks ? ` · ${formatNumber(filledBlocks - meal.blocks)} over` : '';
  const progressText = `${formatNumber(filledBlocks)} of ${meal.blocks}${excessText}`;

  function openFoodPicker() {
    const blocks = isMissing ? missingBlocks : 1;
    navigation.navigate('FoodPicker', {
      target: { type: 'meal', meal: getMealSnapshot(meal), macro, blocks },
    });
  }

  const header = (
    <Row
      accessible
      role="heading"
      aria-label={`${CATEGORY_LABELS[macro]}: ${progressText}`}
      wrap
      gap="sm"
      style={styles.header}
    >
      <Text preset="strong" color={macro} style={styles.title}>
        {CATEGORY_LABELS[macro]}
      </Text>
      <BlockPips macro={macro} filledBlocks={filledBlocks} targetBlocks={meal.blocks} />
      <Text preset="secondary" color={excessText ? 'danger' : 'textSecondary'}>
        {progressText}
      </Text>
    </Row>
  );

  // The add button is present in every state, so that the steppers below it never move.
  return (
    <RowsCard header={header}>
      {renderFoodRows(meal, macro)}
      <TextButton
        label={isMissing ? `Add ${formatBlocks(missingBlocks, macro)}` : `Add another ${macro}`}
        icon={isMissing ? 'plus-circle-outline' : 'plus'}
        color={isMissing ? 'primary' : 'textSecondary'}
        onPress={openFoodPicker}
      />
    </RowsCard>
  );
}

/** Renders nothing for a meal without mixed foods. */
export function MixedSection({ meal }: { meal: PlannedMeal }) {
  const rows = renderFoodRows(meal, 'mixed');
  const header = (
    <Row wrap gap="sm" style={styles.header}>
      <Text role="heading" preset="strong" color="mixed" style={styles.title}>
        {CATEGORY_LABELS.mixed}
      </Text>
      <Text preset="secondary" color="textSecondary">
        Counted in the sections above
      </Text>
    </Row>
  );
  return rows.length > 0 && <RowsCard header={header}>{rows}</RowsCard>;
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, rowGap: 0 },
  title: { flexGrow: 1 },
});
