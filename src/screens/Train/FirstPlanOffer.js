import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Row} from '../../components/Stack';
import {useCalendarRaces} from '../../data/hooks/events/useEventRecords';
import {useIsSetupOfferSkipped} from '../../data/hooks/season/useIsSetupOfferSkipped';
import {useRecords} from '../../data/hooks/useRecords';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {findGoalRace} from '../../domain/events/racePriorities';
import {findFirstPlanDate} from '../../domain/season/seasonWeeks';
import {SPACING} from '../../theme';

/** On the day of the first plan, offers whichever of My week and a goal race is not set. */
export function FirstPlanOffer({today}) {
  const {t} = useTranslation('season');
  const navigation = useNavigation();
  const firstPlanDate = useRecords(findFirstPlanDate);
  const {weekdayKinds} = useRiderProfile();
  const races = useCalendarRaces();
  const [isSkipped, setIsSkipped] = useIsSetupOfferSkipped();
  const goalRace = findGoalRace(races);
  if (isSkipped || firstPlanDate !== today || (weekdayKinds && goalRace)) {
    return null;
  }
  const chooseGoalRace = () =>
    races.length > 0
      ? navigation.navigate('Season')
      : navigation.navigate('EditRide', {type: 'race', priority: 'primary'});

  return (
    <Card>
      <ListRow
        title={t('offer.title')}
        subtitle={t('offer.message')}
        trailing={
          <Button variant="link" label={t('offer.skip')} onPress={() => setIsSkipped(true)} />
        }
      />
      <Row isWrapping>
        {weekdayKinds ? null : (
          <Button
            isCompact
            variant="secondary"
            style={styles.action}
            label={t('offer.week')}
            onPress={() => navigation.navigate('MyWeek')}
          />
        )}
        {goalRace ? null : (
          <Button
            isCompact
            variant="secondary"
            style={styles.action}
            label={t('offer.goal')}
            onPress={chooseGoalRace}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: {flexGrow: 1, paddingHorizontal: SPACING.sm},
});
