import { useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '../../../components/haptics';
import { COMPACT_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDate, getWeekRange, shiftDate } from '../../../domain/dates';
import { createStyleHook, radii, sizes, spacing } from '../../../theme';
import { useListLoggedDatesQuery } from '../logApi';

const DAY_COUNT = 7;
const CELL_INSET = 3;

interface WeekStripProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

export function WeekStrip({ selectedDate, today, onSelect }: WeekStripProps) {
  const styles = useStyles();
  const range = getWeekRange(selectedDate, today);
  const { data: loggedDates = [] } = useListLoggedDatesQuery(range);
  // On a narrow phone the strip extends into the gutter to keep each day a full touch target.
  const freeWidth = useWindowDimensions().width - DAY_COUNT * sizes.touchTarget;
  const paddingHorizontal = Math.min(spacing.gutter - CELL_INSET, freeWidth / 2);

  return (
    <View role="radiogroup" aria-label="Day" style={[styles.strip, { paddingHorizontal }]}>
      {Array.from({ length: DAY_COUNT }, (_, index) => shiftDate(range.startDate, index)).map(
        (date) => {
          const isSelected = date === selectedDate;
          const isLogged = loggedDates.includes(date);
          const textProps = {
            color: isSelected ? 'onPrimary' : 'text',
            maxFontSizeMultiplier: COMPACT_FONT_SCALE,
          } as const;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatDate(date, 'EEEE d MMMM')}${isLogged ? ', has entries' : ''}`}
              style={styles.target}
              onPress={() => {
                playSelectionHaptic();
                onSelect(date);
              }}
            >
              <View
                style={[styles.cell, date === today && styles.today, isSelected && styles.selected]}
              >
                <Text preset="secondary" {...textProps}>
                  {formatDate(date, 'EEEEE')}
                </Text>
                <Text preset="strong" {...textProps}>
                  {formatDate(date, 'd')}
                </Text>
                <View
                  style={[
                    styles.dot,
                    isLogged && (isSelected ? styles.selectedDot : styles.loggedDot),
                  ]}
                />
              </View>
            </Touchable>
          );
        },
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexDirection: 'row', paddingBottom: spacing.sm },
  target: { flex: 1, paddingHorizontal: CELL_INSET },
  cell: {
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  dot: { width: 5, height: 5, marginTop: 2, borderRadius: radii.pill },
  loggedDot: { backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
