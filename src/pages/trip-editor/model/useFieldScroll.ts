import { useRef, type RefCallback, type RefObject } from 'react';
import type { View } from 'react-native';

import type { ScreenScrollRef } from '@/shared/ui';

import type { FieldName } from './form-values';

const TOP_MARGIN = 48;

export interface FieldScroll {
  scrollRef: RefObject<ScreenScrollRef | null>;
  /** The view that holds all fields. */
  contentRef: RefObject<View | null>;
  getAnchorRef: (field: FieldName) => RefCallback<View>;
  /** Scrolls to whichever of `fields` is highest on the screen. */
  scrollToFirst: (fields: readonly FieldName[]) => void;
}

export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<ScreenScrollRef>(null);
  const contentRef = useRef<View>(null);
  const anchorsRef = useRef(new Map<FieldName, View | null>());

  function measureTop(field: FieldName): Promise<number> {
    const anchor = anchorsRef.current.get(field);
    const content = contentRef.current;
    if (!anchor || !content) return Promise.resolve(Infinity);
    return new Promise((resolve) => anchor.measureLayout(content, (_left, top) => resolve(top)));
  }

  async function scrollToHighest(fields: readonly FieldName[]): Promise<void> {
    const top = Math.min(...(await Promise.all(fields.map(measureTop))));
    if (Number.isFinite(top)) scrollRef.current?.scrollTo({ y: Math.max(top - TOP_MARGIN, 0) });
  }

  return {
    scrollRef,
    contentRef,
    getAnchorRef: (field) => (view) => void anchorsRef.current.set(field, view),
    // The messages, and any group that opens to show one, are laid out by the next frame.
    scrollToFirst: (fields) => void requestAnimationFrame(() => void scrollToHighest(fields)),
  };
}
