import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

const BENEFITS = [
  {key: 'readiness', icon: Gauge, color: 'recovery'},
  {key: 'season', icon: CalendarRange, color: 'accentText'},
  {key: 'fuel', icon: Droplets, color: 'hydration'},
  {key: 'racing', icon: Timer, color: 'ride'},
  {key: 'crew', icon: Users, color: 'sleep'},
];

export function Benefits() {
  const {t} = useTranslation('entry');
  return (
    <Column role="list" style={styles.list}>
      {BENEFITS.map(({key, icon, color}) => (
        <Row key={key} accessible role="listitem" gap="lg">
          <Icon icon={icon} color={color} size={26} />
          <Column style={styles.text}>
            <Text variant="rowTitle">{t(`paywall.benefits.${key}.title`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`paywall.benefits.${key}.detail`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: 6, paddingHorizontal: SPACING.xs},
  text: {flex: 1},
});
