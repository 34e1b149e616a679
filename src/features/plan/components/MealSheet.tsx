import { runAction } from '../../../components/actions';
import { Banner } from '../../../components/Banner';
import { RowsCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { EqualColumns } from '../../../components/EqualColumns';
import { TimeField } from '../../../components/form/PickerFields';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { OverlayProps } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { formatBlocks, stepBlocks } from '../../../domain/blocks';
import { createFormSchema, parseNameField, parseNoteField } from '../../../domain/fieldSchemas';
import { MAX_MEAL_NAME_LENGTH, type MealFields } from '../../../domain/meal';
import { useFormatTime } from '../../../hooks/useClock';
import { useProfile } from '../../profile/profileApi';
import { useReminderPermission } from '../reminders/useReminderPermission';

const NAME_SUGGESTIONS = ['Breakfast', 'Lunch', 'Dinner', 'Snack', 'After training'];

const mealSchema = createFormSchema<MealFields, MealFields>((values, readField) => ({
  name: readField('name', parseNameField(values.name, MAX_MEAL_NAME_LENGTH)),
  timeMinutes: values.timeMinutes,
  blocks: values.blocks,
  notes: readField('notes', parseNoteField(values.notes)),
  reminderOn: values.reminderOn,
}));

function DayTotalBanner({ totalBlocks }: { totalBlocks: number }) {
  const { allotmentBlocks } = useProfile();
  if (allotmentBlocks === null) {
    return (
      <Banner icon="information" message={`That makes ${formatBlocks(totalBlocks)} for the day.`} />
    );
  }
  const total = `That makes ${totalBlocks} of ${allotmentBlocks}.`;
  const difference = formatBlocks(Math.abs(allotmentBlocks - totalBlocks));
  if (totalBlocks > allotmentBlocks) {
    return <Banner tone="danger" icon="alert-circle" message={`${total} ${difference} over.`} />;
  }
  return totalBlocks === allotmentBlocks ? (
    <Banner icon="check-circle" message={`${total} Your day is fully planned.`} />
  ) : (
    <Banner icon="information" message={`${total} ${difference} still to place.`} />
  );
}

interface MealSheetProps extends OverlayProps {
  title: string;
  initialFields: MealFields;
  /** The total of the plan without this meal. */
  otherMealBlocks: number;
  onSave: (fields: MealFields) => Promise<unknown>;
  onDelete?: () => void;
}

export function MealSheet({
  title,
  initialFields,
  otherMealBlocks,
  onSave,
  onDelete,
  onClose,
}: MealSheetProps) {
  const formatTime = useFormatTime();
  const resolveReminder = useReminderPermission();
  const { control, values, isDirty, getValues, setField, submitForm } = useSchemaForm({
    schema: mealSchema,
    defaultValues: initialFields,
    async onSubmit(fields) {
      await onSave(fields);
      onClose();
    },
  });

  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      submitAction={{ label: 'Save meal', onPress: submitForm }}
      deleteAction={onDelete && { label: 'Delete meal', onPress: onDelete }}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" />
      <ChipRow>
        {NAME_SUGGESTIONS.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={values.name === name}
            onPress={() => setField('name', name)}
          />
        ))}
      </ChipRow>
      <EqualColumns>
        <TimeField
          label="Time"
          value={values.timeMinutes}
          onChange={(time) => setField('timeMinutes', time)}
        />
        <Field label="Blocks">
          <Stepper
            label="blocks"
            variant="field"
            value={values.blocks}
            onStep={(direction) => setField('blocks', stepBlocks(getValues('blocks'), direction))}
          >
            <Text preset="section">{values.blocks}</Text>
          </Stepper>
        </Field>
      </EqualColumns>
      <DayTotalBanner totalBlocks={otherMealBlocks + values.blocks} />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="note"
        placeholder="Prep, swaps, anything to remember"
      />
      <RowsCard>
        <ListRow
          title="Remind me"
          subtitle={`Every day at ${formatTime(values.timeMinutes)}`}
          leading={<IconTile name="bell-ring-outline" />}
          trailing={
            <Toggle
              label="Remind me"
              value={values.reminderOn}
              onChange={(isOn) =>
                runAction(async () => setField('reminderOn', await resolveReminder(isOn)))
              }
            />
          }
        />
      </RowsCard>
    </Sheet>
  );
}
