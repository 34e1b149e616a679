import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { useHasOverlay } from '../../components/overlay/OverlayProvider';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import type { OrientationMode } from '../../services/orientation';
import { useServices } from '../../services/ServicesContext';
import { createStyleHook, spacing } from '../../theme';
import { WeightTrend } from './components/WeightTrend';

/** After Close, portrait is enforced for this long, while the user turns the phone upright. */
const PORTRAIT_HOLD_MS = 3000;

const FocusCountContext = createContext<(update: (count: number) => number) => void>(
  () => undefined,
);
const OpenGraphContext = createContext<() => void>(() => undefined);

/** While the calling screen is focused, turning the phone shows the weight graph. */
export function useGraphOnRotation(): void {
  const updateFocusCount = useContext(FocusCountContext);
  useFocusEffect(
    useCallback(() => {
      updateFocusCount((count) => count + 1);
      return () => updateFocusCount((count) => count - 1);
    }, [updateFocusCount]),
  );
}

/** Returns a function that shows the graph in landscape, even when rotation is locked. */
export function useOpenGraph(): () => void {
  return useContext(OpenGraphContext);
}

function FullScreenGraph({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useBackButton(onClose, true);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      role="dialog"
      aria-label="Weight graph"
      style={[
        styles.graph,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View style={styles.graphContent}>
        <WeightTrend action={<IconButton icon="close" label="Close graph" onPress={onClose} />} />
      </View>
    </View>
  );
}

/** Owns the orientation lock, and covers `children` with the graph without unmounting them. */
export function GraphRotationProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { orientation } = useServices();
  const isLandscape = useIsPhoneLandscape();
  const [focusCount, setFocusCount] = useState(0);
  const [forcedMode, setForcedMode] = useState<OrientationMode | null>(null);
  const canRotate = !useHasOverlay() && focusCount > 0;
  // Leaving the screen, such as through a tapped reminder, closes a graph opened by the button.
  if (!canRotate && forcedMode !== null) setForcedMode(null);

  const mode = canRotate ? (forcedMode ?? 'automatic') : 'portrait';

  const isGraphVisible = mode === 'landscape' || (mode === 'automatic' && isLandscape);

  useEffect(() => {
    void orientation.setMode(mode);
  }, [mode, orientation]);

  useEffect(() => {
    if (forcedMode !== 'portrait') return;
    const timer = setTimeout(() => setForcedMode(null), PORTRAIT_HOLD_MS);
    return () => clearTimeout(timer);
  }, [forcedMode]);

  return (
    <FocusCountContext value={setFocusCount}>
      <View collapsable={false} aria-hidden={isGraphVisible} style={styles.content}>
        <OpenGraphContext value={() => setForcedMode('landscape')}>{children}</OpenGraphContext>
      </View>
      {isGraphVisible && <FullScreenGraph onClose={() => setForcedMode('portrait')} />}
    </FocusCountContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { flex: 1 },
  graph: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
  graphContent: { flex: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
