import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useConfirm } from '../../components/overlay/Dialog';
import {
  formatWeight,
  formatWeightInput,
  parseWeightField,
  type WeightEntry,
} from '../../domain/bodyWeight';
import { formatRelativeDate } from '../../domain/dates';
import { createFormSchema, parsePastDateField } from '../../domain/fieldSchemas';
import { useToday } from '../../hooks/useClock';
import { useProfile } from '../profile/profileApi';
import { useLazyGetWeightOnQuery, useSaveWeightMutation } from './weightApi';

interface WeightValues {
  weight: string;
  /** Null follows today, so that a form left open advances at midnight. */
  date: string | null;
}

/** The form for `entry`, or for a new weight when it is null. Asks before replacing another entry. */
export function useWeightForm(entry: WeightEntry | null, onSaved: () => void) {
  const today = useToday();
  const confirmAction = useConfirm();
  const { unitSystem } = useProfile();
  const [getWeightOn] = useLazyGetWeightOnQuery();
  const [saveWeight] = useSaveWeightMutation();

  async function confirmReplacement(date: string, weightKg: number): Promise<boolean> {
    const stored = await getWeightOn(date).unwrap();
    if (!stored || stored.id === entry?.id) return true;
    return confirmAction({
      title: 'Replace this weight?',
      message: `${formatRelativeDate(date, today)} already has ${formatWeight(stored.weightKg, unitSystem)}. Replace it with ${formatWeight(weightKg, unitSystem)}?`,
      confirmLabel: 'Replace',
    });
  }

  const form = useSchemaForm({
    schema: createFormSchema<WeightValues, Omit<WeightEntry, 'id'>>((values, readField) => ({
      weightKg: readField(
        'weight',
        parseWeightField(values.weight, unitSystem, entry?.weightKg ?? null),
      ),
      date: readField('date', parsePastDateField(values.date ?? today, today)),
    })),
    defaultValues: {
      weight: entry ? formatWeightInput(entry.weightKg, unitSystem) : '',
      date: entry?.date ?? null,
    },
    async onSubmit({ date, weightKg }, resetForm) {
      if (!(await confirmReplacement(date, weightKg))) return;
      await saveWeight({ id: entry?.id, date, weightKg }).unwrap();
      if (!entry) resetForm();
      onSaved();
    },
  });

  return {
    ...form,
    date: form.values.date ?? today,
    setDate: (date: string) => form.setField('date', date),
  };
}
