import { runAction, showUndoToast } from '../../../components/actions';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EqualColumns } from '../../../components/EqualColumns';
import { DateField } from '../../../components/form/PickerFields';
import { TextField } from '../../../components/form/TextField';
import { useDiscardPrompt } from '../../../components/form/useDiscardPrompt';
import type { OverlayProps } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { showToast } from '../../../components/Toast';
import { WEIGHT_UNITS, type WeightEntry } from '../../../domain/bodyWeight';
import { spacing } from '../../../theme';
import { useProfile } from '../../profile/profileApi';
import { useWeightForm } from '../useWeightForm';
import { useDeleteWeightMutation, useRestoreWeightMutation } from '../weightApi';

function WeightFields({ form }: { form: ReturnType<typeof useWeightForm> }) {
  const { unitSystem } = useProfile();
  return (
    <EqualColumns>
      <TextField
        control={form.control}
        name="weight"
        label="Weight"
        kind="decimal"
        suffix={WEIGHT_UNITS[unitSystem]}
        onSubmitEditing={form.submitForm}
      />
      <DateField
        label="Date"
        value={form.date}
        error={form.errors.date?.message}
        onChange={form.setDate}
      />
    </EqualColumns>
  );
}

export function NewWeightCard() {
  const form = useWeightForm(null, () => showToast('Weight saved'));
  useDiscardPrompt(form.values.weight.trim() !== '');
  return (
    <Card style={{ padding: spacing.lg, gap: spacing.md }}>
      <WeightFields form={form} />
      <Button label="Save" onPress={form.submitForm} />
    </Card>
  );
}

export function EditWeightSheet({ entry, onClose }: { entry: WeightEntry } & OverlayProps) {
  const form = useWeightForm(entry, onClose);
  const [deleteWeight] = useDeleteWeightMutation();
  const [restoreWeight] = useRestoreWeightMutation();

  function deleteEntry() {
    void runAction(async () => {
      await deleteWeight(entry.id).unwrap();
      showUndoToast('Weight deleted', () => restoreWeight(entry).unwrap());
    });
  }

  return (
    <Sheet
      title="Edit weight"
      isDirty={form.isDirty}
      submitAction={{ label: 'Save weight', onPress: form.submitForm }}
      deleteAction={{ label: 'Delete weight', onPress: deleteEntry }}
      onClose={onClose}
    >
      <WeightFields form={form} />
    </Sheet>
  );
}
