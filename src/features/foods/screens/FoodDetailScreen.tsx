import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { FoodIcon } from '../../../components/FoodIcon';
import { BackHeader } from '../../../components/Header';
import { CATEGORY_LABELS } from '../../../components/labels';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { UnitSelector } from '../../../components/UnitSelector';
import { hasBlocks, getGramsPerBlock } from '../../../domain/blocks';
import { formatQualifier, type Food } from '../../../domain/food';
import type { MealTarget, ScreenProps } from '../../../navigation/routes';
import { FoodBadges } from '../components/FoodBadges';
import { FoodFacts } from '../components/FoodFacts';
import { FoodFooter, PickedFoodFooter } from '../components/FoodFooter';
import { FoodHeaderActions } from '../components/FoodHeaderActions';
import { PortionCard } from '../components/PortionCard';
import { useGetFoodQuery } from '../foodsApi';
import { usePortion } from '../usePortion';

const MAX_LARGE_TITLE_LENGTH = 24;

function FoodContent({ food, target }: { food: Food; target: MealTarget | undefined }) {
  const portion = usePortion(food, target?.blocks ?? 1);
  const footer = target ? (
    <PickedFoodFooter food={food} portion={portion} meal={target.meal} />
  ) : (
    <FoodFooter food={food} portion={portion} />
  );

  return (
    <ScrollContent footer={footer}>
      <Row>
        <FoodIcon food={food} size={60} />
        <Column fill>
          <Text
            role="heading"
            preset={food.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {food.title}
          </Text>
          {food.qualifier !== '' && <Text color="textSecondary">{formatQualifier(food)}</Text>}
        </Column>
      </Row>
      <Row wrap gap="sm">
        {!food.isPaleo && <Badge label="Not Paleo" isLarge />}
        <FoodBadges food={food} isLarge />
        {hasBlocks(food) && (
          <Badge label={CATEGORY_LABELS[food.category]} tone={food.category} isLarge />
        )}
      </Row>
      <PortionCard food={food} portion={portion} />
      <UnitSelector food={food} unit={portion.quantity.unit} onChange={portion.setUnit} />
      <FoodFacts food={food} />
    </ScrollContent>
  );
}

export function FoodDetailScreen({ route }: ScreenProps<'FoodDetail'>) {
  const query = useGetFoodQuery(route.params.foodId);
  return (
    <Screen>
      <BackHeader>{query.data && <FoodHeaderActions food={query.data} />}</BackHeader>
      <QueryView query={query}>
        {(food) =>
          food ? (
            // An edit of the macros or units invalidates the portion, so the key resets it.
            <FoodContent
              key={JSON.stringify([getGramsPerBlock(food), food.unitGrams])}
              food={food}
              target={route.params.target}
            />
          ) : (
            <EmptyState
              icon="food-off-outline"
              title="This food has been deleted"
              hint="Go back to find another."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
