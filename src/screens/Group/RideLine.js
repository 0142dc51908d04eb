import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {formatRideLineTitle} from '../../components/groups/groupText';
import {RideChangeSummary} from '../../components/groups/RideChangeSummary';
import {Touchable} from '../../components/Touchable';
import {createStyleHook, RADII, SPACING} from '../../theme';

/** The chat row of a scheduled, moved or cancelled ride. */
export function RideLine({row, today, onLongPress}) {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={t('chat.rideLineHint')}
      style={styles.line}
      onPress={() => navigation.navigate('GroupRides', {groupId: row.groupId})}
      onLongPress={onLongPress}>
      <RideChangeSummary
        change={row.rideChange}
        title={formatRideLineTitle({...row, isSelf: row.isOwn}, row.rideChange)}
        today={today}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  line: {
    alignSelf: 'stretch',
    marginVertical: SPACING.xs,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADII.card,
  },
}));
