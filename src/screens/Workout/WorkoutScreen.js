import {MissingWorkout} from '../../components/training/MissingWorkout';
import {useWorkout} from '../../data/hooks/training/useWorkout';
import {DoneWorkout} from './DoneWorkout';
import {OpenWorkout} from './OpenWorkout';

export function WorkoutScreen({navigation, route}) {
  const workout = useWorkout(route.params.workoutId);
  if (!workout) {
    return <MissingWorkout onBack={navigation.goBack} />;
  }
  const Content = workout.status === 'done' ? DoneWorkout : OpenWorkout;
  return <Content key={workout.id} workout={workout} />;
}
