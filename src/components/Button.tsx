import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useColors, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** As high as an icon button, for headers. */
  isCompact?: boolean;
  /** The button's share of the free width of a row. */
  grow?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  grow,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], flexGrow: grow },
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        preset="strong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps extends Action {
  icon?: IconName;
  color?: ColorName;
  accessibilityLabel?: string;
}

export function TextButton({ label, icon, color = 'primary', ...props }: TextButtonProps) {
  return (
    <Touchable style={styles.textButton} {...props}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text
        preset="strong"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.label, styles.textButtonLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    flexShrink: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  textButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  textButtonLabel: { fontSize: 14 },
});
