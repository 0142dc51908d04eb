import {View} from 'react-native';
import {RISK_COLORS} from '../../components/rides/rideAppearance';
import {RISK_LEVELS} from '../../domain/rides/hydration';
import {createStyleHook, RADII, useTheme} from '../../theme';

const MARKER_SIZE = 20;

/** The three risk levels on a 0–100 track, with a marker at the plan's percentage. */
export function RiskScale({plan}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      {RISK_LEVELS.map(({level, minPct}, index) => (
        <View
          key={level}
          style={[
            styles.segment,
            level !== plan.level && styles.inactive,
            {
              flex: (RISK_LEVELS[index + 1]?.minPct ?? 100) - minPct,
              backgroundColor: colors[RISK_COLORS[level]],
            },
          ]}
        />
      ))}
      <View style={[styles.marker, {left: `${plan.riskPct}%`}]} />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: 3},
  segment: {height: 8, borderRadius: RADII.full},
  inactive: {opacity: 0.35},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.hero,
    borderRadius: RADII.full,
    backgroundColor: colors.text,
  },
}));
