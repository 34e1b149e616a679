import { StyleSheet } from 'react-native';

import type { Macro } from '../domain/food';
import { radii, spacing, useColors } from '../theme';
import { CATEGORY_LABELS } from './labels';
import { Column } from './Stack';
import { Text } from './Text';

interface MacroTileProps {
  macro: Macro;
  value: string;
  caption: string;
}

export function MacroTile({ macro, value, caption }: MacroTileProps) {
  const colors = useColors();
  return (
    <Column
      accessible
      role="group"
      aria-label={`${CATEGORY_LABELS[macro]}: ${value}, ${caption}`}
      style={[styles.tile, { backgroundColor: colors[`${macro}Tint`] }]}
    >
      <Text preset="label" color={macro}>
        {CATEGORY_LABELS[macro]}
      </Text>
      <Text preset="heading">{value}</Text>
      <Text preset="secondary" style={styles.caption}>
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs, borderRadius: radii.card },
  caption: { fontSize: 12 },
});
