import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Footer } from './Footer';
import { FieldScrollerContext, useFocusedFieldScroll } from './form/useFocusedFieldScroll';
import { useBottomInset } from './useBottomInset';

interface ScrollContentProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a screen or sheet. */
export function ScrollContent({ footer, children }: ScrollContentProps) {
  const bottomInset = useBottomInset();
  const scrollRef = useRef<ScrollView>(null);
  const { contentRef, fieldScroller, scrollProps } = useFocusedFieldScroll((y) =>
    scrollRef.current?.scrollTo({ y }),
  );
  return (
    <>
      <ScrollView ref={scrollRef} {...scrollProps}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) }]}
        >
          <FieldScrollerContext value={fieldScroller}>{children}</FieldScrollerContext>
        </View>
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
