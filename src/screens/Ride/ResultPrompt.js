import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {formatRideStart, getRideTitle} from '../../components/rides/rideText';
import {useToday} from '../../data/hooks/useClock';
import {joinDetails} from '../../i18n/format';

export function ResultPrompt({ride}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Card>
      <ListRow
        title={t('list.resultPrompt')}
        subtitle={joinDetails(getRideTitle(ride), formatRideStart(ride, today))}
        trailing={
          <Button
            isCompact
            variant="inverse"
            label={t('result.title')}
            onPress={() => navigation.navigate('LogResult', {rideId: ride.id})}
          />
        }
      />
    </Card>
  );
}
