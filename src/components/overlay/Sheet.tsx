import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, radii, spacing } from '../../theme';
import { Button, type Action } from '../Button';
import { IconButton } from '../IconButton';
import { ScrollContent } from '../ScrollContent';
import { Row } from '../Stack';
import { COMPACT_FONT_SCALE, Text } from '../Text';
import { useConfirmDiscard } from './Dialog';
import { OverlayFrame, useOverlayProgress } from './OverlayFrame';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  /** When true, dismissing asks for confirmation first. */
  isDirty?: boolean;
  /** Adds a footer with Cancel and this action. */
  submitAction?: Action;
  /** Adds a header button, named by `label`, that closes the sheet and runs the action. */
  deleteAction?: Action;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({
  title,
  isDirty,
  submitAction,
  deleteAction,
  onClose,
  children,
}: SheetProps) {
  const styles = useStyles();
  const confirmDiscard = useConfirmDiscard();
  const marginTop = useSafeAreaInsets().top + spacing.sm;
  const windowHeight = useWindowDimensions().height;
  const progress = useOverlayProgress();
  const dragOffset = useSharedValue(0);
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  async function dismissSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0));
      if (event.translationY > DISMISS_DRAG_DISTANCE) void dismissSheet();
    });

  const footer = submitAction && (
    <Row gap="sm">
      <Button label="Cancel" variant="secondary" grow={1} onPress={dismissSheet} />
      <Button {...submitAction} grow={2} />
    </Row>
  );

  return (
    <OverlayFrame progress={progress} justify="flex-end" onDismiss={dismissSheet}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { marginTop }, panelStyle]}
        onAccessibilityEscape={dismissSheet}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row gap="sm">
              <Text
                fill
                role="heading"
                preset="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {title}
              </Text>
              {deleteAction && (
                <IconButton
                  icon="trash-can-outline"
                  color="danger"
                  label={deleteAction.label}
                  onPress={() => {
                    onClose();
                    deleteAction.onPress();
                  }}
                />
              )}
              <IconButton icon="close" label="Close" onPress={dismissSheet} />
            </Row>
          </View>
        </GestureDetector>
        <ScrollContent footer={footer}>{children}</ScrollContent>
      </Animated.View>
    </OverlayFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.summary,
    borderTopRightRadius: radii.summary,
    backgroundColor: colors.background,
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
