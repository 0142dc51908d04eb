import {StyleSheet} from 'react-native';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';
import {describeSeason} from './seasonText';
import {ShareSeasonButton} from './ShareSeasonButton';

/** Leaves the space after each separator of joinDetails as the only line break opportunity. */
const preventDetailBreaks = text => text.replace(/([^·]) /g, '$1\u00a0');

export function SeasonHeading({year, races}) {
  return (
    <Row style={styles.heading}>
      <Column isFlexible gap="xs">
        <Text role="heading" variant="heading">
          {year}
        </Text>
        <Text variant="caption" color="secondaryText">
          {preventDetailBreaks(describeSeason(races))}
        </Text>
      </Column>
      <ShareSeasonButton year={year} races={races} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.xl, paddingBottom: SPACING.sm},
});
