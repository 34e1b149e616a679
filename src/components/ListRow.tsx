import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { COMPACT_FONT_SCALE, Text } from './Text';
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
  const { fontScale } = useWindowDimensions();
  const isText = typeof trailing === 'string';
  // With a large system font there is no room for text beside the title.
  const isStacked = isText && fontScale > COMPACT_FONT_SCALE;
  const trailingElement = isText ? (
    <Text preset="secondary" color="textSecondary" style={!isStacked && styles.trailingText}>
      {trailing}
    </Text>
  ) : (
    trailing
  );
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
        {isStacked && trailingElement}
      </Column>
      {!isStacked && trailingElement}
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
  trailingText: { maxWidth: '45%', textAlign: 'right' },
});
