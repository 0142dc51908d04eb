import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';
import {formatExerciseVolume, getExerciseName} from '../../components/training/trainingText';
import {useSuggestion} from '../../data/hooks/training/useStrength';
import {createNextSet} from '../../domain/strength/suggestions';
import {isBarbellLift, listPlates} from '../../domain/strength/weights';
import {getCatalogEntry} from '../../domain/training/exercises';
import {joinDetails} from '../../i18n/format';

/** The plates for `loadKg` on a barbell; for any other exercise, what follows it. */
export function StepHint({workout, step: {exercise, nextExercise}, loadKg, units}) {
  const {t} = useTranslation('training');
  const nextSuggestion = useSuggestion(workout, nextExercise);
  const plates = isBarbellLift(getCatalogEntry(exercise.exerciseId))
    ? listPlates(loadKg, units)
    : null;

  const getHint = () => {
    if (plates) {
      return plates.length > 0
        ? t('strength:plates.list', {plates: plates.join(' + ')})
        : t('strength:plates.none');
    }
    return nextExercise
      ? t('guided.upNext', {
          exercise: joinDetails(
            getExerciseName(nextExercise.exerciseId),
            formatExerciseVolume({
              ...createNextSet(nextExercise, nextSuggestion),
              sets: nextExercise.sets,
            }),
          ),
        })
      : t('guided.lastExercise');
  };

  return (
    <Text
      variant="caption"
      color="secondaryText"
      align="center"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}>
      {getHint()}
    </Text>
  );
}
