import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import contourLines from '../assets/contourLines.json';
import {useTheme} from '../theme';

/** Fills its parent with the terrain pattern. */
export const ContourLines = memo(function ContourLines() {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${contourLines.width} ${contourLines.height}`}
        preserveAspectRatio="xMidYMin slice">
        <Path d={contourLines.path} fill="none" stroke={colors.text} strokeOpacity={0.08} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
