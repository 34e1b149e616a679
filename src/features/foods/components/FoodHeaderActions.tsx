import { runAction } from '../../../components/actions';
import { playSelectionHaptic } from '../../../components/haptics';
import { IconButton } from '../../../components/IconButton';
import { useConfirm } from '../../../components/overlay/Dialog';
import { useOpenOverlay } from '../../../components/overlay/OverlayProvider';
import { showToast } from '../../../components/Toast';
import type { Food } from '../../../domain/food';
import { useAppNavigation } from '../../../navigation/routes';
import { useListMealsQuery } from '../../plan/planApi';
import { useDeleteFoodMutation, useSetFavoriteMutation } from '../foodsApi';
import { FoodSheet } from './FoodSheet';

export function FoodHeaderActions({ food }: { food: Food }) {
  const navigation = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const confirmAction = useConfirm();
  const { data: meals = [] } = useListMealsQuery();
  const [setFavorite] = useSetFavoriteMutation();
  const [deleteFood] = useDeleteFoodMutation();

  async function confirmAndDelete() {
    const mealNames = meals
      .filter((meal) => meal.foods.some((planned) => planned.food.id === food.id))
      .map((meal) => meal.name);
    const planWarning =
      mealNames.length > 0 ? `It will be removed from ${mealNames.join(', ')}. ` : '';
    const isConfirmed = await confirmAction({
      title: `Delete ${food.title}?`,
      message: `${planWarning}What you have already logged stays in your log.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await deleteFood(food.id).unwrap();
      navigation.goBack();
      showToast(`${food.title} deleted`);
    });
  }

  function editFood() {
    void openOverlay<Food>((onClose) => (
      <FoodSheet title="Edit food" draft={food} onDelete={confirmAndDelete} onClose={onClose} />
    ));
  }

  function toggleFavorite() {
    playSelectionHaptic();
    void runAction(() => setFavorite({ id: food.id, favorite: !food.favorite }).unwrap());
  }

  return (
    <>
      {food.source !== 'bundled' && (
        <IconButton icon="pencil-outline" label="Edit food" onPress={editFood} />
      )}
      <IconButton
        icon={food.favorite ? 'star' : 'star-outline'}
        color={food.favorite ? 'carbFill' : undefined}
        label={food.favorite ? 'Remove from favorites' : 'Add to favorites'}
        onPress={toggleFavorite}
      />
    </>
  );
}
