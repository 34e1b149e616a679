import { useState } from 'react';

import { useSubmit } from '../../../components/actions';
import { RowsCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FoodIcon } from '../../../components/FoodIcon';
import { ListRow } from '../../../components/ListRow';
import type { OverlayProps } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import type { PlannedMeal } from '../../../domain/meal';
import { clampNumber, formatCount } from '../../../domain/numbers';
import { listShoppingPortions } from '../../../domain/shopping';
import { formatQuantity } from '../../../domain/units';
import { useAddToShoppingList } from '../../shopping/useAddToShoppingList';

const TITLE = 'Shop for this plan';
const DAY_RANGE = { min: 1, max: 7 };

export function ShopForPlanSheet({ meals, onClose }: { meals: PlannedMeal[] } & OverlayProps) {
  const addToShoppingList = useAddToShoppingList();
  const [dayCount, setDayCount] = useState(DAY_RANGE.min);
  const portions = listShoppingPortions(
    meals.flatMap((meal) => meal.foods),
    dayCount,
  );

  const addPortions = useSubmit(async () => {
    await addToShoppingList(portions);
    onClose();
  });

  if (portions.length === 0) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <EmptyState
          icon="cart-outline"
          title="No foods planned yet"
          hint="Open a meal and add its foods. Cairn then works out what to buy."
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={TITLE}
      submitAction={{ label: 'Add to list', onPress: addPortions }}
      onClose={onClose}
    >
      <Stepper
        label="days"
        variant="field"
        value={dayCount}
        range={DAY_RANGE}
        onStep={(direction) => setDayCount((count) => clampNumber(count + direction, DAY_RANGE))}
      >
        <Text preset="section">{formatCount(dayCount, 'day')}</Text>
      </Stepper>
      <RowsCard>
        {portions.map(({ food, quantity }) => (
          <ListRow
            key={food.id}
            title={food.title}
            subtitle={food.isCooked ? 'Cooked weight' : undefined}
            leading={<FoodIcon food={food} size={36} />}
            trailing={formatQuantity(quantity, food.pieceLabel)}
          />
        ))}
      </RowsCard>
    </Sheet>
  );
}
