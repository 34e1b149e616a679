import { StyleSheet } from 'react-native';

import { BlockCount } from '../../../components/BlockCount';
import { RowsCard } from '../../../components/Card';
import { FoodIcon } from '../../../components/FoodIcon';
import { Icon, IconTile } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { isMealLogged, type DayEntry, type MealGroup } from '../../../domain/foodLog';
import { formatFoodTitles, type MealSnapshot, type PlannedMeal } from '../../../domain/meal';
import { formatPortion } from '../../../domain/units';
import { useFormatTime } from '../../../hooks/useClock';
import { sizes, spacing } from '../../../theme';
import { useEditNote } from '../../notes/useEditNote';
import { useLogPlannedMeal } from '../useLogPlannedMeal';

function EntryRow({ entry, onPress }: { entry: DayEntry; onPress: () => void }) {
  const { food } = entry;
  return (
    <ListRow
      title={entry.isFoodRemoved ? `${food.title} (removed food)` : food.title}
      subtitle={formatPortion(food, entry)}
      leading={<FoodIcon food={food} size={36} />}
      trailing={entry.blocks > 0 ? <BlockCount blocks={entry.blocks} /> : 'No blocks'}
      onPress={onPress}
    />
  );
}

function PlannedMealRow({ meal, date }: { meal: PlannedMeal; date: string }) {
  return (
    <ListRow
      title="Log this meal"
      subtitle={formatFoodTitles(meal)}
      leading={<IconTile name="playlist-plus" size={36} />}
      onPress={useLogPlannedMeal(meal, date)}
    />
  );
}

interface MealGroupCardProps {
  group: MealGroup;
  date: string;
  onAdd: (meal: MealSnapshot) => void;
  onEditEntry: (entry: DayEntry) => void;
}

export function MealGroupCard({ group, date, onAdd, onEditEntry }: MealGroupCardProps) {
  const { meal, plannedMeal, entries, note } = group;
  const formatTime = useFormatTime();
  const editNote = useEditNote();
  const canLogPlan =
    plannedMeal && plannedMeal.foods.length > 0 && !isMealLogged(entries, plannedMeal.id);

  const header = (
    <Row style={styles.header}>
      <Text fill role="heading" preset="section">
        {meal?.name ?? 'Other'}
        {meal && (
          <Text preset="secondary" color="textSecondary">
            {`\u2002${formatTime(meal.timeMinutes)}`}
          </Text>
        )}
      </Text>
      {meal && (
        <>
          <IconButton
            icon="note-edit-outline"
            label={`${meal.name} note`}
            variant="plain"
            onPress={() => editNote({ date, meal, text: note })}
          />
          <IconButton
            icon="plus"
            label={`Add to ${meal.name}`}
            variant="plain"
            color="primary"
            onPress={() => onAdd(meal)}
          />
        </>
      )}
    </Row>
  );

  return (
    <RowsCard header={header}>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onPress={() => onEditEntry(entry)} />
      ))}
      {canLogPlan && <PlannedMealRow meal={plannedMeal} date={date} />}
      {meal && note !== '' && (
        <Touchable style={styles.note} onPress={() => editNote({ date, meal, text: note })}>
          <Icon name="format-quote-open" size={18} />
          <Text fill preset="secondary" color="textSecondary" numberOfLines={3}>
            {note}
          </Text>
        </Touchable>
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, gap: 0, marginRight: -spacing.md },
  note: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
