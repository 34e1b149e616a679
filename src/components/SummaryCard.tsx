import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, radii, shadows, spacing, useColors } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

export function SummaryCard({ style, children }: ViewProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={[colors.summaryStart, colors.summaryEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, style]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

interface SummaryRowProps {
  label: string;
  value: string;
  isLast?: boolean;
  /** Replaces the default rendering of `value`. */
  children?: ReactNode;
}

export function SummaryRow({ label, value, isLast, children }: SummaryRowProps) {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      wrap
      justify="space-between"
      style={[styles.row, !isLast && styles.rowDivider]}
    >
      <Text preset="secondary" color="onSummary">
        {label}
      </Text>
      {children ?? (
        <Text preset="strong" color="onSummary">
          {value}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  shadow: {
    borderRadius: radii.summary,
    backgroundColor: colors.summaryStart,
    boxShadow: shadows.summary,
  },
  card: { borderRadius: radii.summary, padding: spacing.gutter },
  row: {
    minHeight: 38,
    paddingVertical: spacing.xs,
    gap: 0,
    columnGap: spacing.xs,
    alignContent: 'center',
  },
  rowDivider: { borderBottomWidth: 1, borderBottomColor: colors.summaryMuted },
}));
