import {useRef, type RefObject} from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Leaves space for the hint or error below a field. */
const INPUT_MARGIN = 48;

interface FocusedInputScroll<Scrollable> {
  scrollRef: RefObject<Scrollable | null>;
  /** Identifies the scroll view's only child. */
  contentRef: RefObject<View | null>;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Scrolls the focused input into view when the keyboard shortens a scroll view.
 * Android does this itself.
 */
export function useScrollToFocusedInput<
  Scrollable extends Pick<ScrollView, 'scrollTo'>,
>(): FocusedInputScroll<Scrollable> {
  const scrollRef = useRef<Scrollable>(null);
  const contentRef = useRef<View>(null);
  const previousHeight = useRef(0);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const hasShrunk = layout.height < previousHeight.current;
    previousHeight.current = layout.height;
    if (Platform.OS !== 'ios' || !hasShrunk || !contentRef.current) {
      return;
    }
    // The callback is not called for an input outside `contentRef`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + INPUT_MARGIN - layout.height;
        if (offset > 0) {
          scrollRef.current?.scrollTo({y: Math.min(offset, top)});
        }
      },
    );
  }

  return {scrollRef, contentRef, handleLayout};
}
