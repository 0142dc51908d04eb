import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useToast} from '../../components/Toast';
import {useDeclinedOfferKey} from '../../data/hooks/readiness/useDeclinedOfferKey';
import {useNextRide} from '../../data/hooks/rides/useRideRecords';
import {useTrainingPlan} from '../../data/hooks/training/useTrainingPlan';
import {isMedicalRest} from '../../domain/readiness/recommendation';
import {AdjustmentCard} from './AdjustmentCard';
import {NextRideCard} from './NextRideCard';
import {useRaceOffer} from './useRaceOffer';
import {useRideOffer} from './useRideOffer';
import {useWorkoutOffer} from './useWorkoutOffer';
import {WorkoutCard} from './WorkoutCard';

// A shorter window shows only one card under the score, and water must stay in view.
const MIN_TALL_WINDOW_HEIGHT = 700;

/**
 * The workout and next ride cards around `children`, with the one that is today's training first.
 * A change that `recommendation` calls for replaces the workout card until the rider decides.
 */
export function TrainingCards({recommendation, children}) {
  const {t} = useTranslation('today');
  const toast = useToast();
  const {height} = useWindowDimensions();
  const trainingPlan = useTrainingPlan();
  const day = trainingPlan.currentDay;
  const nextRide = useNextRide();
  const workoutOffer = useWorkoutOffer(day, recommendation);
  const rideOffer = useRideOffer(day, recommendation);
  const raceOffer = useRaceOffer(day, recommendation);
  const [declinedKey, setDeclinedKey] = useDeclinedOfferKey();

  const offerKey = `${day.date}:${isMedicalRest(recommendation) ? 'medical' : recommendation.level}`;
  const handleKeep = () => {
    setDeclinedKey(offerKey);
    toast.showUndo(t('adjustments.kept'), async () => setDeclinedKey(null));
  };

  const canOffer = offerKey !== declinedKey && day.workout?.status !== 'started';
  const offer = canOffer ? (workoutOffer ?? raceOffer ?? rideOffer) : null;
  const isRideFirst = !offer && !day.workout && day.rides.includes(nextRide);
  const areChildrenFirst = height < MIN_TALL_WINDOW_HEIGHT;
  const rideCard = <NextRideCard ride={nextRide} />;
  const workoutCard = offer ? (
    <AdjustmentCard offer={offer} onKeep={handleKeep} />
  ) : (
    <WorkoutCard {...trainingPlan} isIll={recommendation.reason === 'illness'} />
  );

  return (
    <>
      {areChildrenFirst ? children : null}
      {isRideFirst ? rideCard : workoutCard}
      {areChildrenFirst ? null : children}
      {isRideFirst ? workoutCard : rideCard}
    </>
  );
}
