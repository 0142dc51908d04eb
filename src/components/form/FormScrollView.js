import {createContext, useCallback, useMemo, useRef} from 'react';
import {ScrollView} from 'react-native';

// The margin for a field's label above its control, and for its error below.
const FIELD_MARGIN = 48;

/** `{scrollToView(view), focusedInputRef}` of the enclosing FormScrollView. */
export const FormScrollContext = createContext({scrollToView() {}, focusedInputRef: {}});

/** A ScrollView that keeps the focused input visible when the keyboard reduces its height. */
export function FormScrollView({children, ...props}) {
  const scrollViewRef = useRef(null);
  const focusedInputRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: Infinity});

  const scrollToView = useCallback((view, {canScrollUp = true} = {}) => {
    const scrollView = scrollViewRef.current;
    view?.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + FIELD_MARGIN - viewport.height;
      const maxOffset = Math.max(0, top - FIELD_MARGIN);
      if (viewport.offset < minOffset) {
        scrollView.scrollTo({y: Math.min(minOffset, top), animated: false});
      } else if (canScrollUp && viewport.offset > maxOffset) {
        scrollView.scrollTo({y: maxOffset, animated: false});
      }
    });
  }, []);
  const context = useMemo(() => ({scrollToView, focusedInputRef}), [scrollToView]);

  const handleLayout = ({nativeEvent: {layout}}) => {
    viewportRef.current.height = layout.height;
    // A rider who scrolled past the input, to its search results for example, stays there.
    scrollToView(focusedInputRef.current, {canScrollUp: false});
  };
  const handleScroll = ({nativeEvent: {contentOffset}}) => {
    viewportRef.current.offset = contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...props}>
      <FormScrollContext value={context}>{children}</FormScrollContext>
    </ScrollView>
  );
}
