import { View } from 'react-native';

import { createStyleHook, radii, sizes, spacing } from '../theme';
import { playSelectionHaptic } from './haptics';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isOnCard?: boolean;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, isOnCard } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isOnCard && styles.onCard]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                preset="label"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.backgroundMuted,
  },
  onCard: { backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.small,
  },
  selectedThumb: { backgroundColor: colors.primary },
}));
