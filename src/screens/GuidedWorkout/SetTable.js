import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {formatLength, formatSet, formatShortSet} from '../../components/strength/strengthText';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {isBarbellLift, listWarmUpSets} from '../../domain/strength/weights';
import {getCatalogEntry} from '../../domain/training/exercises';
import {joinDetails} from '../../i18n/format';
import {createStyleHook, MIN_TOUCH_SIZE, SPACING} from '../../theme';

const ICON_SIZE = 18;

/** One row per set: last time's, and this time's once it is done. A barbell warms up to `loadKg`. */
export function SetTable({
  step: {exercise, suggestion, set: nextSet},
  loadKg,
  units,
  isResting,
  onEditSet,
}) {
  const {t} = useTranslation('strength');
  const styles = useStyles();
  const {performedSets} = exercise;
  const hasWarmUp =
    performedSets.length === 0 && isBarbellLift(getCatalogEntry(exercise.exerciseId));
  const warmUpSets = hasWarmUp ? listWarmUpSets(loadKg, units) : [];

  const renderRow = (_, index) => {
    const set = performedSets[index];
    const lastSet = suggestion.lastAttempt?.sets[index];
    const rowStyle = [styles.row, (index > 0 || warmUpSets.length > 0) && styles.separated];
    const isNext = index === performedSets.length;
    const cells = (
      <>
        <Text variant="label" style={styles.number}>
          {index + 1}
        </Text>
        <Row isFlexible isSpread isWrapping style={styles.texts}>
          <Text variant="caption" color="secondaryText">
            {lastSet
              ? t('table.lastTime', {set: formatShortSet(lastSet, units)})
              : t('table.target', {length: formatLength(nextSet)})}
          </Text>
          {set ? <Text variant="label">{formatSet(set, units)}</Text> : null}
          {isNext ? (
            <Text variant="label" color="accentText">
              {isResting ? formatSet(nextSet, units) : t('table.now')}
            </Text>
          ) : null}
        </Row>
      </>
    );
    return set ? (
      <Touchable
        key={index}
        aria-label={t('sheet.open', {number: index + 1, set: formatSet(set, units)})}
        style={[rowStyle, styles.doneRow]}
        onPress={() => onEditSet(set)}>
        {cells}
        <Icon
          icon={set.isHard ? Flame : Check}
          color={set.isHard ? 'warning' : 'positive'}
          size={ICON_SIZE}
        />
      </Touchable>
    ) : (
      <View key={index} style={[rowStyle, styles.openRow]}>
        {cells}
      </View>
    );
  };

  return (
    <Card style={styles.table}>
      {warmUpSets.length > 0 ? (
        <Row isSpread isWrapping style={[styles.row, styles.texts]}>
          <Text variant="label" color="warning">
            {t('table.warmUp')}
          </Text>
          <Text variant="caption">
            {joinDetails(...warmUpSets.map(set => formatShortSet(set, units)))}
          </Text>
        </Row>
      ) : null}
      {Array.from({length: exercise.sets}, renderRow)}
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  table: {gap: 0, paddingVertical: 0},
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  doneRow: {minHeight: MIN_TOUCH_SIZE},
  openRow: {paddingRight: ICON_SIZE + SPACING.sm},
  separated: {borderTopWidth: 1, borderTopColor: colors.separator},
  number: {minWidth: 18},
  texts: {rowGap: 0, alignContent: 'center'},
}));
