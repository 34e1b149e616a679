import { StyleSheet } from 'react-native';

import { radii, spacing, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Gray when omitted. */
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

export function Badge({ label, tone, icon, isLarge }: BadgeProps) {
  const colors = useColors();
  const color = tone ?? 'textSecondary';
  const backgroundColor = colors[tone ? (`${tone}Tint` as const) : 'backgroundMuted'];
  return (
    <Row gap="xs" style={[isLarge ? styles.large : styles.small, { backgroundColor }]}>
      {icon && <Icon name={icon} size={isLarge ? 15 : 12} color={color} />}
      <Text preset={isLarge ? 'label' : 'caption'} color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  small: { borderRadius: radii.pill, paddingHorizontal: spacing.sm, paddingVertical: 2 },
  large: { borderRadius: radii.pill, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
