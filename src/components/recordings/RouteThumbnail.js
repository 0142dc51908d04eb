import Motorbike from 'lucide-react-native/icons/motorbike';
import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {joinTracks} from '../../domain/tracks/rideTrack';
import {simplifyPoints} from '../../domain/tracks/routes';
import {createStyleHook, RADII, ThemeScope, useTheme} from '../../theme';
import {useHasLargeText} from '../fontScale';
import {Icon} from '../Icon';
import {createRoutePath, createRouteProjection} from './routeGeometry';

const SIZE = 52;
const PADDING = 8;
const VERTEX_COUNT = 48;

function createThumbnailPath(tracks) {
  const {routes, lapRoute} = joinTracks(tracks);
  const outlines = (lapRoute ? [lapRoute] : routes).map(route =>
    simplifyPoints(route, VERTEX_COUNT),
  );
  const frame = {positions: outlines.flat(), width: SIZE, height: SIZE, padding: PADDING};
  return createRoutePath(outlines, createRouteProjection(frame));
}

/**
 * A dark tile with the route of `tracks`, else with `icon`. It is SVG, since a list has many. With large
 * text it renders nothing.
 */
export function RouteThumbnail({tracks, icon = Motorbike, isLoading}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const path = useMemo(() => tracks && createThumbnailPath(tracks), [tracks]);

  if (hasLargeText) {
    return null;
  }
  return (
    <View aria-hidden style={styles.tile}>
      {path ? (
        <Svg width={SIZE} height={SIZE}>
          <Path
            d={path}
            fill="none"
            stroke={colors.ride}
            strokeWidth={1.75}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : null}
      {path || isLoading ? null : (
        <ThemeScope scheme="dark">
          <Icon icon={icon} color="secondaryText" size={24} />
        </ThemeScope>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surface === colors.hero ? colors.background : colors.hero,
  },
}));
