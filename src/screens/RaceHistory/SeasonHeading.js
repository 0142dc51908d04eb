import {StyleSheet} from 'react-native';
import {SectionTitle} from '../../components/SectionTitle';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';
import {describeSeason} from './seasonText';

export function SeasonHeading({year, races}) {
  return (
    <Column gap="xs" style={styles.heading}>
      <SectionTitle>{year}</SectionTitle>
      <Text variant="caption" color="secondaryText">
        {describeSeason(year, races)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {paddingVertical: SPACING.sm},
});
