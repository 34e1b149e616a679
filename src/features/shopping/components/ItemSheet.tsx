import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import type { OverlayProps } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Stack';
import { createFormSchema, parseNameField } from '../../../domain/fieldSchemas';
import {
  MAX_ITEM_NAME_LENGTH,
  MAX_SHOPPING_AMOUNT,
  SHOPPING_UNITS,
  type ShoppingItem,
} from '../../../domain/shopping';
import { formatAmountInput, parseAmountField, type Unit } from '../../../domain/units';
import { useAddTypedItemMutation, useUpdateItemMutation } from '../shoppingApi';
import type { ItemFields } from '../shoppingRepository';

interface ItemValues {
  name: string;
  amount: string;
  unit: Unit;
}

function createItemSchema(item: ShoppingItem | null) {
  return createFormSchema<ItemValues, ItemFields>(({ name, amount, unit }, readField) => ({
    name: readField('name', parseNameField(name, MAX_ITEM_NAME_LENGTH)),
    amount: readField(
      'amount',
      parseAmountField(amount, { unit, max: MAX_SHOPPING_AMOUNT, exact: item }),
    ),
    unit,
  }));
}

interface ItemSheetProps extends OverlayProps {
  /** Null to add an item. */
  item: ShoppingItem | null;
  onDelete: (item: ShoppingItem) => void;
}

export function ItemSheet({ item, onDelete, onClose }: ItemSheetProps) {
  const [addTypedItem] = useAddTypedItemMutation();
  const [updateItem] = useUpdateItemMutation();
  const { control, values, isDirty, setField, submitForm } = useSchemaForm({
    schema: createItemSchema(item),
    defaultValues: item
      ? { name: item.name, amount: formatAmountInput(item), unit: item.unit }
      : { name: '', amount: '1', unit: 'piece' },
    async onSubmit(fields) {
      await (item ? updateItem({ item, fields }) : addTypedItem(fields)).unwrap();
      onClose();
    },
  });

  return (
    <Sheet
      title={item ? 'Edit item' : 'New item'}
      isDirty={isDirty}
      submitAction={{ label: 'Save item', onPress: submitForm }}
      deleteAction={item ? { label: 'Delete item', onPress: () => onDelete(item) } : undefined}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!item}
        onSubmitEditing={submitForm}
      />
      <TextField
        control={control}
        name="amount"
        label="Amount"
        kind="decimal"
        suffix={values.unit}
      />
      <Field label="Unit">
        <Row role="radiogroup" aria-label="Unit" wrap gap="sm">
          {SHOPPING_UNITS.map((unit) => (
            <Chip
              key={unit}
              label={unit}
              isSelected={unit === values.unit}
              onPress={() => setField('unit', unit)}
            />
          ))}
        </Row>
      </Field>
    </Sheet>
  );
}
