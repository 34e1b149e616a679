import { StyleSheet } from 'react-native';

import { runAction, showUndoToast } from '../../../components/actions';
import { useMenu } from '../../../components/overlay/useMenu';
import { Row } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatQualifier } from '../../../domain/food';
import type { PlannedFood } from '../../../domain/meal';
import { formatNumber } from '../../../domain/numbers';
import { listPlannedPortions } from '../../../domain/plannedFoods';
import { formatPortion } from '../../../domain/units';
import { useAppNavigation } from '../../../navigation/routes';
import { sizes, spacing } from '../../../theme';
import {
  useAddPlannedFoodMutation,
  useRemovePlannedFoodMutation,
  useStepPlannedFoodMutation,
} from '../../plan/planApi';

export function PlannedFoodRow({
  mealId,
  plannedFood,
}: {
  mealId: string;
  plannedFood: PlannedFood;
}) {
  const { food, blocks } = plannedFood;
  const navigation = useAppNavigation();
  const openMenu = useMenu();
  const [addPlannedFood] = useAddPlannedFoodMutation();
  const [stepPlannedFood] = useStepPlannedFoodMutation();
  const [removePlannedFood] = useRemovePlannedFoodMutation();
  const key = { mealId, foodId: food.id };
  const [portion] = listPlannedPortions([plannedFood]);

  function removeFood() {
    void runAction(async () => {
      await removePlannedFood(key).unwrap();
      showUndoToast(`${food.title} removed`, () => addPlannedFood({ ...key, blocks }).unwrap());
    });
  }

  function openFoodMenu() {
    void openMenu({
      title: food.title,
      message: formatQualifier(food),
      items: [
        {
          label: 'See this food',
          icon: 'information-outline',
          onPress: () => navigation.navigate('FoodDetail', { foodId: food.id }),
        },
        {
          label: 'Remove from meal',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: removeFood,
        },
      ],
    });
  }

  return (
    <Row gap="sm" style={styles.row}>
      <Touchable style={styles.summary} onPress={openFoodMenu}>
        <Text preset="row">{food.title}</Text>
        <Text preset="secondary" color="textSecondary">
          {portion ? formatPortion(food, portion.quantity) : 'No blocks'}
        </Text>
      </Touchable>
      <Stepper
        label={`${food.title} blocks`}
        value={blocks}
        onStep={(direction) => runAction(() => stepPlannedFood({ ...key, direction }).unwrap())}
      >
        <Text preset="strong" align="center" style={styles.blockCount}>
          {formatNumber(blocks)}
        </Text>
      </Stepper>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  summary: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  blockCount: { minWidth: 30 },
});
