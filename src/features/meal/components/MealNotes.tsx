import { RowsCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { getMealSnapshot, type Meal } from '../../../domain/meal';
import { useToday } from '../../../hooks/useClock';
import { useListNotesQuery } from '../../notes/notesApi';
import { useEditNote } from '../../notes/useEditNote';

/** The meal's standing notes and its note for today. */
export function MealNotes({ meal, onEditMeal }: { meal: Meal; onEditMeal: () => void }) {
  const today = useToday();
  const editNote = useEditNote();
  const { currentData: notes } = useListNotesQuery({ startDate: today, endDate: today });
  const text = notes?.find((note) => note.meal.id === meal.id)?.text ?? '';

  return (
    <RowsCard>
      {meal.notes.trim() !== '' && (
        <ListRow
          title="Plan notes"
          subtitle={meal.notes}
          leading={<Icon name="pin-outline" />}
          onPress={onEditMeal}
        />
      )}
      <ListRow
        title={text ? 'Today’s note' : 'Add a note for today'}
        subtitle={text}
        leading={<Icon name="note-text-outline" />}
        onPress={notes && (() => editNote({ date: today, meal: getMealSnapshot(meal), text }))}
      />
    </RowsCard>
  );
}
