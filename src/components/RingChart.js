import {BlurMask, Canvas, Path} from '@shopify/react-native-skia';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {useTheme} from '../theme';

const GLOW_MARGIN = 20;
const FILL_DURATION_MS = 700;

/** A ring filled to `progress` (0 to 1), with `children` at its center. */
export function RingChart({progress, color, size = 148, children}) {
  const {colors} = useTheme();
  const end = useSharedValue(0);

  useEffect(() => {
    // withTiming skips to the target when Reduce Motion is on.
    end.set(withTiming(Math.min(1, progress), {duration: FILL_DURATION_MS}));
  }, [end, progress]);

  const canvasSize = size + 2 * GLOW_MARGIN;
  const strokeWidth = Math.round(size / 12);
  const radius = (size - strokeWidth) / 2;
  const halfCircle = `a${radius},${radius} 0 0 1 0,`;
  const path = `M${canvasSize / 2},${canvasSize / 2 - radius}${halfCircle}${2 * radius}${halfCircle}${-2 * radius}`;
  const stroke = {path, strokeWidth, style: 'stroke', strokeCap: 'round'};

  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={styles.canvasFrame}>
        <Canvas style={{width: canvasSize, height: canvasSize}}>
          <Path {...stroke} color={colors.fill} />
          <Path {...stroke} color={colors[color]} end={end} opacity={0.4}>
            <BlurMask blur={7} />
          </Path>
          <Path {...stroke} color={colors[color]} end={end} />
        </Canvas>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  canvasFrame: {position: 'absolute', inset: -GLOW_MARGIN, pointerEvents: 'none'},
});
