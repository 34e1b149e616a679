import { useContext, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, fonts, radii, sizes, spacing } from '../../theme';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { FieldScrollerContext } from './useFocusedFieldScroll';

export const useFieldStyles = createStyleHook((colors) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 160,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
}));

/** Scrolls into view when it appears, so that a refused save is never silent. */
export function FieldError({ message }: { message?: string }) {
  const fieldScroller = useContext(FieldScrollerContext);
  const containerRef = useRef<View>(null);
  return message ? (
    <View
      ref={containerRef}
      collapsable={false}
      onLayout={() => fieldScroller?.scrollIntoView(containerRef.current)}
    >
      <Text role="alert" aria-live="polite" preset="secondary" color="danger">
        {message}
      </Text>
    </View>
  ) : null;
}

interface FieldProps {
  label: string;
  /** Right-aligned beside the label, such as a character count. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error below. */
export function Field({ label, hint, error, children }: FieldProps) {
  return (
    <Column gap="xs">
      <Row>
        <Text fill preset="label" color="textSecondary">
          {label}
        </Text>
        {hint ? (
          <Text preset="secondary" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </Row>
      {children}
      <FieldError message={error} />
    </Column>
  );
}
