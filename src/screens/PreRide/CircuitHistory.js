import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {useHasLargeText} from '../../components/fontScale';
import {ListRow} from '../../components/ListRow';
import {formatLapGap, formatLapTime} from '../../components/recordings/recordingText';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useEarlierCircuitRides} from '../../data/hooks/recordings/useRecordings';
import {useToday} from '../../data/hooks/useClock';
import {getRideDate} from '../../domain/rides/rides';
import {summarizeMotos} from '../../domain/tracks/lapStatistics';
import {formatNumber, formatRelativeDay, joinDetails} from '../../i18n/format';

const MAX_RIDE_COUNT = 5;

/** The latest earlier rides on `circuit`, with each one's best lap against that of `motos`. */
export function CircuitHistory({ride, circuit, motos}) {
  const {t} = useTranslation('recordings');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const earlierRides = useEarlierCircuitRides(ride, circuit).slice(0, MAX_RIDE_COUNT);
  if (earlierRides.length === 0) {
    return null;
  }

  const ownBestSec = summarizeMotos(motos).bestSec;
  return (
    <CardList>
      <Text role="heading" variant="overline" color="secondaryText">
        {t('laps.history')}
      </Text>
      {earlierRides.map(({ride: earlierRide, lapCount, bestSec, fadeSec}) => (
        <ListRow
          key={earlierRide.id}
          title={formatRelativeDay(getRideDate(earlierRide), today)}
          subtitle={joinDetails(
            t('laps.count', {count: lapCount}),
            fadeSec !== null && t('laps.fadeTime', {seconds: formatNumber(fadeSec, 1)}),
          )}
          trailing={
            <Column align={hasLargeText ? 'flex-start' : 'flex-end'}>
              <Text variant="rowTitle">{formatLapTime(bestSec)}</Text>
              <Text variant="caption" color="secondaryText">
                {formatLapGap(bestSec - ownBestSec)}
              </Text>
            </Column>
          }
          onPress={() => navigation.push('PreRide', {rideId: earlierRide.id})}
        />
      ))}
    </CardList>
  );
}
