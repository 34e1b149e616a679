import { useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LargeHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { usePickers } from '../../../components/overlay/usePickers';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';

import { formatDate, formatNearDate } from '../../../domain/dates';
import { groupEntriesByMeal } from '../../../domain/foodLog';
import type { MealSnapshot } from '../../../domain/meal';
import { useToday } from '../../../hooks/useClock';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useAppNavigation } from '../../../navigation/routes';
import { useListMealsQuery } from '../../plan/planApi';
import { AllotmentInvitation } from '../../profile/components/AllotmentInvitation';
import { useGraphOnRotation } from '../../weight/GraphRotationProvider';
import { DayTotals } from '../components/DayTotals';
import { MealGroupCard } from '../components/MealGroupCard';
import { WeekStrip } from '../components/WeekStrip';
import { useGetDayQuery } from '../logApi';
import { useEntrySheet } from '../useEntrySheet';

const LONG_DATE_PATTERN = 'EEEE d MMMM';

export function LogScreen() {
  const navigation = useAppNavigation();
  const { pickDate } = usePickers();
  const { editEntry } = useEntrySheet();
  const isCompact = useIsCompact();
  const today = useToday();
  // Undefined while the screen follows today, so that it advances at midnight.
  const [pinnedDate, setPinnedDate] = useState<string>();
  const date = pinnedDate ?? today;
  const query = useGetDayQuery(date);
  const { data: plan = [] } = useListMealsQuery();
  useGraphOnRotation();

  const getEmptyMessage = (value: string) =>
    value === today
      ? 'Nothing logged today.'
      : `Nothing logged on ${formatNearDate(value, today, LONG_DATE_PATTERN)}.`;

  function selectDate(nextDate: string) {
    setPinnedDate(nextDate === today ? undefined : nextDate);
  }

  function addEntry(meal?: MealSnapshot) {
    navigation.navigate('FoodPicker', { target: { type: 'log', date: pinnedDate, meal } });
  }

  return (
    <Screen>
      <LargeHeader
        overline={
          date === today
            ? `Today, ${formatDate(date, 'd MMMM')}`
            : formatNearDate(date, today, isCompact ? undefined : LONG_DATE_PATTERN)
        }
        title="Log"
      >
        {date !== today && (
          <IconButton icon="restore" label="Back to today" onPress={() => selectDate(today)} />
        )}
        <IconButton
          icon="calendar-blank-outline"
          label="Choose a date"
          onPress={async () => selectDate((await pickDate(date)) ?? date)}
        />
        <IconButton icon="plus" label="Add" variant="primary" onPress={addEntry} />
      </LargeHeader>
      <WeekStrip selectedDate={date} today={today} onSelect={selectDate} />
      <QueryView query={query}>
        {(day) => {
          const groups = groupEntriesByMeal(day.entries, day.notes, plan);
          return (
            <ScrollContent key={day.date}>
              <DayTotals entries={day.entries} allotmentBlocks={day.allotmentBlocks} />
              {day.allotmentBlocks === null && <AllotmentInvitation />}
              {groups.length === 0 && (
                <EmptyState
                  icon="notebook-outline"
                  title={getEmptyMessage(day.date)}
                  hint="Add what you ate and Cairn counts the blocks."
                >
                  <Button label="Add a food" icon="plus" onPress={addEntry} />
                </EmptyState>
              )}
              {groups.length > 0 && day.entries.length === 0 && (
                <Banner
                  icon="notebook-outline"
                  message={getEmptyMessage(day.date)}
                  action={{ label: 'Add a food', onPress: addEntry }}
                />
              )}
              {groups.map((group) => (
                <MealGroupCard
                  key={group.meal?.id ?? 'none'}
                  group={group}
                  date={day.date}
                  onAdd={addEntry}
                  onEditEntry={editEntry}
                />
              ))}
            </ScrollContent>
          );
        }}
      </QueryView>
    </Screen>
  );
}
