import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../Banner';
import {EmptyState} from '../EmptyState';
import {Skeleton} from '../Skeleton';
import {Text} from '../Text';
import {FoodList} from './FoodList';
import {formatCredit} from './foodText';

/** `search` is the result of useFoodSearch. The remaining props are those of FoodList. */
export function SearchResults({search, emptyMessage, ...listProps}) {
  const {t} = useTranslation('food');
  const {savedFoods, databaseFoods, isLoading, isOffline, error, refetch} = search;
  const footnote = isOffline ? t('search.offline') : formatCredit(databaseFoods);

  if (!isLoading && !error && savedFoods.length + databaseFoods.length === 0) {
    return <EmptyState icon={SearchX} title={t('search.noMatchTitle')} message={emptyMessage} />;
  }
  return (
    <>
      <FoodList title={t('search.saved')} foods={savedFoods} {...listProps} />
      <FoodList
        title={t('search.database')}
        foods={databaseFoods}
        isLoading={isLoading}
        {...listProps}
      />
      {isLoading && databaseFoods.length === 0 ? <Skeleton count={5} height={60} /> : null}
      {isOffline ? null : <ErrorBanner error={error} onRetry={refetch} />}
      {footnote ? (
        <Text variant="caption" color="secondaryText" align="center">
          {footnote}
        </Text>
      ) : null}
    </>
  );
}
