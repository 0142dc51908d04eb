import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getCatalogEntry} from '../../domain/training/exercises';
import {HeroCard} from '../HeroCard';
import {Sheet} from '../Sheet';
import {Column, Row} from '../Stack';
import {StatusChip} from '../StatusChip';
import {Text} from '../Text';
import {ExercisePictures} from './ExercisePictures';
import {getExerciseName} from './trainingText';

const DIFFICULTY_COLORS = {1: 'positive', 2: 'warning', 3: 'danger'};

/** The picture guide of one exercise. */
export function ExerciseSheet({exerciseId, onClose}) {
  const {t} = useTranslation('training');
  const {category, equipment, extraEquipment, difficulty, isPerSide, trainedAreas, loadedAreas} =
    getCatalogEntry(exerciseId);
  return (
    <Sheet
      overline={t(`category.${category}`)}
      title={getExerciseName(exerciseId)}
      onClose={onClose}>
      <HeroCard style={styles.pictures}>
        <ExercisePictures exerciseId={exerciseId} />
      </HeroCard>
      <Text>{t(`exercises:${exerciseId}.cue`)}</Text>
      <Column gap="xs">
        <AreaList
          label={t('exercise.trains')}
          names={trainedAreas.map(area => t(`trainedAreas.${area}`))}
        />
        <AreaList
          label={t('exercise.loads')}
          names={loadedAreas.map(area => t(`loadedAreas.${area}`))}
        />
      </Column>
      <Row isWrapping>
        <StatusChip
          label={t(`library.difficulty.${difficulty}`)}
          color={DIFFICULTY_COLORS[difficulty]}
        />
        <StatusChip label={t(`equipment.${equipment}`)} color="accentText" />
        {extraEquipment ? (
          <StatusChip label={t(`equipment.${extraEquipment}`)} color="accentText" />
        ) : null}
        {isPerSide ? <StatusChip label={t('stats.eachSide')} /> : null}
      </Row>
    </Sheet>
  );
}

function AreaList({label, names}) {
  return names.length === 0 ? null : (
    <Text variant="caption" color="secondaryText">
      <Text variant="label">{`${label}: `}</Text>
      {names.join(', ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  pictures: {height: 280},
});
