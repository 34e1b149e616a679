import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, spacing } from '../theme';

/** The background, the top and side safe areas, and the space that the keyboard covers. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.screen,
          { paddingTop: Math.max(top, spacing.sm), paddingLeft: left, paddingRight: right },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Controls that stay between the header and a `ScreenList`. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
