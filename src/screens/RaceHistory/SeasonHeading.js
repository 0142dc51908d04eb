import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatPosition, joinDetails} from '../../components/rides/rideText';
import {SectionTitle} from '../../components/SectionTitle';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {summarizeRaces} from '../../domain/races';
import {SPACING} from '../../theme';

export function SeasonHeading({year, races}) {
  const {t} = useTranslation('rides');
  const {raceCount, podiumCount, bestPosition, meanPercentile} = summarizeRaces(races);
  const figures = joinDetails(
    t('races.season.races', {count: raceCount, year}),
    podiumCount > 0 && t('races.season.podiums', {count: podiumCount}),
    bestPosition && t('races.season.best', {position: formatPosition(bestPosition)}),
    meanPercentile != null && t('races.season.mean', {percentile: Math.round(meanPercentile)}),
  );
  return (
    <Column gap="xs" style={styles.heading}>
      <SectionTitle>{year}</SectionTitle>
      <Text variant="caption" color="secondaryText">
        {figures}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {paddingVertical: SPACING.sm},
});
