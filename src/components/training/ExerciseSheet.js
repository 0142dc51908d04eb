import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getCatalogEntry} from '../../domain/training/exercises';
import {HeroCard} from '../HeroCard';
import {Sheet} from '../Sheet';
import {Row} from '../Stack';
import {StatusChip} from '../StatusChip';
import {Text} from '../Text';
import {ExercisePictures} from './ExercisePictures';
import {getExerciseName} from './trainingText';

const DIFFICULTY_COLORS = {1: 'positive', 2: 'warning', 3: 'danger'};

/** The picture guide of one exercise. */
export function ExerciseSheet({exerciseId, onClose}) {
  const {t} = useTranslation('training');
  const {category, equipment, difficulty, isPerSide} = getCatalogEntry(exerciseId);
  return (
    <Sheet
      overline={t(`category.${category}`)}
      title={getExerciseName(exerciseId)}
      onClose={onClose}>
      <HeroCard style={styles.pictures}>
        <ExercisePictures exerciseId={exerciseId} />
      </HeroCard>
      <Text>{t(`exercises:${exerciseId}.cue`)}</Text>
      <Row isWrapping>
        <StatusChip
          label={t(`library.difficulty.${difficulty}`)}
          color={DIFFICULTY_COLORS[difficulty]}
        />
        <StatusChip label={t(`equipment.${equipment}`)} color="accentText" />
        {isPerSide ? <StatusChip label={t('stats.eachSide')} /> : null}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pictures: {height: 280},
});
