import {FlashList} from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen, SCREEN_PADDING} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {usePullToRefresh} from '../../components/usePullToRefresh';
import {useNow} from '../../data/hooks/useClock';
import {useIsHistoryLoaded} from '../../data/hooks/useRecords';
import {useRefresh} from '../../data/hooks/useRefresh';
import {useAllRides} from '../../data/hooks/useRideRecords';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {toLocalDate} from '../../domain/dates';
import {formatDate} from '../../i18n/format';
import {createListItems} from './createListItems';
import {describeMonth} from './describeMonth';
import {RideListItem} from './RideListItem';

// The default would keep the visible rows in place and push a newly added ride off screen.
const SCROLL_ANCHORING = {disabled: true};

const getItemKey = item => item.key;
const getItemType = item => item.type;
const renderItem = ({item}) => <RideListItem item={item} />;

export function RideScreen({navigation}) {
  const {t} = useTranslation('rides');
  const rides = useAllRides();
  const now = useNow();
  const units = useUnits();
  const isHistoryLoaded = useIsHistoryLoaded();
  const refreshProps = usePullToRefresh(useRefresh());
  const items = useMemo(() => createListItems(rides, now), [rides, now]);

  const currentMonth = toLocalDate(now).slice(0, 7);
  const monthRides = rides.filter(ride => ride.dateTime.startsWith(currentMonth));

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          overline={describeMonth(formatDate(now, 'month'), monthRides, units)}
          title={t('tabs.Ride')}>
          <IconButton
            icon={Trophy}
            label={t('races.title')}
            onPress={() => navigation.navigate('RaceHistory')}
          />
          <IconButton
            isPrimary
            icon={Plus}
            label={t('edit.addTitle')}
            onPress={() => navigation.navigate('EditRide')}
          />
        </TabHeader>
      }>
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        contentContainerStyle={SCREEN_PADDING}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListFooterComponent={isHistoryLoaded ? null : <Skeleton count={3} />}
        {...refreshProps}
      />
    </Screen>
  );
}
