import { showToast } from '../../components/Toast';
import { formatCount } from '../../domain/numbers';
import type { FoodPortion } from '../../domain/plannedFoods';
import { formatQuantity } from '../../domain/units';
import { useAppNavigation } from '../../navigation/routes';
import { useAddPortionsMutation } from './shoppingApi';

function describePortions(portions: FoodPortion[]): string {
  const [portion] = portions;
  if (!portion || portions.length > 1) return formatCount(portions.length, 'food');
  return `${portion.food.title} (${formatQuantity(portion.quantity, portion.food.pieceLabel)})`;
}

/** Returns a function that adds portions and confirms it in a toast that links to the list. */
export function useAddToShoppingList() {
  const navigation = useAppNavigation();
  const [addPortions] = useAddPortionsMutation();
  return async (portions: FoodPortion[]): Promise<void> => {
    await addPortions(portions).unwrap();
    showToast(`${describePortions(portions)} added to your shopping list`, {
      label: 'View',
      onPress: () => navigation.navigate('Shopping'),
    });
  };
}
