import { useOpenOverlay } from '../../components/overlay/OverlayProvider';
import type { Food } from '../../domain/food';
import { getDefaultQuantity, type Quantity } from '../../domain/units';
import { useAppNavigation, type FoodTarget } from '../../navigation/routes';
import { useEntrySheet } from '../log/useEntrySheet';
import { FoodSheet } from './components/FoodSheet';
import type { FoodDraft } from './foodForm';

/** The actions of a food list. `target` is the purpose of pick mode, and undefined outside it. */
export function useFoodActions(target: FoodTarget | undefined) {
  const navigation = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const { logFood } = useEntrySheet();

  async function selectFood(food: Food, quantity: Quantity = getDefaultQuantity(food, 1)) {
    if (target?.type !== 'log') navigation.navigate('FoodDetail', { foodId: food.id, target });
    else if (await logFood({ food, quantity }, target)) navigation.popTo('Tabs');
  }

  async function createFood(draft: FoodDraft = {}) {
    const title = draft.source === 'online' ? 'Check and save' : 'New food';
    const food = await openOverlay<Food>((onClose) => (
      <FoodSheet title={title} draft={draft} onClose={onClose} />
    ));
    if (food) await selectFood(food);
  }

  return {
    selectFood,
    createFood,
    searchOnline: (query: string) => navigation.navigate('OnlineSearch', { query, target }),
  };
}
