import {FlashList} from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {Skeleton} from '../../components/Skeleton';
import {Spinner} from '../../components/Spinner';
import {Column} from '../../components/Stack';
import {useChatHistory, useReadMarker} from '../../data/hooks/useChat';
import {useToday} from '../../data/hooks/useClock';
import {SPACING} from '../../theme';
import {ChatRow} from './ChatRow';
import {EmptyChat} from './EmptyChat';
import {MessageActionsSheet} from './MessageActionsSheet';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const getRowKey = row => row.key;

export function ChatThread({group, listRef, onInvite}) {
  const {t} = useTranslation('groups');
  const today = useToday();
  const {rows, query} = useChatHistory(group.id);
  const [selectedKey, setSelectedKey] = useState(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  useReadMarker(group.id);

  const renderRow = useCallback(
    ({item}) => <ChatRow row={item} today={today} onSelect={setSelectedKey} />,
    [today],
  );

  if (rows.length === 0) {
    return (
      <Column isFlexible style={styles.placeholder}>
        {query.isPending ? <Skeleton height={44} count={3} /> : null}
        {query.data ? (
          <EmptyChat group={group} onInvite={onInvite} />
        ) : (
          <ErrorBanner error={query.error} onRetry={query.refetch} />
        )}
      </Column>
    );
  }

  const selectedRow = selectedKey && rows.find(row => row.key === selectedKey);

  const loadOlderMessages = () => query.fetchNextPage({cancelRefetch: false});
  const handleScroll = ({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) =>
    setIsScrolledBack(contentSize.height - contentOffset.y > 2 * layoutMeasurement.height);

  return (
    <Column isFlexible>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          query.hasNextPage ? (
            <View style={styles.listHeader}>
              {query.error ? (
                <ErrorBanner error={query.error} onRetry={loadOlderMessages} />
              ) : (
                <Spinner />
              )}
            </View>
          ) : null
        }
        onStartReached={query.hasNextPage ? loadOlderMessages : undefined}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
      />
      {isScrolledBack ? (
        <View style={styles.latestButton}>
          <IconButton
            isPrimary
            icon={ArrowDown}
            label={t('chat.scrollToLatest')}
            onPress={() => listRef.current.scrollToEnd()}
          />
        </View>
      ) : null}
      {selectedRow ? (
        <MessageActionsSheet message={selectedRow} onClose={() => setSelectedKey(null)} />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: {justifyContent: 'center', paddingHorizontal: SPACING.lg, overflow: 'hidden'},
  list: {paddingHorizontal: SPACING.lg},
  listHeader: {minHeight: 52, justifyContent: 'center'},
  latestButton: {position: 'absolute', bottom: SPACING.sm, alignSelf: 'center'},
});
