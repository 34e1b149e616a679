import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';

import { createStyleHook, radii, shadows, sizes, spacing } from '../theme';
import { TextButton, type Action } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { useTabBarOffset } from './useBottomInset';

const VISIBILITY_MS = { withAction: 7000, withoutAction: 4000 };

interface ToastProps {
  message: string;
  action?: Action;
}

export function showToast(message: string, action?: Action): void {
  const props: ToastProps = { message, action };
  const visibilityTime = action ? VISIBILITY_MS.withAction : VISIBILITY_MS.withoutAction;
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  ToastMessage.show({ type: 'message', props, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  ToastMessage.hide();
}

function Toast({ message, action }: ToastProps) {
  const styles = useStyles();
  return (
    <Row style={styles.toast}>
      <Text fill color="onToast" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="toastAction"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const toastConfig: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <Toast {...props} />,
};

type UpdateHeights = (update: (heights: number[]) => number[]) => void;
const ClearanceContext = createContext<UpdateHeights>(() => undefined);

/** Keeps toasts at least `height` above the bottom of the window while the caller is mounted. */
export function useToastClearance(height: number): void {
  const updateHeights = useContext(ClearanceContext);
  useEffect(() => {
    updateHeights((heights) => [...heights, height]);
    return () =>
      updateHeights((heights) => heights.filter((_, index) => index !== heights.indexOf(height)));
  }, [height, updateHeights]);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [heights, setHeights] = useState<number[]>([]);
  const clearance = Math.max(useTabBarOffset() + sizes.tabBar, ...heights) + spacing.sm;
  return (
    <ClearanceContext value={setHeights}>
      {children}
      <ToastMessage
        config={toastConfig}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={clearance}
      />
    </ClearanceContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.button,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  message: { paddingVertical: spacing.md, fontSize: 14, lineHeight: 20 },
}));
