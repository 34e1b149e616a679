import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Footer } from './Footer';
import { FieldScrollerContext, useFocusedFieldScroll } from './form/useFocusedFieldScroll';
import { useBottomInset } from './useBottomInset';

export function ListGap() {
  return <View style={styles.gap} />;
}

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'ListHeaderComponent'> {
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  footer?: ReactNode;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: string;
  /** The infinite query whose next page loads as the end of the list approaches. */
  pagedQuery?: { hasNextPage: boolean; fetchNextPage: () => unknown };
}

/** The body of a screen whose rows are virtualized. */
export function ScreenList<Item>({
  header,
  footer,
  scrollResetKey,
  pagedQuery,
  ...props
}: ScreenListProps<Item>) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  const { contentRef, fieldScroller, scrollProps } = useFocusedFieldScroll((offset) =>
    listRef.current?.scrollToOffset({ offset, animated: true }),
  );
  useEffect(() => listRef.current?.scrollToTop(), [scrollResetKey]);

  return (
    <>
      <FlashList
        ref={listRef}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: spacing.lg + (footer ? 0 : bottomInset),
        }}
        ListHeaderComponent={
          header ? (
            <View ref={contentRef} collapsable={false} style={styles.header}>
              <FieldScrollerContext value={fieldScroller}>{header}</FieldScrollerContext>
            </View>
          ) : null
        }
        onEndReachedThreshold={2}
        // A hidden list can measure every row as 0 high, and would then load page after page.
        onEndReached={() =>
          navigation.isFocused() && pagedQuery?.hasNextPage && pagedQuery.fetchNextPage()
        }
        {...scrollProps}
        {...props}
      />
      {footer ? <Footer>{footer}</Footer> : null}
    </>
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.sm },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
