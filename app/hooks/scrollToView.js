import { createContext, useCallback, useRef } from 'react';

import { spacing } from '../design-system/tokens';

/** Holds `scrollToView(view)`, with which a field reveals its error. */
export const ScrollToViewContext = createContext(null);

/** `contentRef` belongs on the scroll view's only child, with `collapsable={false}`. */
export function useScrollToView() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.xxl) });
    });
  }, []);

  return { scrollViewRef, contentRef, scrollToView };
}
