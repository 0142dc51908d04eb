import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {calculatePercentile, getRaceOutcome, hasPosition, isRanked} from '../../domain/rides/races';
import {getRideDate} from '../../domain/rides/rides';
import {formatDate, joinDetails} from '../../i18n/format';
import {createStyleHook, RADII, SPACING} from '../../theme';
import {useHasLargeText} from '../fontScale';
import {ListRow} from '../ListRow';
import {ProgressBar} from '../ProgressBar';
import {formatPosition, getRideTitle} from '../rides/rideText';
import {RowAction} from '../rides/RowAction';
import {Column, Row} from '../Stack';
import {StatusChip} from '../StatusChip';
import {Text} from '../Text';
import {describeLastYear, describeParts, formatShortResult} from './eventText';

/** `isFirst` and `isLast` round the corners, so that a season's rows form one card. */
export function RaceResultRow({
  race,
  lastYearsRace,
  dateFormat = 'short',
  isFirst,
  isLast,
  onPress,
}) {
  const styles = useStyles();
  const lines = [
    joinDetails(formatDate(getRideDate(race), dateFormat), race.raceClass),
    describeParts(race),
    describeLastYear(race, lastYearsRace),
  ];
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        title={getRideTitle(race)}
        subtitle={lines.filter(Boolean).join('\n')}
        trailing={isRanked(race) ? <Ranking race={race} /> : <UnrankedResult race={race} />}
        style={[styles.row, !isFirst && styles.separated]}
        onPress={onPress}
      />
    </View>
  );
}

function UnrankedResult({race}) {
  const {t} = useTranslation('rides');
  if (hasPosition(race)) {
    return <Text variant="numeralSmall">{formatPosition(race.position)}</Text>;
  }
  return getRaceOutcome(race) ? (
    <StatusChip label={formatShortResult(race)} />
  ) : (
    <RowAction label={t('list.noResult')} />
  );
}

function Ranking({race}) {
  const {t} = useTranslation('rides');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const {position, fieldSize} = race;
  const percentile = calculatePercentile(race);
  return (
    <Column
      accessible
      aria-label={t('races.ranking', {position: formatPosition(position), fieldSize, percentile})}
      align={hasLargeText ? 'flex-start' : 'flex-end'}>
      <Row gap="xs" align="baseline">
        <Text variant="numeralSmall">{position}</Text>
        <Text variant="caption" color="secondaryText">
          {`/ ${fieldSize}`}
        </Text>
      </Row>
      <Row gap="xs">
        <ProgressBar progress={percentile / 100} color="ride" style={styles.percentile} />
        <Text variant="caption" color="secondaryText">
          {`${percentile}%`}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  surface: {paddingHorizontal: SPACING.lg, backgroundColor: colors.surface},
  first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  last: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
  row: {paddingVertical: SPACING.md},
  separated: {borderTopWidth: 1, borderTopColor: colors.separator},
  percentile: {width: 32},
}));
