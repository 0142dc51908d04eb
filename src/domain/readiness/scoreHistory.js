import {addDays, listDates} from '../dates';
import {calculateMean} from '../statistics';
import {getSlotId} from './slots';

const HISTORY_DAY_COUNT = 30;

/** Returns the stored scores of `slot` for the 30 days up to `today`; a gap has a null `score`. */
export function getScoreHistory({snapshot, slot, today}) {
  const days = listDates(addDays(today, 1 - HISTORY_DAY_COUNT), today).map(date => ({
    date,
    score: snapshot.getRecord('scores', getSlotId(date, slot)) ?? null,
  }));
  const scores = days.flatMap(day => day.score ?? []);
  return {
    days,
    meanTotal: calculateMean(scores.map(score => score.total)),
    pushDayCount: scores.filter(score => score.band === 'push').length,
  };
}
