import {useEffect, useEffectEvent, useRef, useState} from 'react';

const NEWEST_ROW_THRESHOLD = 120;
const SCROLL_ANCHORING = {minIndexForVisible: 0, autoscrollToTopThreshold: NEWEST_ROW_THRESHOLD};

/**
 * Scrolls an inverted list, where offset 0 shows `newestRow`. It follows new messages unless the
 * rider is reading older ones, and always follows a message that the rider has just sent.
 */
export function useChatScroll(newestRow) {
  const listRef = useRef(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  const scrollToNewest = () => listRef.current?.scrollToOffset({offset: 0, animated: false});
  const followNewestRow = useEffectEvent(() => {
    if (!isScrolledBack || newestRow?.delivery === 'pending') {
      scrollToNewest();
    }
  });
  useEffect(() => followNewestRow(), [newestRow?.key]);

  const listProps = {
    ref: listRef,
    inverted: true,
    maintainVisibleContentPosition: SCROLL_ANCHORING,
    onScroll: event => setIsScrolledBack(event.nativeEvent.contentOffset.y > NEWEST_ROW_THRESHOLD),
  };
  return {listProps, isScrolledBack, scrollToNewest};
}
