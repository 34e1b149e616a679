import { useState, type ReactNode } from 'react';

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { createStyleHook, spacing } from '../theme';
import { Column } from './Stack';
import { useToastClearance } from './Toast';
import { useTabBarOffset } from './useBottomInset';

/** Buttons fixed below the scrolling content of a screen or sheet. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const bottomOffset = useTabBarOffset();
  const paddingBottom = useIsKeyboardVisible() ? spacing.md : bottomOffset;
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <Column
      gap="sm"
      style={[styles.footer, { paddingBottom }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
