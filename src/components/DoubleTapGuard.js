import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStore, useStore} from 'zustand';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 28;

const tapStore = createStore(() => ({lastTap: null, isOverlayActive: false}));

function isDoubleTap(firstTap, secondTap) {
  return (
    secondTap.timeStamp - firstTap.timeStamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY) <
      DOUBLE_TAP_RADIUS &&
    !(firstTap.isRepeatable && secondTap.isRepeatable)
  );
}

/**
 * Wraps `onPress` to ignore the second tap of a double tap, whichever control received the first.
 * Taps on `isRepeatable` controls all count. So does a press without a position, such as a keyboard's.
 */
export function ignoreDoubleTap(onPress, isRepeatable = false) {
  return event => {
    const {pageX, pageY, timeStamp} = event?.nativeEvent ?? {};
    if (pageX || pageY) {
      const tap = {pageX, pageY, timeStamp, isRepeatable};
      const {lastTap} = tapStore.getState();
      if (lastTap && isDoubleTap(lastTap, tap)) {
        return;
      }
      tapStore.setState({lastTap: tap, isOverlayActive: !isRepeatable});
    }
    onPress?.(event);
  };
}

/**
 * Covers the position of the last tap for the double-tap interval. It guards the native controls,
 * such as switches, inputs and pickers, whose taps do not pass through ignoreDoubleTap.
 */
export function DoubleTapOverlay() {
  const {lastTap, isOverlayActive} = useStore(tapStore);

  useEffect(() => {
    if (!isOverlayActive) {
      return undefined;
    }
    const timer = setTimeout(
      () => tapStore.setState({isOverlayActive: false}),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [lastTap, isOverlayActive]);

  return isOverlayActive ? (
    <View collapsable={false} style={[styles.overlay, {left: lastTap.pageX, top: lastTap.pageY}]} />
  ) : null;
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', margin: -DOUBLE_TAP_RADIUS, padding: DOUBLE_TAP_RADIUS},
});
