import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from '../domain/statistics';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** Returns `[width, onLayout]` for a ChartFrame. */
export function useChartWidth() {
  const [width, setWidth] = useState(0);
  const handleLayout = ({nativeEvent: {layout}}) => {
    // A hidden screen measures 0 wide. Keeping the last width keeps the canvas mounted.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  };
  return [width, handleLayout];
}

/**
 * The plot area of a chart of `itemCount` items, with `xLabels` spread evenly under it. Touch calls
 * `onSelect(findIndex(pixelX))`, and the screen reader's adjust gesture steps through the items.
 */
export function ChartFrame({
  label,
  height,
  xLabels,
  itemCount,
  selectedIndex,
  selectedText,
  findIndex,
  onSelect,
  onLayout,
  children,
}) {
  const handleTouch = event => onSelect(findIndex(event.nativeEvent.locationX));
  const handleAccessibilityAction = ({nativeEvent}) => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clamp((selectedIndex ?? itemCount) + step, 0, itemCount - 1));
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
    <Column gap="xs">
      <View
        accessible
        aria-label={label}
        style={{height}}
        onLayout={onLayout}
        {...(onSelect ? selectionProps : {role: 'img'})}>
        <View style={styles.plot}>{children}</View>
      </View>
      <Row isSpread style={xLabels.length === 1 && styles.centered}>
        {xLabels.map((text, index) => (
          <AxisLabel key={index}>{text}</AxisLabel>
        ))}
      </Row>
    </Column>
  );
}

export function AxisLabel({style, children}) {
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
  plot: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  axisLabel: {fontSize: 11},
  centered: {justifyContent: 'center'},
});
