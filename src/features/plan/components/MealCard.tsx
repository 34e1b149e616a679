import { Badge } from '../../../components/Badge';
import { BlockCount } from '../../../components/BlockCount';
import { Card, useCardStyles } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useMenu } from '../../../components/overlay/useMenu';
import { Column, Row } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { formatFoodTitles, type PlannedMeal } from '../../../domain/meal';
import { formatDuration } from '../../../domain/timeOfDay';
import { useFormatTime } from '../../../hooks/useClock';
import { useAppNavigation } from '../../../navigation/routes';
import { createStyleHook, radii, sizes, spacing } from '../../../theme';
import type { MealActions } from '../useMealActions';

const MAX_PREVIEW_LENGTH = 80;

function getPreview(meal: PlannedMeal): string {
  const notes = [...meal.notes.trim().replace(/\s+/g, ' ')].slice(0, MAX_PREVIEW_LENGTH).join('');
  return notes || formatFoodTitles(meal) || 'No foods yet';
}

interface MealCardProps {
  meal: PlannedMeal;
  /** Null unless this is the next meal. */
  minutesUntil: number | null;
  actions: MealActions;
}

export function MealCard({ meal, minutesUntil, actions }: MealCardProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const navigation = useAppNavigation();
  const openMenu = useMenu();
  const time = useFormatTime()(meal.timeMinutes);

  function openMealMenu() {
    void openMenu({
      title: meal.name,
      items: [
        { label: 'Edit', icon: 'pencil-outline', onPress: () => actions.editMeal(meal) },
        { label: 'Duplicate', icon: 'content-copy', onPress: () => actions.duplicateMeal(meal) },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => actions.deleteMeal(meal),
        },
      ],
    });
  }

  return (
    <SwipeToDelete itemName={meal.name} onDelete={() => actions.deleteMeal(meal)}>
      <Card style={[styles.card, minutesUntil !== null && cardStyles.highlighted]}>
        <Row>
          <Touchable
            aria-label={`${meal.name} time: ${time}`}
            style={styles.time}
            onPress={() => actions.changeTime(meal)}
          >
            <Text preset="strong" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {time}
            </Text>
          </Touchable>
          <Touchable
            style={styles.summary}
            onPress={() => navigation.navigate('Meal', { mealId: meal.id })}
            onLongPress={openMealMenu}
          >
            <Column fill>
              <Row wrap style={styles.titleRow}>
                <Text preset="section" style={styles.name}>
                  {meal.name}
                </Text>
                {minutesUntil !== null && (
                  <Badge
                    tone="primary"
                    label={minutesUntil === 0 ? 'now' : `in ${formatDuration(minutesUntil)}`}
                  />
                )}
              </Row>
              <Text preset="secondary" color="textSecondary" numberOfLines={1}>
                {getPreview(meal)}
              </Text>
            </Column>
            <Icon name="chevron-right" size={20} color="borderStrong" />
          </Touchable>
        </Row>
        <Row wrap gap="sm" justify="space-between">
          <Stepper
            label={`${meal.name} blocks`}
            value={meal.blocks}
            onStep={(direction) => actions.stepBlocks(meal, direction)}
          >
            <Column style={styles.blockCount}>
              <BlockCount blocks={meal.blocks} />
            </Column>
          </Stepper>
          <Row gap="sm">
            <Icon name={meal.reminderOn ? 'bell-ring-outline' : 'bell-off-outline'} size={20} />
            <Toggle
              label={`${meal.name} reminder`}
              value={meal.reminderOn}
              onChange={(isOn) => actions.setReminder(meal, isOn)}
            />
          </Row>
        </Row>
      </Card>
    </SwipeToDelete>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: spacing.sm },
  time: {
    minWidth: 66,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.primaryTint,
  },
  summary: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  titleRow: { gap: 0, columnGap: 6 },
  name: { flexShrink: 1 },
  // Wide enough for "19.5 blocks", so that the buttons do not move as the count changes.
  blockCount: { minWidth: 76 },
}));
