import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface HeaderProps {
  title?: string;
  /** Icon buttons. */
  children?: ReactNode;
}

/** The header of a tab's screen. */
export function LargeHeader({ title, overline, children }: HeaderProps & { overline: string }) {
  return (
    <Row gap="sm" style={styles.header}>
      <Column fill>
        <Text
          preset="secondary"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {overline}
        </Text>
        <Text role="heading" preset="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** The header of a pushed screen. */
export function BackHeader({ title, children }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <Row gap="sm" justify="space-between" style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
      {title ? (
        <Text
          fill
          role="heading"
          preset="section"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
      ) : null}
      <Row gap="sm" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" preset="section" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  actions: { minWidth: sizes.touchTarget },
  sectionTitle: { marginTop: spacing.xs },
});
