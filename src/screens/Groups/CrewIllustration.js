import Motorbike from 'lucide-react-native/icons/motorbike';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {BAND_COLORS} from '../../components/readiness/bandColors';
import {Row} from '../../components/Stack';
import {createStyleHook, RADII, SPACING, useTheme} from '../../theme';

export function CrewIllustration() {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Row aria-hidden>
      {Object.values(BAND_COLORS).map(color => (
        <View key={color} style={[styles.ring, {borderColor: colors[color]}]}>
          <Icon icon={Motorbike} color={color} size={24} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  ring: {
    marginRight: -SPACING.lg,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.full,
    backgroundColor: colors.hero,
  },
}));
