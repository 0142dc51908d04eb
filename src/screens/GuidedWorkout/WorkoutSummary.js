import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BrandBackdrop} from '../../components/BrandBackdrop';
import {Button} from '../../components/Button';
import {Card, CardList} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {RingChart} from '../../components/RingChart';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {getExerciseName, getWorkoutTitle} from '../../components/training/trainingText';
import {WorkoutStats} from '../../components/training/WorkoutStats';
import {useUpdateWorkout} from '../../data/hooks/training/useWorkout';
import {getWorkoutResult} from '../../domain/training/workoutProgress';
import {countSets} from '../../domain/training/workouts';
import {SPACING} from '../../theme';

export function WorkoutSummary({workout, exercises, progress, clearProgress, onUndo, onClose}) {
  const {t} = useTranslation('training');
  const toast = useToast();
  const updateWorkout = useUpdateWorkout(workout.date);
  const result = getWorkoutResult(progress);
  const hasSets = result.completedSetCount > 0;

  const finishWorkout = async () => {
    if (hasSets) {
      await updateWorkout.mutateAsync(result);
      toast.showMessage(t('summary.saved'));
    }
    onClose();
    await clearProgress();
  };
  const handleFinish = () => finishWorkout().catch(toast.showError);

  return (
    <Screen
      backdrop={<BrandBackdrop />}
      header={
        <StackHeader title={getWorkoutTitle(workout)} onClose={handleFinish}>
          <IconButton icon={Undo2} label={t('guided.undo')} onPress={onUndo} />
        </StackHeader>
      }
      footer={
        <Button
          label={t(hasSets ? 'summary.save' : 'summary.leave')}
          isLoading={updateWorkout.isPending}
          onPress={handleFinish}
        />
      }>
      <Column gap="lg" align="center" style={styles.headline}>
        <RingChart
          size={112}
          color="positive"
          progress={result.completedSetCount / countSets(exercises)}>
          <Icon icon={hasSets ? Check : SkipForward} size={44} strokeWidth={3} />
        </RingChart>
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            {t(hasSets ? 'summary.title' : 'summary.emptyTitle')}
          </Text>
          <Text align="center">{t(hasSets ? 'summary.message' : 'summary.emptyMessage')}</Text>
        </Column>
      </Column>
      {hasSets ? (
        <Card>
          <WorkoutStats
            durationMin={result.durationMin}
            exerciseCount={progress.completedSetCounts.filter(Boolean).length}
            setCount={result.completedSetCount}
          />
        </Card>
      ) : null}
      <CardList>
        {exercises.map((exercise, index) => (
          <ExerciseResult
            key={index}
            exercise={exercise}
            doneCount={progress.completedSetCounts[index]}
          />
        ))}
      </CardList>
    </Screen>
  );
}

function ExerciseResult({exercise, doneCount}) {
  const {t} = useTranslation('training');
  const isComplete = doneCount >= exercise.sets;
  return (
    <Row gap="md">
      <Icon
        icon={isComplete ? CircleCheck : CircleDashed}
        color={doneCount > 0 ? 'positive' : 'secondaryText'}
      />
      <Column isFlexible>
        <Text variant="label">{getExerciseName(exercise.exerciseId)}</Text>
      </Column>
      <Text variant="caption" color="secondaryText">
        {doneCount > 0
          ? t('summary.setCount', {doneCount, count: Math.max(doneCount, exercise.sets)})
          : t('status.skipped')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  headline: {paddingVertical: SPACING.md},
});
