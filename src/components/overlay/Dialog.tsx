import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyleHook, radii, spacing } from '../../theme';
import { Button } from '../Button';
import { Row } from '../Stack';
import { Text } from '../Text';
import { OverlayFrame, useOverlayProgress } from './OverlayFrame';
import { useOpenOverlay } from './OverlayProvider';

interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogProps extends DialogOptions {
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog(props: DialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, children } = props;
  const styles = useStyles();
  const progress = useOverlayProgress();
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));
  return (
    <OverlayFrame progress={progress} justify="center" onDismiss={props.onCancel}>
      <Animated.View
        role="alertdialog"
        aria-modal
        onAccessibilityEscape={props.onCancel}
        aria-label={title}
        style={[styles.panel, panelStyle]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" preset="heading">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
          <Row wrap gap="sm" style={styles.buttons}>
            <Button label={cancelLabel} variant="secondary" grow={1} onPress={props.onCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              grow={1}
              onPress={props.onConfirm}
            />
          </Row>
        </ScrollView>
      </Animated.View>
    </OverlayFrame>
  );
}

/** Returns a function that shows a dialog and resolves to true if the user confirms it. */
export function useConfirm() {
  const openOverlay = useOpenOverlay();
  return async (options: DialogOptions): Promise<boolean> => {
    const isConfirmed = await openOverlay<boolean>((onClose) => (
      <Dialog {...options} onConfirm={() => onClose(true)} onCancel={() => onClose(false)} />
    ));
    return isConfirmed === true;
  };
}

/** Returns a function that resolves to true if the user agrees to discard unsaved edits. */
export function useConfirmDiscard() {
  const confirmAction = useConfirm();
  return () =>
    confirmAction({
      title: 'Discard your changes?',
      message: 'They haven’t been saved yet.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    maxHeight: '85%',
    marginHorizontal: spacing.lg,
    borderRadius: radii.summary,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.gutter },
  buttons: { marginTop: spacing.md },
}));
