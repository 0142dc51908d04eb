import {View} from 'react-native';
import {applyAlpha, createStyleHook} from '../../theme';

export const LOAD_COLORS = {ride: 'ride', workout: 'accentText'};

const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH = '68%';

/**
 * One bar for each of `periods`, with riding stacked on workouts, and a line at `referenceLoad`.
 * With `selectedIndex`, the other bars fade.
 */
export function LoadBars({periods, referenceLoad, selectedIndex, height}) {
  const styles = useStyles();
  const totals = periods.map(({rideLoad, workoutLoad}) => rideLoad + workoutLoad);
  const scale = height / Math.max(1, referenceLoad ?? 0, ...totals);

  return (
    <View aria-hidden style={[styles.chart, {height}]}>
      {periods.map(({startDate, rideLoad, workoutLoad}, index) => (
        <View key={startDate} style={styles.slot}>
          <View
            style={[
              styles.bar,
              {height: Math.max(MIN_BAR_HEIGHT, totals[index] * scale)},
              selectedIndex != null && index !== selectedIndex && styles.faded,
            ]}>
            <View style={[styles.ride, {flexGrow: rideLoad}]} />
            <View style={[styles.workout, {flexGrow: workoutLoad}]} />
          </View>
        </View>
      ))}
      {referenceLoad ? <View style={[styles.reference, {bottom: referenceLoad * scale}]} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  chart: {flexDirection: 'row', alignItems: 'flex-end'},
  slot: {flex: 1, alignItems: 'center'},
  bar: {width: BAR_WIDTH, borderRadius: 4, backgroundColor: colors.fill, overflow: 'hidden'},
  faded: {opacity: 0.35},
  ride: {backgroundColor: colors[LOAD_COLORS.ride]},
  workout: {backgroundColor: colors[LOAD_COLORS.workout]},
  reference: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1.5,
    backgroundColor: applyAlpha(colors.text, 0.6),
  },
}));
