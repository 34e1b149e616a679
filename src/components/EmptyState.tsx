import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyleHook, radii, spacing } from '../theme';
import { CairnMark } from './CairnMark';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

/** In a shorter window the illustration is omitted, so that the actions stay in view. */
const MIN_ILLUSTRATED_HEIGHT = 600;

interface EmptyStateProps {
  /** The logo is shown when omitted. */
  icon?: IconName;
  title: string;
  hint?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <Column gap="lg" style={styles.container}>
      {height >= MIN_ILLUSTRATED_HEIGHT && (
        <View aria-hidden style={[styles.circle, !icon && styles.markCircle]}>
          {icon ? <Icon name={icon} size={36} color="primary" /> : <CairnMark size={54} />}
        </View>
      )}
      <Column gap="sm">
        <Text role="heading" preset={icon ? 'section' : 'heading'} align="center">
          {title}
        </Text>
        {hint ? (
          <Text color="textSecondary" align="center">
            {hint}
          </Text>
        ) : null}
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.gutter },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  markCircle: { width: 116, height: 116, marginTop: spacing.md },
}));
