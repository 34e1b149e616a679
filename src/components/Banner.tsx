import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useColors, type Tone } from '../theme';
import { TextButton, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BannerProps {
  message: string;
  /** Gray when omitted. */
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, tone, icon, action }: BannerProps) {
  const colors = useColors();
  const backgroundColor = colors[tone ? (`${tone}Tint` as const) : 'backgroundMuted'];
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor }]}>
      {icon && <Icon name={icon} size={18} color={tone ?? 'primary'} />}
      <Text fill preset="secondary" color={tone} aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.touchTarget, paddingHorizontal: 14, borderRadius: radii.field },
  message: { paddingVertical: spacing.xs },
});
