import {View} from 'react-native';
import {getMemberBand} from '../../domain/groups/memberStatus';
import {createStyleHook, RADII, useTheme} from '../../theme';
import {BAND_COLORS} from '../readiness/bandColors';
import {Text} from '../Text';
import {getRiderName} from './groupText';

function getInitials(name) {
  const words = name.split(' ').slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** The member's initials in a ring of their band's color. It is decoration for screen readers. */
export function MemberAvatar({member, now, size = 44}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const borderColor = colors[BAND_COLORS[getMemberBand(member, now)] ?? 'separator'];
  return (
    <View aria-hidden style={[styles.ring, {width: size, height: size, borderColor}]}>
      <View style={styles.disc}>
        <Text variant="label" allowFontScaling={false} style={{fontSize: size * 0.3}}>
          {getInitials(getRiderName(member))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  ring: {padding: 2, borderWidth: 2, borderRadius: RADII.full},
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
}));
