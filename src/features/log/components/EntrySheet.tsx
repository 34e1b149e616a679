import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { EqualColumns } from '../../../components/EqualColumns';
import { DateField } from '../../../components/form/PickerFields';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import type { OverlayProps } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { UnitSelector } from '../../../components/UnitSelector';
import { formatBlocks, hasBlocks } from '../../../domain/blocks';
import { createFormSchema } from '../../../domain/fieldSchemas';
import { formatQualifier, type FoodSnapshot, type FoodUnit } from '../../../domain/food';
import { measurePortion, type EntryFields } from '../../../domain/foodLog';
import type { MealSnapshot } from '../../../domain/meal';
import {
  convertQuantity,
  formatAmountInput,
  formatPortion,
  getMaxAmount,
  parseAmountField,
  type Quantity,
} from '../../../domain/units';

interface EntryValues extends Omit<EntryFields, 'quantity'> {
  amount: string;
  unit: FoodUnit;
}

function createEntrySchema(food: FoodSnapshot, initialQuantity: Quantity) {
  return createFormSchema<EntryValues, EntryFields>(({ amount, unit, date, meal }, readField) => {
    const field = {
      unit,
      max: getMaxAmount(food, unit),
      exact: convertQuantity(food, initialQuantity, unit),
    };
    return {
      date,
      meal,
      quantity: { unit, amount: readField('amount', parseAmountField(amount, field)) },
    };
  });
}

function describeQuantity(food: FoodSnapshot, quantity: Quantity | undefined): string {
  if (!quantity) return 'Enter an amount to see its blocks.';
  const blocks = hasBlocks(food)
    ? formatBlocks(measurePortion(food, quantity).blocks, food.category)
    : 'No blocks';
  return `${blocks} in ${formatPortion(food, quantity)}`;
}

interface EntrySheetProps extends OverlayProps<true> {
  food: FoodSnapshot;
  planMeals: MealSnapshot[];
  initialFields: EntryFields;
  submitLabel: string;
  onSave: (fields: EntryFields) => Promise<unknown>;
  onDelete?: () => void;
}

export function EntrySheet(props: EntrySheetProps) {
  const { food, planMeals, initialFields, submitLabel, onSave, onDelete, onClose } = props;
  const { quantity, date, meal: initialMeal } = initialFields;
  const schema = createEntrySchema(food, quantity);
  const { control, values, isDirty, setField, submitForm } = useSchemaForm({
    schema,
    defaultValues: {
      amount: formatAmountInput(quantity),
      unit: quantity.unit,
      date,
      meal: initialMeal,
    },
    async onSubmit(fields) {
      await onSave(fields);
      onClose(true);
    },
  });

  // The entry's own snapshot replaces the current version of its meal, which may have changed.
  const mealOptions = [
    ...planMeals.filter(({ id }) => id !== initialMeal?.id),
    ...(initialMeal ? [initialMeal] : []),
  ].sort((first, second) => first.timeMinutes - second.timeMinutes);

  /** Converts an amount that the user has not edited, and keeps a typed number as it is. */
  function changeUnit(unit: FoodUnit) {
    const formatInitial = (inUnit: FoodUnit) =>
      formatAmountInput(convertQuantity(food, quantity, inUnit));
    setField('unit', unit);
    setField(
      'amount',
      values.amount === formatInitial(values.unit) ? formatInitial(unit) : values.amount,
    );
  }

  return (
    <Sheet
      title={food.title}
      isDirty={isDirty}
      submitAction={{ label: submitLabel, onPress: submitForm }}
      deleteAction={onDelete && { label: 'Delete entry', onPress: onDelete }}
      onClose={() => onClose()}
    >
      {food.qualifier !== '' && <Text color="textSecondary">{formatQualifier(food)}</Text>}
      <EqualColumns>
        <TextField
          control={control}
          name="amount"
          label="Amount"
          kind="decimal"
          suffix={values.unit}
        />
        <DateField
          label="Date"
          allowsFuture
          value={values.date}
          onChange={(value) => setField('date', value)}
        />
      </EqualColumns>
      <UnitSelector food={food} unit={values.unit} onChange={changeUnit} />
      <Banner
        tone={food.category}
        icon="cube-outline"
        message={describeQuantity(food, schema.safeParse(values).data?.quantity)}
      />
      {mealOptions.length > 0 && (
        <Field label="Meal">
          <Row role="radiogroup" aria-label="Meal" wrap gap="sm">
            {[...mealOptions, null].map((meal) => (
              <Chip
                key={meal?.id ?? 'none'}
                label={meal?.name ?? 'No meal'}
                isSelected={meal?.id === values.meal?.id}
                onPress={() => setField('meal', meal)}
              />
            ))}
          </Row>
        </Field>
      )}
    </Sheet>
  );
}
