import {useNavigation} from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import Motorbike from 'lucide-react-native/icons/motorbike';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {formatRideSession, getRideSessionTitle} from '../../components/season/seasonText';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {PlanUpdateBanner} from '../../components/training/PlanUpdateBanner';
import {SessionChips} from '../../components/training/SessionChips';
import {getRestAdvice} from '../../components/training/trainingText';
import {isRace} from '../../domain/rides/rides';
import {CurrentWorkout} from './CurrentWorkout';

export function WorkoutCard({plan, currentDay, updateReason, isIll}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const {date, session, rideSession, workout, rides} = currentDay;

  const openTrainTab = () => navigation.navigate('Train');

  const describeDayWithoutWorkout = () => {
    if (!plan && rides.length === 0) {
      const title = t(updateReason === 'ended' ? 'plan.endedTitle' : 'plan.emptyTitle');
      return {icon: Dumbbell, title, subtitle: t('card.emptyHint')};
    }
    if (rides.length > 0) {
      const [icon, title] = rides.some(isRace)
        ? [Flag, t('plan.raceDay')]
        : [Motorbike, t('card.rideDay')];
      return {icon, color: 'ride', title, subtitle: t('card.rideDayHint')};
    }
    if (rideSession) {
      const title = getRideSessionTitle(rideSession);
      const onPress = () => navigation.navigate('Train', {rideSessionDate: date});
      return {
        icon: Motorbike,
        color: 'ride',
        title,
        subtitle: formatRideSession(rideSession),
        onPress,
      };
    }
    const [title, subtitle] =
      session?.kind === 'rest'
        ? [t('rest.title'), isIll ? t('today:illRestHint') : getRestAdvice(session, 'summary')]
        : [t('rest.freeTitle'), t('rest.freeHint')];
    return {icon: Moon, color: 'sleep', title, subtitle};
  };

  return (
    <Card>
      <Column gap="sm">
        <Row isSpread isWrapping>
          <Text variant="overline" color="secondaryText">
            {t('card.overline')}
          </Text>
          {workout ? <SessionChips session={workout} /> : null}
        </Row>
        {workout ? (
          <CurrentWorkout workout={workout} />
        ) : (
          <ListRow onPress={openTrainTab} {...describeDayWithoutWorkout()} />
        )}
      </Column>
      {plan && updateReason ? (
        <PlanUpdateBanner
          reason={updateReason}
          actionLabel={t('card.review')}
          onAction={openTrainTab}
        />
      ) : null}
    </Card>
  );
}
