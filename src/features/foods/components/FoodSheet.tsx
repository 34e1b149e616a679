import { RowsCard } from '../../../components/Card';
import { EqualColumns } from '../../../components/EqualColumns';
import { Field, FieldError } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { IconTile } from '../../../components/Icon';
import { CATEGORY_LABELS, ZONE_CLASS_BADGES } from '../../../components/labels';
import { ListRow } from '../../../components/ListRow';
import type { OverlayProps } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { CARB_ZONE_CLASSES, CATEGORIES, MACROS, type Food } from '../../../domain/food';
import { createFoodSchema, getCategory, getFoodValues, type FoodDraft } from '../foodForm';
import { useSaveFoodMutation } from '../foodsApi';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));
const ZONE_CLASS_OPTIONS = CARB_ZONE_CLASSES.map((value) => ({
  value,
  label: ZONE_CLASS_BADGES[value].label,
}));

interface FoodSheetProps extends OverlayProps<Food> {
  title: string;
  draft: FoodDraft;
  onDelete?: () => void;
}

/** Creates or edits a custom or online food, and closes with the saved food. */
export function FoodSheet({ title, draft, onDelete, onClose }: FoodSheetProps) {
  const [saveFood] = useSaveFoodMutation();
  const { control, values, errors, isDirty, setField, submitForm } = useSchemaForm({
    schema: createFoodSchema(draft),
    defaultValues: getFoodValues(draft),
    async onSubmit(food) {
      await saveFood(food).unwrap();
      onClose(food);
    },
  });
  const category = getCategory(values);

  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      submitAction={{ label: 'Save food', onPress: submitForm }}
      deleteAction={onDelete && { label: 'Delete food', onPress: onDelete }}
      onClose={() => onClose()}
    >
      <TextField control={control} name="name" label="Name" />
      <Text role="heading" preset="strong">
        Per 100 g
      </Text>
      <EqualColumns gap="sm">
        {MACROS.map((macro) => (
          <TextField
            key={macro}
            control={control}
            name={macro}
            label={CATEGORY_LABELS[macro]}
            kind="decimal"
            placeholder="0"
            suffix="g"
          />
        ))}
      </EqualColumns>
      <FieldError message={errors.macroTotal?.message} />
      <Field
        label="Category"
        error={errors.category?.message}
        hint={values.category === null ? 'Suggested from the macros' : undefined}
      >
        <SegmentedControl
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(value) => setField('category', value)}
        />
      </Field>
      {category === 'carb' && (
        <Field label="Zone class" error={errors.zoneClass?.message}>
          <SegmentedControl
            label="Zone class"
            options={ZONE_CLASS_OPTIONS}
            value={values.zoneClass}
            onChange={(value) => setField('zoneClass', value)}
          />
        </Field>
      )}
      <RowsCard>
        <ListRow
          title="Paleo"
          subtitle="No grains, beans, dairy or added sugar"
          leading={<IconTile name="leaf" />}
          trailing={
            <Toggle
              label="Paleo"
              value={values.isPaleo}
              onChange={(value) => setField('isPaleo', value)}
            />
          }
        />
      </RowsCard>
      <EqualColumns>
        <TextField
          control={control}
          name="cupGrams"
          label="One cup weighs"
          kind="decimal"
          placeholder="Optional"
          suffix="g"
        />
        <TextField
          control={control}
          name="pieceGrams"
          label="One piece weighs"
          kind="decimal"
          placeholder="Optional"
          suffix="g"
        />
      </EqualColumns>
    </Sheet>
  );
}
