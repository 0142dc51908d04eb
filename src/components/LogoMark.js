import Svg, {Circle, Path} from 'react-native-svg';
import logoMark from '../assets/logoMark.json';
import {useTheme} from '../theme';

export function LogoMark({size = logoMark.size}) {
  const {colors} = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${logoMark.size} ${logoMark.size}`}
      fill="none">
      <Path
        d={logoMark.sprayPath}
        stroke={colors.ride}
        strokeWidth={logoMark.sprayWidth}
        strokeLinecap="round"
      />
      <Circle {...logoMark.tyre} stroke={colors.text} />
      <Circle {...logoMark.knobs} stroke={colors.text} />
    </Svg>
  );
}
