import { createContext, useCallback, useEffect, useRef } from 'react';
import { type HostInstance, Keyboard, type ScrollView, TextInput, type View } from 'react-native';

import { sizes } from '@/lib/theme/tokens';

/** Space left above a field, so that its label and some context stay visible. */
const TOP_MARGIN = 2 * sizes.row;

type ScrollToField = (field: Pick<HostInstance, 'measureLayout'> | null) => void;

export const ScrollToFieldContext = createContext<ScrollToField>(() => undefined);

/**
 * Scrolls the focused input into view once the keyboard is open. `scrollRef` goes on the scroll
 * view and `contentRef` on a view that wraps all of its content.
 */
export function useFieldScroll<Scroller extends Pick<ScrollView, 'scrollTo'>>() {
  const scrollRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useCallback<ScrollToField>((field) => {
    if (!contentRef.current) return;
    field?.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top - TOP_MARGIN) });
    });
  }, []);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToField(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToField]);
  return { scrollRef, contentRef, scrollToField };
}
