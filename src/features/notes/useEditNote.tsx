import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useOpenOverlay, type OverlayProps } from '../../components/overlay/OverlayProvider';
import { Sheet } from '../../components/overlay/Sheet';
import { formatRelativeDate } from '../../domain/dates';
import { createFormSchema, parseNoteField } from '../../domain/fieldSchemas';
import type { MealNote } from '../../domain/meal';
import { useToday } from '../../hooks/useClock';
import { useSaveNoteMutation } from './notesApi';

const noteSchema = createFormSchema<{ text: string }, { text: string }>((values, readField) => ({
  text: readField('text', parseNoteField(values.text)),
}));

function NoteSheet({ note, onClose }: { note: MealNote } & OverlayProps) {
  const today = useToday();
  const [saveNote] = useSaveNoteMutation();
  const { control, isDirty, submitForm } = useSchemaForm({
    schema: noteSchema,
    defaultValues: { text: note.text },
    async onSubmit({ text }) {
      await saveNote({ ...note, text }).unwrap();
      onClose();
    },
  });
  return (
    <Sheet
      title={`${note.meal.name} · ${formatRelativeDate(note.date, today)}`}
      isDirty={isDirty}
      submitAction={{ label: 'Save note', onPress: submitForm }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="text"
        label="Note"
        kind="note"
        placeholder="How did this meal go?"
        autoFocus
      />
    </Sheet>
  );
}

/** Returns a function that opens the editor for one meal's note on one date. */
export function useEditNote() {
  const openOverlay = useOpenOverlay();
  return (note: MealNote) => openOverlay((onClose) => <NoteSheet note={note} onClose={onClose} />);
}
