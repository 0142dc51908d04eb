import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../i18n/format';
import {Button} from '../Button';
import {Card} from '../Card';
import {ListRow} from '../ListRow';
import {formatRideStart, getRideTitle} from './rideText';

/** `ride` may also be a whole event. */
export function ResultPrompt({ride, today}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const handlePress = () =>
    ride.parts
      ? navigation.navigate('Event', {eventId: ride.id})
      : navigation.navigate('LogResult', {rideId: ride.id});
  return (
    <Card>
      <ListRow
        title={t('list.resultPrompt')}
        subtitle={joinDetails(getRideTitle(ride), formatRideStart(ride, today))}
        trailing={
          <Button isCompact variant="inverse" label={t('result.title')} onPress={handlePress} />
        }
      />
    </Card>
  );
}
