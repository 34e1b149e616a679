import { TextButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Row } from '../../../components/Stack';
import { MACROS } from '../../../domain/food';
import type { PlannedMeal } from '../../../domain/meal';
import type { ScreenProps } from '../../../navigation/routes';
import { useListMealsQuery } from '../../plan/planApi';
import { useMealActions, type MealActions } from '../../plan/useMealActions';
import { MacroSection, MixedSection } from '../components/FoodSection';
import { MealFooter } from '../components/MealFooter';
import { MealNotes } from '../components/MealNotes';
import { MealStatusRow } from '../components/MealStatusRow';
import { MealSummary } from '../components/MealSummary';

function MealContent({ meal, actions }: { meal: PlannedMeal; actions: MealActions }) {
  return (
    <ScrollContent footer={meal.foods.length > 0 && <MealFooter meal={meal} />}>
      <MealSummary meal={meal} onStep={(direction) => actions.stepBlocks(meal, direction)} />
      <MealStatusRow meal={meal} />
      {MACROS.map((macro) => (
        <MacroSection key={macro} meal={meal} macro={macro} />
      ))}
      <MixedSection meal={meal} />
      <MealNotes meal={meal} onEditMeal={() => actions.editMeal(meal)} />
      <Row wrap justify="space-evenly">
        <TextButton
          label="Duplicate"
          icon="content-copy"
          onPress={() => actions.duplicateMeal(meal)}
        />
        <TextButton
          label="Delete"
          icon="trash-can-outline"
          color="danger"
          onPress={() => actions.deleteMeal(meal)}
        />
      </Row>
    </ScrollContent>
  );
}

export function MealScreen({ navigation, route }: ScreenProps<'Meal'>) {
  const query = useListMealsQuery();
  const actions = useMealActions(query.data ?? [], navigation.goBack);
  const meal = query.data?.find(({ id }) => id === route.params.mealId);

  return (
    <Screen>
      <BackHeader title={meal?.name}>
        {meal && (
          <IconButton
            icon="pencil-outline"
            label="Edit meal"
            onPress={() => actions.editMeal(meal)}
          />
        )}
      </BackHeader>
      <QueryView query={query}>
        {() =>
          meal ? (
            <MealContent meal={meal} actions={actions} />
          ) : (
            <EmptyState
              icon="silverware-fork-knife"
              title="This meal is no longer in your plan"
              hint="Go back to see the meals you have now."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
