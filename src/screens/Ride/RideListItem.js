import {StyleSheet, View} from 'react-native';
import {NewRecordingsCard} from '../../components/recordings/NewRecordingsCard';
import {ResultPrompt} from '../../components/rides/ResultPrompt';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatDate, joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';
import {DatedRideItem} from './DatedRideItem';
import {describeMonth, describeRidingTime} from './describeMonth';
import {EventItem} from './EventItem';
import {NextRideHero} from './NextRideHero';
import {PastRideItem} from './PastRideItem';
import {PastRidesHeading} from './PastRidesHeading';

const ITEM_COMPONENTS = {
  hero: NextRideHero,
  offers: NewRecordingsCard,
  prompt: ResultPrompt,
  upcoming: DatedRideItem,
  pastHeading: PastRidesHeading,
  month: MonthTotals,
  past: PastRideItem,
  event: EventItem,
};

export function RideListItem({item}) {
  const {type, ...props} = item;
  const Component = ITEM_COMPONENTS[type];
  return (
    <View style={type === 'hero' ? styles.hero : styles.item}>
      <Component {...props} />
    </View>
  );
}

function MonthTotals({month, rides}) {
  const units = useUnits();
  return (
    <Text role="heading" variant="overline" color="secondaryText" style={styles.month}>
      {joinDetails(
        describeMonth(formatDate(`${month}-01`, 'monthYear'), rides, units),
        describeRidingTime(rides),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  hero: {paddingBottom: SPACING.md},
  item: {paddingBottom: SPACING.sm},
  month: {paddingTop: SPACING.md, paddingHorizontal: SPACING.xs},
});
