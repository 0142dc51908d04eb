import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../i18n/format';
import {applyAlpha, useTheme} from '../theme';
import {createLineChartGeometry} from './lineChartGeometry';
import {Column, Row} from './Stack';
import {Text} from './Text';

const AXIS_WIDTH = 36;
const MAX_MARKER_COUNT = 14;

/**
 * A line chart of at least one point ({x, y}, ascending x; a null y is a gap). `xLabels` are spread
 * evenly under it. Touch and the screen reader's adjust gesture call `onSelect(index)`.
 * `scatterPoints` are drawn as faint dots, such as the readings behind a mean.
 */
export function LineChart({
  label,
  points,
  scatterPoints = [],
  yDomain,
  yTicks,
  xLabels,
  color,
  height = 150,
  selectedIndex,
  selectedText,
  onSelect,
}) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () => createLineChartGeometry({points, yDomain, width, height}),
    [points, yDomain, width, height],
  );

  const lineColor = colors[color];
  const hasAllMarkers = points.length <= MAX_MARKER_COUNT && scatterPoints.length === 0;
  const markers = geometry.markers.filter(
    marker => hasAllMarkers || marker.isIsolated || marker.index === selectedIndex,
  );

  const handleLayout = ({nativeEvent: {layout}}) => {
    // A hidden screen measures 0 wide. Keeping the last width keeps the canvas mounted.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  };
  const handleTouch = event => onSelect(geometry.findNearestIndex(event.nativeEvent.locationX));
  const handleAccessibilityAction = ({nativeEvent}) => {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    onSelect(Math.min(points.length - 1, Math.max(0, index)));
  };
  const selectionProps = {
    // iOS has no trait for role="slider", and any `role` overrides `accessibilityRole`.
    accessibilityRole: 'adjustable',
    'aria-valuetext': selectedText,
    accessibilityActions: [{name: 'increment'}, {name: 'decrement'}],
    onAccessibilityAction: handleAccessibilityAction,
    onStartShouldSetResponder: () => true,
    onResponderGrant: handleTouch,
    onResponderMove: handleTouch,
  };

  return (
    <Column gap="xs" style={styles.chart}>
      <View
        accessible
        aria-label={label}
        style={{height}}
        onLayout={handleLayout}
        {...(onSelect ? selectionProps : {role: 'img'})}>
        <View style={styles.canvasFrame}>
          {width > 0 ? (
            <Canvas style={{width, height}}>
              <Path
                path={yTicks.map(tick => `M0,${geometry.scaleY(tick)}H${width}`).join('')}
                style="stroke"
                strokeWidth={1}
                color={applyAlpha(colors.secondaryText, 0.3)}>
                <DashPathEffect intervals={[3, 4]} />
              </Path>
              {onSelect && points[selectedIndex] ? (
                <Path
                  path={`M${geometry.scaleX(points[selectedIndex].x)},0V${height}`}
                  style="stroke"
                  strokeWidth={1}
                  color={applyAlpha(colors.secondaryText, 0.5)}
                />
              ) : null}
              {geometry.linePath ? (
                <Group>
                  <Path path={geometry.areaPath}>
                    <LinearGradient
                      start={{x: 0, y: 0}}
                      end={{x: 0, y: height}}
                      colors={[applyAlpha(lineColor, 0.35), applyAlpha(lineColor, 0)]}
                    />
                  </Path>
                  <Path
                    path={geometry.linePath}
                    style="stroke"
                    strokeWidth={2.5}
                    strokeCap="round"
                    strokeJoin="round"
                    color={lineColor}
                  />
                </Group>
              ) : null}
              {scatterPoints.map(({x, y}) => (
                <Circle
                  key={x}
                  cx={geometry.scaleX(x)}
                  cy={geometry.scaleY(y)}
                  r={2.5}
                  color={colors.secondaryText}
                />
              ))}
              {markers.map(({index, cx, cy}) => (
                <Group key={index}>
                  <Circle cx={cx} cy={cy} r={index === selectedIndex ? 7 : 4.5} color={lineColor} />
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
        </View>
      </View>
      {yTicks.map(tick => (
        <AxisLabel key={tick} style={[styles.tick, {top: geometry.scaleY(tick) - 9}]}>
          {formatNumber(tick, 1)}
        </AxisLabel>
      ))}
      <Row isSpread style={xLabels.length === 1 && styles.centered}>
        {xLabels.map((text, index) => (
          <AxisLabel key={index}>{text}</AxisLabel>
        ))}
      </Row>
    </Column>
  );
}

function AxisLabel({style, children}) {
  return (
    <Text
      aria-hidden
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={1.2}
      style={[styles.axisLabel, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: {paddingRight: AXIS_WIDTH},
  canvasFrame: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  tick: {position: 'absolute', right: 0},
  axisLabel: {fontSize: 11},
  centered: {justifyContent: 'center'},
});
