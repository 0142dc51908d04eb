import {useIsFocused} from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {Skeleton} from '../../components/Skeleton';
import {Spinner} from '../../components/Spinner';
import {Column} from '../../components/Stack';
import {useChatHistory, useReadMarker} from '../../data/hooks/groups/useChat';
import {useToday} from '../../data/hooks/useClock';
import {createStyleHook, SPACING} from '../../theme';
import {ChatRow} from './ChatRow';
import {EmptyChat} from './EmptyChat';
import {MessageActionsSheet} from './MessageActionsSheet';
import {useChatScroll} from './useChatScroll';

const getRowKey = row => row.key;

/** An inverted FlatList opens exactly at the newest message; FlashList estimates that offset. */
export function ChatThread({group, onInvite}) {
  const {t} = useTranslation('groups');
  const styles = useStyles();
  const today = useToday();
  const {rows, query} = useChatHistory(group.id);
  const [selectedKey, setSelectedKey] = useState(null);
  const {listProps, isScrolledBack, scrollToNewest} = useChatScroll(rows[0]);
  useReadMarker(group.id, useIsFocused());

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

  return (
    <Column isFlexible style={styles.thread}>
      <FlatList
        {...listProps}
        role="log"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={12}
        windowSize={7}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListFooterComponent={
          query.hasNextPage ? (
            <View style={styles.olderMessages}>
              {query.error ? (
                <ErrorBanner error={query.error} onRetry={loadOlderMessages} />
              ) : (
                <Spinner />
              )}
            </View>
          ) : null
        }
        onEndReached={query.hasNextPage ? loadOlderMessages : undefined}
        onEndReachedThreshold={1}
      />
      {isScrolledBack ? (
        <View style={styles.latestButton}>
          <IconButton
            isPrimary
            icon={ArrowDown}
            label={t('chat.scrollToLatest')}
            onPress={scrollToNewest}
          />
        </View>
      ) : null}
      {selectedRow ? (
        <MessageActionsSheet
          message={selectedRow}
          isOwner={group.isOwner}
          onClose={() => setSelectedKey(null)}
        />
      ) : null}
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  thread: {borderTopWidth: 1, borderTopColor: colors.separator},
  placeholder: {justifyContent: 'center', paddingHorizontal: SPACING.lg, overflow: 'hidden'},
  list: {paddingHorizontal: SPACING.lg},
  olderMessages: {minHeight: 52, justifyContent: 'center'},
  latestButton: {position: 'absolute', bottom: SPACING.sm, alignSelf: 'center'},
}));
