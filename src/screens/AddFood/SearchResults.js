import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {formatCredit} from '../../components/food/foodText';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useFoodSearch} from '../../data/hooks/food/useFoodSearch';
import {useIsOffline} from '../../data/hooks/useIsOffline';
import {FoodList} from './FoodList';

export function SearchResults({query, listProps, onDescribe}) {
  const {t} = useTranslation('food');
  const {savedFoods, databaseFoods, isLoading, error, refetch} = useFoodSearch(query);
  // The screen has its own offline banner, and the search runs again on reconnection.
  const isOfflineError = useIsOffline() && error?.code === 'offline';
  const footnote = isOfflineError ? t('search.offline') : formatCredit(databaseFoods);

  if (!isLoading && !error && savedFoods.length + databaseFoods.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('search.noMatchTitle')}
        message={t('search.noMatchMessage')}>
        <Button icon={Sparkles} label={t('search.estimate')} onPress={() => onDescribe(query)} />
      </EmptyState>
    );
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
      {isOfflineError ? null : <ErrorBanner error={error} onRetry={refetch} />}
      {footnote ? (
        <Text variant="caption" color="secondaryText" align="center">
          {footnote}
        </Text>
      ) : null}
    </>
  );
}
