import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createStyleHook, radii, sizes, spacing } from '../theme';
import type { Action } from './Button';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function Chip({ label, role = 'radio', isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <Text
        preset="row"
        color={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Scrolls horizontally, to the screen edges beyond the parent's gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { fontSize: 14 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
