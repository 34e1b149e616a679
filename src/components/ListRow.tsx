import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A string is rendered as secondary text. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, trailing, hasChevron, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column fill>
        <Text preset="row">{title}</Text>
        {subtitle ? (
          <Text preset="secondary" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {typeof trailing === 'string' ? (
        <Text preset="secondary" color="textSecondary" align="right" style={styles.trailingText}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {hasChevron && <Icon name="chevron-right" size={20} color="borderStrong" />}
    </>
  );
  return onPress ? (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  trailingText: { maxWidth: '45%' },
});
