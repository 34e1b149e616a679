import { runAction, showUndoToast } from '../../../components/actions';
import { EqualColumns } from '../../../components/EqualColumns';
import { DateField } from '../../../components/form/PickerFields';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import type { OverlayProps } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { showToast } from '../../../components/Toast';
import { WEIGHT_UNITS } from '../../../domain/bodyWeight';
import { getScoreKind, getScoreRank, type Score, type WorkoutResult } from '../../../domain/score';
import { useToday } from '../../../hooks/useClock';
import { useProfile } from '../../profile/profileApi';
import { createResultSchema, getResultValues, type ResultValues } from '../resultForm';
import { useDeleteResultMutation, useSaveResultMutation } from '../workoutApi';
import type { WorkoutWithBest } from '../workoutRepository';

const SCORE_FIELDS: Record<Score['type'], { name: keyof ResultValues; label: string }[]> = {
  time: [
    { name: 'minutes', label: 'Minutes' },
    { name: 'seconds', label: 'Seconds' },
  ],
  rounds: [
    { name: 'rounds', label: 'Rounds' },
    { name: 'reps', label: 'Extra reps' },
  ],
  reps: [{ name: 'reps', label: 'Total reps' }],
  load: [{ name: 'load', label: 'Load' }],
};

interface ResultSheetProps extends OverlayProps {
  workout: WorkoutWithBest;
  /** Null to log a new result. */
  result: WorkoutResult | null;
}

export function ResultSheet({ workout, result, onClose }: ResultSheetProps) {
  const { unitSystem } = useProfile();
  const [saveResult] = useSaveResultMutation();
  const [deleteResult] = useDeleteResultMutation();
  const context = {
    scoreKind: getScoreKind(workout.scoreType),
    result,
    unitSystem,
    today: useToday(),
  };
  const { control, values, errors, isDirty, setField, submitForm } = useSchemaForm({
    schema: createResultSchema(context),
    defaultValues: getResultValues(context),
    async onSubmit(fields) {
      await saveResult({ ...fields, id: result?.id, workoutId: workout.id }).unwrap();
      const best = workout.bestResult;
      if (!result && best && getScoreRank(fields.score) < getScoreRank(best.score))
        showToast('A new personal best!');
      onClose();
    },
  });

  function deleteWithUndo(storedResult: WorkoutResult) {
    void runAction(async () => {
      await deleteResult(storedResult.id).unwrap();
      showUndoToast('Result deleted', () => saveResult(storedResult).unwrap());
    });
  }

  return (
    <Sheet
      title={`${workout.name} result`}
      isDirty={isDirty}
      submitAction={{ label: 'Save result', onPress: submitForm }}
      deleteAction={
        result ? { label: 'Delete result', onPress: () => deleteWithUndo(result) } : undefined
      }
      onClose={onClose}
    >
      <EqualColumns>
        {SCORE_FIELDS[context.scoreKind].map(({ name, label }, index) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={label}
            placeholder="0"
            kind={name === 'load' ? 'decimal' : 'integer'}
            suffix={name === 'load' && WEIGHT_UNITS[unitSystem]}
            autoFocus={!result && index === 0}
          />
        ))}
      </EqualColumns>
      <DateField
        label="Date"
        value={values.date}
        error={errors.date?.message}
        onChange={(date) => setField('date', date)}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="note"
        placeholder="Scaling, pacing, how it felt"
      />
    </Sheet>
  );
}
