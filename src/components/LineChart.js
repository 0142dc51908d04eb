import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  LinearGradient,
  Path,
  Points,
  RoundedRect,
} from '@shopify/react-native-skia';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from '../domain/statistics';
import {formatNumber} from '../i18n/format';
import {applyAlpha, useTheme} from '../theme';
import {AxisLabel, ChartFrame, useChartWidth} from './ChartFrame';
import {createLineChartGeometry} from './lineChartGeometry';

const AXIS_WIDTH = 36;
const MAX_MARKER_COUNT = 14;
const MAX_LARGE_DOT_COUNT = 60;
const NO_ITEMS = [];

/**
 * A line chart of at least one point ({x, y}, ascending x; a null y is a gap). The remaining props
 * are those of ChartFrame.
 *
 * - `scatterPoints` are drawn as faint dots, such as the readings behind a mean.
 * - `projectedPoint` ({x, y, hasMarker}) is joined to the last point by a dotted line.
 * - `colorZones` ({minY, color}, descending) replace `color` from their `minY` up.
 * - `yRange` ({min, max}) is shaded instead of the area under the line.
 */
export function LineChart({
  points,
  scatterPoints = NO_ITEMS,
  projectedPoint,
  yDomain,
  yTicks,
  yRange,
  color,
  colorZones = NO_ITEMS,
  height = 150,
  ...frameProps
}) {
  const {colors} = useTheme();
  const [width, handleLayout] = useChartWidth();
  const geometry = useMemo(
    () => createLineChartGeometry({points, scatterPoints, projectedPoint, yDomain, width, height}),
    [points, scatterPoints, projectedPoint, yDomain, width, height],
  );

  const {selectedIndex, onSelect} = frameProps;
  const {scaleX, scaleY} = geometry;
  const hasAllMarkers = points.length <= MAX_MARKER_COUNT && scatterPoints.length === 0;
  const markers = geometry.markers.filter(
    marker => hasAllMarkers || marker.isIsolated || marker.index === selectedIndex,
  );
  const getPointColor = ({y}) => colors[colorZones.find(({minY}) => y >= minY)?.color ?? color];
  const areaColor = colors[colorZones.length > 0 ? 'secondaryText' : color];
  const gradientAxis = {start: {x: 0, y: 0}, end: {x: 0, y: height}};
  // Two gradient stops at one position make a sharp edge.
  const zoneStops = colorZones.flatMap((zone, index) =>
    [zone.color, colorZones[index + 1]?.color ?? color].map(name => ({
      color: colors[name],
      position: clamp(scaleY(zone.minY) / height, 0, 1),
    })),
  );

  return (
    <View style={styles.chart}>
      <ChartFrame
        {...frameProps}
        height={height}
        itemCount={points.length}
        findIndex={geometry.findNearestIndex}
        onLayout={handleLayout}>
        {width > 0 ? (
          <Canvas style={{width, height}}>
            {yRange ? (
              <RoundedRect
                x={0}
                y={scaleY(yRange.max)}
                width={width}
                height={scaleY(yRange.min) - scaleY(yRange.max)}
                r={6}
                color={applyAlpha(colors[color], 0.18)}
              />
            ) : null}
            <Path
              path={yTicks.map(tick => `M0,${scaleY(tick)}H${width}`).join('')}
              style="stroke"
              strokeWidth={1}
              color={applyAlpha(colors.secondaryText, 0.3)}>
              <DashPathEffect intervals={[3, 4]} />
            </Path>
            {onSelect && points[selectedIndex] ? (
              <Path
                path={`M${scaleX(points[selectedIndex].x)},0V${height}`}
                style="stroke"
                strokeWidth={1}
                color={applyAlpha(colors.secondaryText, 0.5)}
              />
            ) : null}
            {geometry.areaPath && !yRange && !projectedPoint ? (
              <Path path={geometry.areaPath}>
                <LinearGradient
                  {...gradientAxis}
                  colors={[applyAlpha(areaColor, 0.35), applyAlpha(areaColor, 0)]}
                />
              </Path>
            ) : null}
            {geometry.dots.length > 0 ? (
              <Points
                points={geometry.dots}
                mode="points"
                style="stroke"
                strokeWidth={scatterPoints.length > MAX_LARGE_DOT_COUNT ? 3 : 5}
                strokeCap="round"
                color={applyAlpha(colors.secondaryText, 0.6)}
              />
            ) : null}
            {geometry.linePath ? (
              <Path
                path={geometry.linePath}
                style="stroke"
                strokeWidth={2.5}
                strokeCap="round"
                strokeJoin="round"
                color={colors[color]}>
                {zoneStops.length > 0 ? (
                  <LinearGradient
                    {...gradientAxis}
                    colors={zoneStops.map(stop => stop.color)}
                    positions={zoneStops.map(stop => stop.position)}
                  />
                ) : null}
              </Path>
            ) : null}
            {projectedPoint ? (
              <Group style="stroke" strokeWidth={2} strokeCap="round" color={colors[color]}>
                <Path path={geometry.projectionPath}>
                  <DashPathEffect intervals={[2, 6]} />
                </Path>
                {projectedPoint.hasMarker ? (
                  <Circle cx={scaleX(projectedPoint.x)} cy={scaleY(projectedPoint.y)} r={5} />
                ) : null}
              </Group>
            ) : null}
            {markers.map(({index, cx, cy}) => (
              <Group key={index}>
                <Circle
                  cx={cx}
                  cy={cy}
                  r={index === selectedIndex ? 7 : 4.5}
                  color={getPointColor(points[index])}
                />
                <Circle
                  cx={cx}
                  cy={cy}
                  r={index === selectedIndex ? 4 : 2}
                  color={colors.onAccent}
                />
              </Group>
            ))}
          </Canvas>
        ) : null}
      </ChartFrame>
      {yTicks.map(tick => (
        <AxisLabel key={tick} style={[styles.tick, {top: scaleY(tick) - 9}]}>
          {formatNumber(tick, 1)}
        </AxisLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {paddingRight: AXIS_WIDTH},
  tick: {position: 'absolute', right: 0},
});
