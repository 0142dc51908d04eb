import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gauge from 'lucide-react-native/icons/gauge';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {UnreadBadge} from '../components/groups/UnreadBadge';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useTotalUnreadCount} from '../data/hooks/groups/useChat';
import {createStyleHook} from '../theme';

const TAB_ICONS = {Today: Gauge, Train: Dumbbell, Ride: Motorbike, Food: Utensils, Groups: Users};

export function TabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const unreadCount = useTotalUnreadCount();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}>
            <Icon
              icon={TAB_ICONS[name]}
              color={color}
              size={24}
              strokeWidth={isSelected ? 2.4 : 1.8}
            />
            <Text
              color={color}
              maxFontSizeMultiplier={1.2}
              style={[styles.label, isSelected && styles.selectedLabel]}>
              {t(`tabs.${name}`)}
            </Text>
            {name === 'Groups' ? <UnreadBadge count={unreadCount} style={styles.badge} /> : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.hero,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 4,
  },
  badge: {position: 'absolute', top: 3, left: '56%'},
  label: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
  selectedLabel: {fontWeight: '700'},
}));
