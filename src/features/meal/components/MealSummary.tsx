import { Column, Row } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatBlocks, type StepDirection } from '../../../domain/blocks';
import type { Meal } from '../../../domain/meal';
import { useFormatTime } from '../../../hooks/useClock';
import { spacing } from '../../../theme';

export function MealSummary({
  meal,
  onStep,
}: {
  meal: Meal;
  onStep: (direction: StepDirection) => void;
}) {
  const formatTime = useFormatTime();
  return (
    <SummaryCard style={{ paddingVertical: spacing.lg }}>
      <Row gap="xs">
        <Column fill>
          <Text preset="secondary" color="onSummarySecondary">
            {formatTime(meal.timeMinutes)} · reminder {meal.reminderOn ? 'on' : 'off'}
          </Text>
          <Text preset="title" color="onSummary" numberOfLines={1} adjustsFontSizeToFit>
            {formatBlocks(meal.blocks)}
          </Text>
        </Column>
        <Stepper label="meal blocks" variant="summary" value={meal.blocks} onStep={onStep} />
      </Row>
    </SummaryCard>
  );
}
