import {Canvas, Circle, Path} from '@shopify/react-native-skia';
import {useMemo} from 'react';
import {View} from 'react-native';
import {groupItems} from '../../domain/groupItems';
import {useTheme} from '../../theme';
import {useChartWidth} from '../ChartFrame';
import {createRoutePath, createRouteProjection} from './routeGeometry';

const PADDING = 10;

function createGeometry({routes, width, height}) {
  const projectPosition = createRouteProjection({
    positions: routes.flat(),
    width,
    height,
    padding: PADDING,
  });
  const segments = routes.flatMap(route => route.slice(1).map((end, index) => [route[index], end]));
  const paths = [...groupItems(segments, ([start]) => start.color)].map(([color, group]) => ({
    color,
    path: createRoutePath(group, projectPosition),
  }));
  return {projectPosition, paths};
}

/** Draws `routes`, each a list of `{latitude, longitude, color}`, and a dot at the `marker`. */
export function RouteMap({label, routes, marker, height, strokeWidth}) {
  const {colors} = useTheme();
  const [width, handleLayout] = useChartWidth();
  const {projectPosition, paths} = useMemo(
    () => createGeometry({routes, width, height}),
    [routes, width, height],
  );
  const markerPixel = marker && projectPosition(marker);

  return (
    <View accessible role="img" aria-label={label} style={{height}} onLayout={handleLayout}>
      {width > 0 ? (
        <Canvas style={{width, height}}>
          {paths.map(({color, path}) => (
            <Path
              key={color}
              path={path}
              style="stroke"
              strokeWidth={strokeWidth}
              strokeCap="round"
              color={colors[color]}
            />
          ))}
          {markerPixel ? (
            <Circle cx={markerPixel.x} cy={markerPixel.y} r={9} color={colors.hero} />
          ) : null}
          {markerPixel ? (
            <Circle cx={markerPixel.x} cy={markerPixel.y} r={6} color={colors.onAccent} />
          ) : null}
        </Canvas>
      ) : null}
    </View>
  );
}
