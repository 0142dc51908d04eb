import {t} from 'i18next';
import {describeParts, formatResult} from '../../components/events/eventText';
import {formatPosition, getRideTitle} from '../../components/rides/rideText';
import {summarizeRaces} from '../../domain/rides/races';
import {getRideDate} from '../../domain/rides/rides';
import {formatDate, joinDetails} from '../../i18n/format';

/** Formats as "7 races · 1 podium · best 3rd · average 64% · 86% finished". */
export function describeSeason(races) {
  const {raceCount, podiumCount, bestPosition, meanPercentile, finishRatePct} =
    summarizeRaces(races);
  return joinDetails(
    t('rides:races.season.races', {count: raceCount}),
    podiumCount > 0 && t('rides:races.season.podiums', {count: podiumCount}),
    bestPosition && t('rides:races.season.best', {position: formatPosition(bestPosition)}),
    meanPercentile != null &&
      t('rides:races.season.mean', {percentile: Math.round(meanPercentile)}),
    finishRatePct != null &&
      finishRatePct < 100 &&
      t('rides:races.season.finishRate', {finishRatePct: Math.round(finishRatePct)}),
  );
}

function describeRace(race) {
  return joinDetails(
    formatDate(getRideDate(race), 'short'),
    getRideTitle(race),
    race.raceClass,
    formatResult(race),
    describeParts(race),
  );
}

/** Returns the season's figures and one line per race, as plain text for the share sheet. */
export function createSeasonReport(year, races) {
  return [joinDetails(year, describeSeason(races)), '', ...races.map(describeRace)].join('\n');
}
