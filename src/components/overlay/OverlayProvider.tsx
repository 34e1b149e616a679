import { nanoid } from '@reduxjs/toolkit';
import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { durations } from '../../theme';
import { hideToast } from '../Toast';

/** The props of a sheet or dialog. `onClose` takes no result when the user cancels. */
export interface OverlayProps<Result = void> {
  onClose: (result?: Result) => void;
}

type OpenOverlay = <Result = void>(
  render: (onClose: OverlayProps<Result>['onClose']) => ReactNode,
) => Promise<Result | undefined>;

interface Overlay {
  key: string;
  element: ReactNode;
  isClosing: boolean;
}

const OpenOverlayContext = createContext<OpenOverlay | null>(null);
const HasOverlayContext = createContext(false);
const IsClosingContext = createContext(false);

/** Returns a function that shows a sheet or dialog and resolves with its result when it closes. */
export function useOpenOverlay(): OpenOverlay {
  const openOverlay = useContext(OpenOverlayContext);
  if (!openOverlay) throw new Error('useOpenOverlay requires an OverlayProvider ancestor');
  return openOverlay;
}

export function useHasOverlay(): boolean {
  return useContext(HasOverlayContext);
}

/** True during the exit animation of the enclosing overlay. */
export function useIsClosing(): boolean {
  return useContext(IsClosingContext);
}

/**
 * Renders sheets and dialogs as views above the navigator. Unlike native modals, they stack in
 * any order on both platforms and stay below toasts.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<Overlay[]>([]);

  const openOverlay = useCallback<OpenOverlay>((render) => {
    const key = nanoid();
    Keyboard.dismiss();
    hideToast();
    return new Promise((resolve) => {
      const element = render((result) => {
        Keyboard.dismiss();
        setOverlays((all) =>
          all.map((item) => (item.key === key ? { ...item, isClosing: true } : item)),
        );

        setTimeout(
          () => setOverlays((all) => all.filter((item) => item.key !== key)),
          durations.overlay,
        );
        resolve(result);
      });
      setOverlays((all) => [...all, { key, element, isClosing: false }]);
    });
  }, []);

  // `collapsable` keeps the native hierarchy unchanged when `aria-hidden` toggles.
  const topOverlay = overlays.filter((overlay) => !overlay.isClosing).at(-1);
  return (
    <OpenOverlayContext value={openOverlay}>
      <View collapsable={false} aria-hidden={topOverlay !== undefined} style={styles.content}>
        <HasOverlayContext value={topOverlay !== undefined}>{children}</HasOverlayContext>
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.key}
          collapsable={false}
          aria-hidden={overlay !== topOverlay}
          style={[StyleSheet.absoluteFill, overlay.isClosing && styles.closing]}
        >
          <IsClosingContext value={overlay.isClosing}>{overlay.element}</IsClosingContext>
        </View>
      ))}
    </OpenOverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'box-only' },
});
