import { runAction, useSubmit } from '../../../components/actions';
import { Button } from '../../../components/Button';
import { playSaveHaptic } from '../../../components/haptics';
import { useMenu, type MenuItem } from '../../../components/overlay/useMenu';
import { Row } from '../../../components/Stack';
import { showToast } from '../../../components/Toast';
import { formatBlocks } from '../../../domain/blocks';
import type { Food } from '../../../domain/food';
import type { MealSnapshot } from '../../../domain/meal';
import { useFormatTime } from '../../../hooks/useClock';
import { useAppNavigation } from '../../../navigation/routes';
import { useEntrySheet } from '../../log/useEntrySheet';
import { useAddPlannedFoodMutation, useListMealsQuery } from '../../plan/planApi';
import { useAddToShoppingList } from '../../shopping/useAddToShoppingList';
import type { PortionControl } from '../usePortion';

interface FoodFooterProps {
  food: Food;
  portion: PortionControl;
}

export function PickedFoodFooter({
  food,
  portion,
  meal,
}: FoodFooterProps & { meal: MealSnapshot }) {
  const navigation = useAppNavigation();
  const [addPlannedFood] = useAddPlannedFoodMutation();
  const addToMeal = useSubmit(async () => {
    await addPlannedFood({ mealId: meal.id, foodId: food.id, blocks: portion.blocks }).unwrap();
    navigation.popTo('Meal', { mealId: meal.id });
  });
  const hasBlocks = portion.blocks > 0;
  return (
    <Button
      label={hasBlocks ? `Add to ${meal.name}` : 'No blocks to plan'}
      icon={hasBlocks ? 'plus' : undefined}
      disabled={!hasBlocks || portion.error !== undefined}
      onPress={addToMeal}
    />
  );
}

export function FoodFooter({ food, portion }: FoodFooterProps) {
  const navigation = useAppNavigation();
  const openMenu = useMenu();
  const formatTime = useFormatTime();
  const addToShoppingList = useAddToShoppingList();
  const { logFood } = useEntrySheet();
  const { data: meals = [] } = useListMealsQuery();
  const [addPlannedFood] = useAddPlannedFoodMutation();
  const { quantity, blocks } = portion;
  const disabled = portion.error !== undefined;

  async function addToMeal({ id: mealId, name }: MealSnapshot) {
    await addPlannedFood({ mealId, foodId: food.id, blocks }).unwrap();
    showToast(`${food.title} added to ${name}`, {
      label: 'View',
      onPress: () => navigation.navigate('Meal', { mealId }),
    });
  }

  function chooseMeal() {
    const mealItems = meals.map((meal): MenuItem => ({
      label: meal.name,
      description: `${formatTime(meal.timeMinutes)} · ${formatBlocks(meal.blocks)}`,
      icon: 'silverware-fork-knife',
      onPress: () => runAction(() => addToMeal(meal)),
    }));
    const planItem: MenuItem = {
      label: 'Create your plan',
      description: 'You have no meals yet',
      icon: 'plus',
      onPress: () => navigation.popTo('Tabs', { screen: 'Plan' }),
    };
    void openMenu({
      title: `Add ${formatBlocks(blocks, food.category)} to…`,
      items: meals.length > 0 ? mealItems : [planItem],
    });
  }

  // Each tap adds the amount again, so this action is not guarded against double taps.
  function shopForFood() {
    playSaveHaptic();
    void runAction(() => addToShoppingList([{ food, quantity }]));
  }

  return (
    <>
      <Row gap="sm" align="stretch">
        <Button
          label="Add to shopping list"
          variant="secondary"
          grow={1}
          disabled={disabled}
          onPress={shopForFood}
        />
        {blocks > 0 && (
          <Button
            label="Add to meal"
            variant="secondary"
            grow={1}
            disabled={disabled}
            onPress={chooseMeal}
          />
        )}
      </Row>
      <Button
        label="Log it"
        icon="check"
        disabled={disabled}
        onPress={() => logFood({ food, quantity })}
      />
    </>
  );
}
