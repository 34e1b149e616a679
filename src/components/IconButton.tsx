import { createStyleHook, radii, sizes, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  outlined: 'text',
  primary: 'onPrimary',
  plain: 'textSecondary',
  summary: 'onSummary',
} satisfies Record<string, ColorName>;

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant]]} {...props}>
      <Icon name={icon} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
  summary: { backgroundColor: colors.summaryMuted },
}));
