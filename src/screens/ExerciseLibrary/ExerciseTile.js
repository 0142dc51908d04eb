import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {ExercisePictures} from '../../components/training/ExercisePictures';
import {getExerciseName} from '../../components/training/trainingText';
import {createStyleHook, RADII, SPACING} from '../../theme';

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
        <Text variant="rowTitle">{name}</Text>
        <Row gap="xs" align="flex-start">
          <Column isFlexible>
            <Text variant="caption" color="secondaryText">
              {equipmentName}
            </Text>
          </Column>
          {selectedIds ? <SelectionBadge position={position} /> : null}
        </Row>
      </View>
    </Card>
  );
}

/** `position` starts at 1, and is 0 for an exercise that is not selected. */
function SelectionBadge({position}) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, position > 0 && styles.selectedBadge]}>
      {position > 0 ? (
        <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.2}>
          {position}
        </Text>
      ) : (
        <Icon icon={Plus} size={16} />
      )}
    </View>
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
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  selectedBadge: {backgroundColor: colors.accent},
}));
