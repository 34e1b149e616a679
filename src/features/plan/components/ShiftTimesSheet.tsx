import { useState } from 'react';

import { showUndoToast, useSubmit } from '../../../components/actions';
import { RowsCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { OverlayProps } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import type { Meal } from '../../../domain/meal';
import { clampNumber } from '../../../domain/numbers';
import { getShiftRange, TIME_STEP_MINUTES } from '../../../domain/planTimes';
import { formatDuration } from '../../../domain/timeOfDay';
import { useFormatTime } from '../../../hooks/useClock';
import { useShiftMealTimesMutation, useUpdateMealsMutation } from '../planApi';

function formatOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'No change';
  return `${formatDuration(Math.abs(offsetMinutes))} ${offsetMinutes < 0 ? 'earlier' : 'later'}`;
}

export function ShiftTimesSheet({ meals, onClose }: { meals: Meal[] } & OverlayProps) {
  const formatTime = useFormatTime();
  const [shiftMealTimes] = useShiftMealTimesMutation();
  const [updateMeals] = useUpdateMealsMutation();
  const [offsetMinutes, setOffsetMinutes] = useState(0);
  const range = getShiftRange(meals);

  const applyShift = useSubmit(async () => {
    if (offsetMinutes !== 0) {
      const undoChanges = await shiftMealTimes(offsetMinutes).unwrap();
      showUndoToast(`Meals moved ${formatOffset(offsetMinutes)}`, () =>
        updateMeals(undoChanges).unwrap(),
      );
    }
    onClose();
  });

  return (
    <Sheet
      title="Shift all times"
      submitAction={{ label: 'Shift times', onPress: applyShift }}
      onClose={onClose}
    >
      <Stepper
        label="time shift"
        variant="field"
        value={offsetMinutes}
        range={range}
        onStep={(direction) =>
          setOffsetMinutes((offset) => clampNumber(offset + direction * TIME_STEP_MINUTES, range))
        }
      >
        <Text fill preset="section" align="center">
          {formatOffset(offsetMinutes)}
        </Text>
      </Stepper>
      <Text preset="secondary" color="textSecondary" align="center">
        In steps of {TIME_STEP_MINUTES} minutes, without crossing midnight.
      </Text>
      <RowsCard>
        {meals.map(({ id, name, timeMinutes }) => (
          <ListRow
            key={id}
            title={name}
            trailing={
              <Text preset="strong" color="primary">
                {offsetMinutes !== 0 && (
                  <Text preset="secondary" color="textSecondary">
                    {formatTime(timeMinutes)} →{' '}
                  </Text>
                )}
                {formatTime(timeMinutes + offsetMinutes)}
              </Text>
            }
          />
        ))}
      </RowsCard>
    </Sheet>
  );
}
