import {FlashList} from '@shopify/flash-list';
import {SCREEN_PADDING} from './Screen';
import {usePullToRefresh} from './usePullToRefresh';

// The default keeps the visible rows in place, which scrolls the hero away when rows are inserted.
const SCROLL_ANCHORING = {disabled: true};
// About three rows beyond each edge, which bounds the cost of opening a long list.
const DRAW_DISTANCE = 200;

const getItemKey = item => item.id;
const getItemType = item => item.type;

/** A screen's FlashList of items with an `id`, and a `type` where headings and rows are mixed. */
export function SectionedList({onRefresh, ...listProps}) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FlashList
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={SCREEN_PADDING}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...refreshProps}
      {...listProps}
    />
  );
}
