import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {ExercisePictures} from '../../components/training/ExercisePictures';
import {getExerciseName} from '../../components/training/trainingText';
import {applyAlpha, createStyleHook, RADII, SPACING} from '../../theme';

export const TILE_MARGIN = 5;

/** With `selectedIds` the tile is a checkbox, and shows its position among them. */
export function ExerciseTile({entry, selectedIds, onPress}) {
  const {t} = useTranslation('training');
  const styles = useStyles();
  const name = getExerciseName(entry.id);
  const equipmentName = t(`equipment.${entry.equipment}`);
  const position = selectedIds ? selectedIds.indexOf(entry.id) + 1 : 0;
  return (
    <Card
      aria-label={`${name}, ${equipmentName}`}
      {...(selectedIds && {role: 'checkbox', 'aria-checked': position > 0})}
      style={styles.tile}
      onPress={onPress}>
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
      {selectedIds ? (
        <View style={[styles.badge, position > 0 && styles.selectedBadge]}>
          {position > 0 ? (
            <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.2}>
              {position}
            </Text>
          ) : (
            <Icon icon={Plus} color="onAccent" size={16} />
          )}
        </View>
      ) : null}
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
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: applyAlpha(colors.onAccent, 0.18),
  },
  selectedBadge: {backgroundColor: colors.accent},
}));
