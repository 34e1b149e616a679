import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, radii, shadows, spacing } from '../theme';

export const useCardStyles = createStyleHook((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  highlighted: { borderColor: colors.primary, borderWidth: 2, padding: spacing.md - 1 },
  rows: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));

export function Card({ style, ...props }: ViewProps) {
  const styles = useCardStyles();
  return <View style={[styles.card, style]} {...props} />;
}

function Divider() {
  return <View style={useCardStyles().divider} />;
}

/** A card with a divider between consecutive children. */
export function RowsCard({ header, children }: { header?: ReactNode; children?: ReactNode }) {
  const styles = useCardStyles();
  return (
    <Card style={styles.rows}>
      {header}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `RowsCard`. */
export function CardSegment({ index, rowCount, children }: CardSegmentProps) {
  const styles = useSegmentStyles();
  return (
    <View
      style={[styles.segment, index === 0 && styles.first, index === rowCount - 1 && styles.last]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useSegmentStyles = createStyleHook((colors) => ({
  segment: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
