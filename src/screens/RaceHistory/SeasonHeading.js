import {StyleSheet} from 'react-native';
import {SectionTitle} from '../../components/SectionTitle';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';
import {describeSeason} from './seasonText';
import {ShareSeasonButton} from './ShareSeasonButton';

export function SeasonHeading({year, races}) {
  return (
    <Row style={styles.heading}>
      <Column isFlexible gap="xs">
        <SectionTitle>{year}</SectionTitle>
        <Text variant="caption" color="secondaryText">
          {describeSeason(year, races)}
        </Text>
      </Column>
      <ShareSeasonButton year={year} races={races} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {paddingVertical: SPACING.sm},
});
