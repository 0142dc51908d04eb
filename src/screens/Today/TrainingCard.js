import {useState} from 'react';
import {useTrainingPlan} from '../../data/hooks/training/useTrainingPlan';
import {AdjustmentCard} from './AdjustmentCard';
import {useRideOffer} from './useRideOffer';
import {useWorkoutOffer} from './useWorkoutOffer';
import {WorkoutCard} from './WorkoutCard';

/** The day's training, or the change to it that `recommendation` calls for until it is declined. */
export function TrainingCard({recommendation}) {
  const trainingPlan = useTrainingPlan();
  const day = trainingPlan.currentDay;
  const workoutOffer = useWorkoutOffer(day, recommendation);
  const rideOffer = useRideOffer(day, recommendation);
  const [declinedKey, setDeclinedKey] = useState(null);

  const offer = workoutOffer ?? rideOffer;
  const offerKey = `${day.date}:${recommendation.level}`;
  return offer && offerKey !== declinedKey ? (
    <AdjustmentCard offer={offer} onKeep={() => setDeclinedKey(offerKey)} />
  ) : (
    <WorkoutCard {...trainingPlan} />
  );
}
