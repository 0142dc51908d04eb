import {addDays} from '../dates';
import {listActivities} from '../load/activityLoad';
import {getLoadSummary} from '../load/loadSummary';
import {hasHeadInjury} from '../season/injuries';
import {getBodyTrend} from './bodyTrends';
import {isIllOnDate} from './illness';
import {findReading} from './scoreInputs';
import {getSlotId} from './slots';

/**
 * Returns the argument of getRecommendation for `evaluation`, with `hasBackOffMorning` and
 * `previousDayActivities` for the sentence. Only the day's own readings count, never a mean.
 */
export function gatherRecommendationInputs({snapshot, evaluation: {date, score, values}}) {
  const getReading = name =>
    findReading(snapshot.listOnDate('checkIns', date), name)?.value ?? null;
  const morningScore = snapshot.getRecord('scores', getSlotId(date, 'morning'));
  const hasBackOffMorning = morningScore?.band === 'back_off';
  const {previousDayLoad, threeDayLoad, chronicWeeklyLoad} = getLoadSummary({
    snapshot,
    today: date,
  });
  const previousDate = addDays(date, -1);
  return {
    // Water and food can lift the evening score, but they do not undo a Back off morning.
    band: hasBackOffMorning ? 'back_off' : (score?.band ?? null),
    sleepHours: getReading('sleepHours'),
    sleepQuality: getReading('sleepQuality'),
    soreness: getReading('soreness'),
    restingHr: getReading('restingHr'),
    restingHrBaseline: values.restingHrBaseline,
    isHrvLow: getBodyTrend({snapshot, metric: 'hrvMs', today: date}).status === 'below',
    previousDayLoad,
    threeDayLoad,
    chronicWeeklyLoad,
    isIll: isIllOnDate(snapshot, date),
    hasHeadInjury: hasHeadInjury(snapshot, date),
    hasBackOffMorning,
    previousDayActivities: listActivities(snapshot, previousDate, previousDate),
  };
}
