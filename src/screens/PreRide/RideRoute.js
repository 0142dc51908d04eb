import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_CONTROL_FONT_SCALE} from '../../components/fontScale';
import {RouteMap} from '../../components/recordings/RouteMap';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {calculateHeartRateIntensity} from '../../domain/connections/heartRateIntensity';
import {calculateMedian} from '../../domain/statistics';
import {calculateDistanceM} from '../../domain/tracks/geometry';
import {findPosition} from '../../domain/tracks/rideTrack';
import {ZONE_COLORS} from './ZoneBar';

export const ROUTE_HEIGHT = 200;

const CIRCUIT_HEIGHT = 140;
const SPEED_TOLERANCE = 0.1;

function getSpeedColor(speedRatio) {
  if (Math.abs(speedRatio - 1) <= SPEED_TOLERANCE) {
    return 'warning';
  }
  return speedRatio > 1 ? 'positive' : 'danger';
}

function addSpeedColors(lapRoute) {
  const speeds = lapRoute.slice(1).map((end, index) => {
    const start = lapRoute[index];
    return calculateDistanceM(start, end) / Math.max(1, end.timeSec - start.timeSec);
  });
  const medianSpeed = calculateMedian(speeds);
  return [...lapRoute, lapRoute[0]].map((position, index) => ({
    ...position,
    color: getSpeedColor(speeds[index % speeds.length] / medianSpeed),
  }));
}

/** Returns the `routes` to draw, and the `metric` that their colours show, if any. */
function colorRoutes({routes, lapRoute}, age) {
  if (lapRoute) {
    return {routes: [addSpeedColors(lapRoute)], metric: 'speed'};
  }
  const getColor = ({heartRate}) =>
    heartRate ? ZONE_COLORS[calculateHeartRateIntensity(heartRate, age) - 1] : 'ride';
  return {
    routes: routes.map(route => route.map(position => ({...position, color: getColor(position)}))),
    metric: routes.flat().some(position => position.heartRate) ? 'heartRate' : null,
  };
}

/** The dot marks where the rider was at `timeSec`, or without it the start. */
export function RideRoute({track, timeSec}) {
  const {t} = useTranslation('recordings');
  const {age} = useRiderProfile();
  const {routes, metric} = useMemo(() => colorRoutes(track, age), [track, age]);
  return (
    <Column>
      <RouteMap
        label={t(track.lapRoute ? 'route.circuit' : 'route.label')}
        routes={routes}
        marker={timeSec === undefined ? routes[0][0] : findPosition(track, timeSec)}
        height={track.lapRoute ? CIRCUIT_HEIGHT : ROUTE_HEIGHT}
        strokeWidth={track.lapRoute ? 5 : 3.5}
      />
      {metric ? (
        <Text
          variant="caption"
          color="secondaryText"
          align="right"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {t(`route.metrics.${metric}`)}
        </Text>
      ) : null}
    </Column>
  );
}
