import {t} from 'i18next';
import {formatPosition, getRideTitle} from '../../components/rides/rideText';
import {getRaceOutcome, isRanked, summarizeRaces} from '../../domain/rides/races';
import {getRideDate} from '../../domain/rides/rides';
import {formatDate, joinDetails} from '../../i18n/format';

/** Formats as "7 races in 2027 · 1 podium · best 3rd · average 64%". */
export function describeSeason(year, races) {
  const {raceCount, podiumCount, bestPosition, meanPercentile} = summarizeRaces(races);
  return joinDetails(
    t('rides:races.season.races', {count: raceCount, year}),
    podiumCount > 0 && t('rides:races.season.podiums', {count: podiumCount}),
    bestPosition && t('rides:races.season.best', {position: formatPosition(bestPosition)}),
    meanPercentile != null &&
      t('rides:races.season.mean', {percentile: Math.round(meanPercentile)}),
  );
}

function describeRace(race) {
  const outcome = isRanked(race)
    ? t('rides:races.finish', {position: formatPosition(race.position), fieldSize: race.fieldSize})
    : t(`rides:outcomes.${getRaceOutcome(race) ?? 'unknown'}`);
  return joinDetails(
    formatDate(getRideDate(race), 'short'),
    getRideTitle(race),
    race.raceClass,
    outcome,
  );
}

/** Returns the season's figures and one line per race, as plain text for the share sheet. */
export function createSeasonReport(year, races) {
  return [describeSeason(year, races), '', ...races.map(describeRace)].join('\n');
}
