import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {ExercisePictures} from '../../components/training/ExercisePictures';
import {getExerciseName} from '../../components/training/trainingText';
import {createStyleHook, SPACING} from '../../theme';

export const TILE_MARGIN = 5;

export function ExerciseTile({entry, onPress}) {
  const {t} = useTranslation('training');
  const styles = useStyles();
  const name = getExerciseName(entry.id);
  const equipmentName = t(`equipment.${entry.equipment}`);
  return (
    <Card aria-label={`${name}, ${equipmentName}`} style={styles.tile} onPress={onPress}>
      <View style={styles.pictures}>
        <ExercisePictures exerciseId={entry.id} />
      </View>
      <View style={styles.labels}>
        <Text variant="rowTitle" maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {equipmentName}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tile: {
    flexGrow: 1,
    gap: 0,
    marginHorizontal: TILE_MARGIN,
    marginBottom: 2 * TILE_MARGIN,
    padding: 0,
    overflow: 'hidden',
  },
  pictures: {height: 132, padding: SPACING.sm, backgroundColor: colors.hero},
  labels: {padding: SPACING.md},
}));
