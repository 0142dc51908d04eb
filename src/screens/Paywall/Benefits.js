import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gauge from 'lucide-react-native/icons/gauge';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

const BENEFIT_ICONS = {
  score: Gauge,
  plan: Dumbbell,
  hydration: Droplets,
  meals: Camera,
  crew: Users,
};

export function Benefits() {
  const {t} = useTranslation('entry');
  return (
    <Column style={styles.list}>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <Row key={benefit} gap="md">
          <Icon icon={icon} color="accentText" />
          <Text style={styles.text}>{t(`paywall.benefits.${benefit}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: 10, paddingVertical: SPACING.xs},
  text: {flex: 1, fontSize: 16},
});
