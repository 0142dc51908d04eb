import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {InjuryBanner} from '../../components/season/InjuryBanner';
import {getExerciseName} from '../../components/training/trainingText';
import {useInjuredAreas} from '../../data/hooks/season/useInjuries';
import {useWorkoutConflict} from '../../data/hooks/training/useWorkoutMove';
import {isExerciseSafe} from '../../domain/training/exercises';
import {countRemainingSets, listExerciseResults} from '../../domain/training/workouts';

/** A workout that is started or the rider's own keeps its exercises, so the unsafe ones are named. */
export function WorkoutWarnings({workout}) {
  const {t} = useTranslation('season');
  const injuredAreas = useInjuredAreas();
  const conflict = useWorkoutConflict(workout);
  const names = listExerciseResults(workout)
    .filter(exercise => countRemainingSets(exercise) > 0)
    .filter(({exerciseId}) => !isExerciseSafe(exerciseId, injuredAreas))
    .map(({exerciseId}) => getExerciseName(exerciseId));
  const detail =
    names.length > 0 ? t('injuries.unsafe', {names: [...new Set(names)].join(', ')}) : null;
  return (
    <>
      <InjuryBanner injuredAreas={injuredAreas} detail={detail} />
      {conflict ? <Banner message={t(`errors.${conflict}`)} /> : null}
    </>
  );
}
