import {FlashList} from '@shopify/flash-list';
import {SCREEN_PADDING} from './Screen';
import {usePullToRefresh} from './usePullToRefresh';

// The default keeps the visible rows in place, which scrolls the hero away when rows are inserted.
const SCROLL_ANCHORING = {disabled: true};

const getItemKey = item => item.id;
const getItemType = item => item.type;

/** A screen's FlashList whose `data` mixes headings and rows, each `{id, type, ...}`. */
export function SectionedList({onRefresh, ...listProps}) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FlashList
      keyExtractor={getItemKey}
      getItemType={getItemType}
      contentContainerStyle={SCREEN_PADDING}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...refreshProps}
      {...listProps}
    />
  );
}
