import { createContext, useRef } from 'react';
import type { ScrollViewProps, View } from 'react-native';

import { spacing } from '../../theme';

interface FieldScroller {
  /** A field passes its container on focus, and null on blur. */
  setFocusedField(field: View | null): void;
  scrollIntoView(view: View | null): void;
}

/** Null outside a scroll view. */
export const FieldScrollerContext = createContext<FieldScroller | null>(null);

/**
 * Keeps the focused field inside the viewport of a scroll view when the keyboard shrinks it.
 * Attach `contentRef` to a view at offset 0 that contains the fields.
 */
export function useFocusedFieldScroll(scrollToOffset: (offset: number) => void) {
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollIntoView(view: View | null) {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + spacing.md - viewport.height;
      const offset = Math.min(top, Math.max(minOffset, viewport.offset));
      if (offset !== viewport.offset) scrollToOffset(offset);
    });
  }

  function setFocusedField(field: View | null) {
    fieldRef.current = field;
    scrollIntoView(fieldRef.current);
  }

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll(event) {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout(event) {
      viewportRef.current.height = event.nativeEvent.layout.height;
      scrollIntoView(fieldRef.current);
    },
  } satisfies ScrollViewProps;

  return { contentRef, fieldScroller: { setFocusedField, scrollIntoView }, scrollProps };
}
