import {StyleSheet} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {createLineChartGeometry} from '../../components/lineChartGeometry';
import {ListRow} from '../../components/ListRow';
import {Row} from '../../components/Stack';
import {formatSet} from '../../components/strength/strengthText';
import {Text} from '../../components/Text';
import {getExerciseName} from '../../components/training/trainingText';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {listRecords} from '../../domain/strength/liftTrends';
import {useTheme} from '../../theme';
import {formatTrendChange} from './liftText';

const SPARKLINE_SIZE = {width: 76, height: 34};

/** A lift's latest best set, with its trend once it has two points. */
export function LiftRow({trend, onPress}) {
  const units = useUnits();
  const {exerciseId, attempts, points} = trend;
  const trailing = (
    <Row gap="xs">
      <Sparkline points={points} />
      <Text
        variant="label"
        color={points.at(-1).value > points[0].value ? 'positive' : 'secondaryText'}
        align="right"
        style={styles.change}>
        {formatTrendChange(trend)}
      </Text>
    </Row>
  );
  return (
    <ListRow
      title={getExerciseName(exerciseId)}
      subtitle={formatSet(listRecords(attempts.at(-1).sets)[0].set, units)}
      trailing={points.length > 1 ? trailing : undefined}
      onPress={onPress}
    />
  );
}

function Sparkline({points}) {
  const {colors} = useTheme();
  const values = points.map(point => point.value);
  const {linePath, markers} = createLineChartGeometry({
    ...SPARKLINE_SIZE,
    points: values.map((value, index) => ({x: index, y: value})),
    yDomain: [Math.min(...values), Math.max(...values)],
  });
  const {cx, cy} = markers.at(-1);
  return (
    <Svg {...SPARKLINE_SIZE} aria-hidden stroke={colors.accentText} strokeWidth={2}>
      <Path d={linePath} fill="none" strokeLinecap="round" />
      <Circle cx={cx} cy={cy} r={3.5} fill={colors.surface} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  change: {minWidth: 48},
});
