import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {formatPosition, getRideTitle} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {calculatePercentile, getRaceOutcome, isRanked} from '../../domain/rides/races';
import {getRideDate} from '../../domain/rides/rides';
import {formatDate, joinDetails} from '../../i18n/format';
import {createStyleHook, RADII, SPACING} from '../../theme';

/** `isFirst` and `isLast` round the corners, so that a season's rows form one card. */
export function RaceResultRow({race, isFirst, isLast}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        title={getRideTitle(race)}
        subtitle={joinDetails(formatDate(getRideDate(race), 'short'), race.raceClass)}
        trailing={
          isRanked(race) ? (
            <Ranking race={race} />
          ) : (
            <StatusChip label={t(`outcomes.${getRaceOutcome(race) ?? 'unknown'}`)} />
          )
        }
        style={[styles.row, !isFirst && styles.separated]}
        onPress={() => navigation.navigate('PreRide', {rideId: race.id})}
      />
    </View>
  );
}

function Ranking({race}) {
  const {t} = useTranslation('rides');
  const styles = useStyles();
  const {position, fieldSize} = race;
  const percentile = calculatePercentile(race);
  return (
    <Row
      accessible
      aria-label={t('races.ranking', {position: formatPosition(position), fieldSize, percentile})}
      gap="md">
      <Row gap="xs" align="baseline">
        <Text variant="numeralSmall">{position}</Text>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
          {`/ ${fieldSize}`}
        </Text>
      </Row>
      <Column gap="xs" style={styles.percentile}>
        <Text variant="caption" color="secondaryText" align="right" maxFontSizeMultiplier={1.2}>
          {`${percentile}%`}
        </Text>
        <ProgressBar progress={percentile / 100} color="ride" />
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  surface: {paddingHorizontal: SPACING.lg, backgroundColor: colors.surface},
  first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  last: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
  row: {paddingVertical: SPACING.md},
  separated: {borderTopWidth: 1, borderTopColor: colors.separator},
  percentile: {minWidth: 40},
}));
