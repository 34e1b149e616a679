import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LargeHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useProfile } from '../../profile/profileApi';
import { MealList } from '../components/MealList';
import { PlanSummary } from '../components/PlanSummary';
import { useListMealsQuery } from '../planApi';
import { useMealActions } from '../useMealActions';
import { usePlanActions } from '../usePlanActions';

export function PlanScreen() {
  const query = useListMealsQuery();
  const meals = query.data ?? [];
  const { allotmentBlocks } = useProfile();
  const mealActions = useMealActions(meals);
  const { createDefaultPlan, rebalancePlan, openPlanMenu } = usePlanActions(meals);
  const blocksPhrase = allotmentBlocks === null ? 'blocks' : `${allotmentBlocks} blocks`;

  return (
    <Screen>
      <LargeHeader overline="Your day in blocks" title="Plan">
        {meals.length > 0 && (
          <IconButton icon="dots-horizontal" label="Plan options" onPress={openPlanMenu} />
        )}
        <IconButton icon="plus" label="New meal" variant="primary" onPress={mealActions.addMeal} />
      </LargeHeader>
      <QueryView query={query}>
        {() => (
          <ScrollContent>
            <PlanSummary meals={meals} onRebalance={rebalancePlan} />
            {meals.length > 0 ? (
              <MealList meals={meals} actions={mealActions} />
            ) : (
              <EmptyState
                title="No meals yet"
                hint={`Split your ${blocksPhrase} across the day.\nYou can change every time and amount.`}
              >
                <Button label="Create 5-meal default" onPress={createDefaultPlan} />
                <Button
                  label="Add a meal"
                  icon="plus"
                  variant="secondary"
                  onPress={mealActions.addMeal}
                />
              </EmptyState>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
