import { useSubmit } from '../../../components/actions';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { isMealLogged } from '../../../domain/foodLog';
import type { PlannedMeal } from '../../../domain/meal';
import { listShoppingPortions } from '../../../domain/shopping';
import { useToday } from '../../../hooks/useClock';
import { useGetDayQuery } from '../../log/logApi';
import { useLogPlannedMeal } from '../../log/useLogPlannedMeal';
import { useAddToShoppingList } from '../../shopping/useAddToShoppingList';

export function MealFooter({ meal }: { meal: PlannedMeal }) {
  const today = useToday();
  const { data: day } = useGetDayQuery(today);
  const isLogged = isMealLogged(day?.entries ?? [], meal.id);
  const logPlannedMeal = useLogPlannedMeal(meal, today);
  const addToShoppingList = useAddToShoppingList();
  const shopForMeal = useSubmit(() => addToShoppingList(listShoppingPortions(meal.foods, 1)));

  return (
    <Row gap="sm">
      <Button label="Shop" icon="cart-outline" variant="secondary" grow={1} onPress={shopForMeal} />
      <Button
        label={isLogged ? 'Logged today' : 'Log this meal'}
        icon={isLogged ? 'check-all' : 'check'}
        disabled={isLogged}
        grow={2}
        onPress={logPlannedMeal}
      />
    </Row>
  );
}
