import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useBackButton } from '../../hooks/useBackButton';
import { createStyleHook, durations } from '../../theme';
import { Touchable } from '../Touchable';
import { useIsClosing } from './OverlayProvider';

/** Animates from 0 to 1 when the enclosing overlay opens, and back when it closes. */
export function useOverlayProgress(): SharedValue<number> {
  const isClosing = useIsClosing();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, { duration: durations.overlay }));
  }, [isClosing, progress]);
  return progress;
}

interface OverlayFrameProps {
  progress: SharedValue<number>;
  justify: ViewStyle['justifyContent'];
  /** Called for a tap on the backdrop and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

export function OverlayFrame({ progress, justify, onDismiss, children }: OverlayFrameProps) {
  const styles = useStyles();
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackButton(onDismiss, !useIsClosing());
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { justifyContent: justify }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Touchable
          role="none"
          accessible={false}
          tabIndex={-1}
          style={styles.frame}
          onPress={onDismiss}
        />
      </Animated.View>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  backdrop: { backgroundColor: colors.backdrop },
}));
