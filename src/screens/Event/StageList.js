import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DatedRow} from '../../components/DatedRow';
import {renderOutcome} from '../../components/events/renderOutcome';
import {MAX_CONTROL_FONT_SCALE} from '../../components/fontScale';
import {describeMeasurements, formatRideTime, getRideTitle} from '../../components/rides/rideText';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useNow, useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {getRideDate, isRideCounted} from '../../domain/rides/rides';
import {hasRideEnded, hasRideStarted} from '../../domain/rides/rideSchedule';
import {formatDuration, joinDetails} from '../../i18n/format';
import {createStyleHook, RADII, SPACING} from '../../theme';

function describeSchedule(part, t) {
  const {plannedMin, serviceStopsMin = []} = part;
  return joinDetails(
    part.status === 'cancelled' && t('rides:list.cancelled'),
    formatRideTime(part),
    formatDuration(plannedMin),
    serviceStopsMin.length > 0 &&
      t('parts.service', {
        count: serviceStopsMin.length,
        offset: formatDuration(serviceStopsMin[0]),
      }),
  );
}

export function StageList({event, nextPart}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const styles = useStyles();
  const now = useNow();
  const today = useToday();
  const units = useUnits();

  const renderTrailing = part => {
    if (hasRideEnded(part, now)) {
      return renderOutcome(part);
    }
    // The whole row opens the pack list, so the pill is no button of its own.
    return part === nextPart && !hasRideStarted(part, now) ? (
      <View style={styles.pill}>
        <Text variant="label" color="onAccent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {t('parts.pack')}
        </Text>
      </View>
    ) : null;
  };

  return (
    <Column gap="sm">
      {event.parts.map(part => (
        <DatedRow
          key={part.id}
          date={getRideDate(part)}
          isToday={getRideDate(part) === today}
          color={isRideCounted(part) ? 'ride' : 'decorativeText'}
          isOutlined={!isRideCounted(part)}
          title={getRideTitle(part)}
          subtitle={describeMeasurements(part, units) || describeSchedule(part, t)}
          trailing={renderTrailing(part)}
          onPress={() => navigation.navigate('PreRide', {rideId: part.id})}
        />
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  pill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
