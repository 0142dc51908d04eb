import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {SectionedList} from '../../components/SectionedList';
import {Skeleton} from '../../components/Skeleton';
import {useAllEvents} from '../../data/hooks/events/useEventRecords';
import {useOfferedActivities} from '../../data/hooks/recordings/useRecordings';
import {useAllRides} from '../../data/hooks/rides/useRideRecords';
import {useNow} from '../../data/hooks/useClock';
import {useIsHistoryLoaded} from '../../data/hooks/useRecords';
import {useRefresh} from '../../data/hooks/useRefresh';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {toLocalDate} from '../../domain/dates';
import {formatDate} from '../../i18n/format';
import {createListItems} from './createListItems';
import {describeMonth} from './describeMonth';
import {RideListItem} from './RideListItem';

const renderItem = ({item}) => <RideListItem item={item} />;

export function RideScreen({navigation}) {
  const {t} = useTranslation('rides');
  const rides = useAllRides();
  const events = useAllEvents();
  const offerCount = useOfferedActivities().length;
  const now = useNow();
  const units = useUnits();
  const isHistoryLoaded = useIsHistoryLoaded();
  const refreshData = useRefresh();
  const items = useMemo(
    () => createListItems({rides, events, offerCount, now, isHistoryLoaded}),
    [rides, events, offerCount, now, isHistoryLoaded],
  );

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
      <SectionedList
        data={items}
        renderItem={renderItem}
        ListFooterComponent={isHistoryLoaded ? null : <Skeleton count={3} />}
        onRefresh={refreshData}
      />
    </Screen>
  );
}
