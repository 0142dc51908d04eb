import {useNavigation} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {getWorkoutTitle} from '../../components/training/trainingText';
import {useResumableWorkout} from '../../data/hooks/training/useWorkout';

export function ResumeBanner() {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const workout = useResumableWorkout();
  return workout ? (
    <Banner
      icon={Timer}
      color="accentText"
      message={t('workout.underWay', {title: getWorkoutTitle(workout)})}
      actionLabel={t('workout.resume')}
      onAction={() => navigation.navigate('GuidedWorkout', {workoutId: workout.id})}
    />
  ) : null;
}
