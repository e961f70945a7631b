import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { spacing } from '@/theme';
import { getRevealOffset } from './sheetHeights';

export type ViewElement = ComponentRef<typeof View>;

interface KeepInView {
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  contentRef: RefObject<ViewElement | null>;
  onScroll: ScrollViewProps['onScroll'];
}

/** Scrolls `element` into view when it is another one, or when either height changes. */
export function useKeepInView(
  element: ViewElement | null,
  visibleHeight: number,
  contentHeight: number,
): KeepInView {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewElement>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    if (!element || !contentRef.current || visibleHeight === 0) return;
    element.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const range = { top: top - spacing.sm, bottom: top + height + spacing.sm };
      const y = getRevealOffset(range, scrollOffset.current, visibleHeight);
      if (y !== scrollOffset.current) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }, [element, visibleHeight, contentHeight]);

  return {
    scrollRef,
    contentRef,
    onScroll({ nativeEvent }) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
