import Backpack from 'lucide-react-native/icons/backpack';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import Utensils from 'lucide-react-native/icons/utensils';
import {View} from 'react-native';
import {useHasLargeText} from '../../components/fontScale';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {TintedIcon} from '../../components/TintedIcon';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {describeStep} from './timelineText';

const STEP_APPEARANCE = {
  breakfast: {icon: Utensils, color: 'nutrition'},
  meal: {icon: Utensils, color: 'nutrition'},
  start: {icon: Backpack, color: 'accentText'},
  service: {icon: Fuel, color: 'hydration'},
  pit: {icon: CupSoda, color: 'hydration'},
  finish: {icon: Flag, color: 'positive'},
};

export function TimelineStep({step, isLast}) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const {packSizeMl} = useRiderProfile();
  const {title, schedule, amounts, warning, note} = describeStep(step, {
    packSizeMl,
    units: useUnits(),
  });
  const description = [title, schedule, amounts.join(', '), warning, note]
    .filter(Boolean)
    .join('. ');

  return (
    <Row accessible aria-label={description} gap="md" align="stretch">
      {hasLargeText ? null : (
        <Column align="center" style={styles.gutter}>
          <TintedIcon {...STEP_APPEARANCE[step.kind]} />
          {isLast ? null : <View style={styles.connector} />}
        </Column>
      )}
      <Column isFlexible style={[styles.content, isLast && styles.lastContent]}>
        <Row isSpread isWrapping gap="xs" align="baseline">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {schedule}
          </Text>
        </Row>
        {amounts.length > 0 ? (
          <Row isWrapping gap="xs">
            {amounts.map((amount, index) => (
              <View key={index} style={styles.amount}>
                <Text variant="label">{amount}</Text>
              </View>
            ))}
          </Row>
        ) : null}
        {warning || note ? (
          <Text variant="caption" color={warning ? 'warning' : 'secondaryText'}>
            {warning ?? note}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  gutter: {gap: SPACING.xs, paddingTop: SPACING.xs},
  connector: {flex: 1, width: 2, borderRadius: RADII.full, backgroundColor: colors.separator},
  content: {gap: 6, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  lastContent: {paddingBottom: SPACING.xs},
  amount: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.fill,
  },
}));
