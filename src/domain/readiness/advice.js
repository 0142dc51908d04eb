import {toLocalDate} from '../dates';
import {isRace, isSprintRace} from '../rides/rides';
import {listCountedRides} from '../training/trainingDays';
import {getDayType} from './dayType';
import {listLargeShortfalls} from './improvements';
import {getRecommendation, isMedicalRest, isEasyOrRest} from './recommendation';
import {gatherRecommendationInputs} from './recommendationInputs';
import {SUB_SCORE_NAMES, SUB_SCORE_WEIGHTS} from './score';
import {isInputRecorded} from './scoreInputs';

const LOW_SUB_SCORE = 80;
const RACE_DAY_TYPES = ['race', 'race_heat', 'race_extreme_heat'];
const RECOVERY_DAY_TYPES = ['after_race', 'trained', 'race_eve', 'rest_day'];
const EXTREME_HEAT_DAY_TYPES = ['race_extreme_heat', 'extreme_heat'];
/** The advice for these concerns a ride still to come, so it applies in any slot and to any score. */
const RIDE_DAY_TYPES = [...RACE_DAY_TYPES, 'extreme_heat', 'heat'];

/** The input that each sub-score cannot be calculated without. */
const PRIMARY_INPUTS = {
  sleep: 'sleepHours',
  recovery: 'soreness',
  hydration: 'waterMl',
  nutrition: 'consumedKcal',
};

/**
 * Returns 'estimate' when sleep and soreness are both unrecorded, the name of the recorded sub-score
 * under 80 that loses most points, 'unrated' when soreness is unrecorded, or 'balanced'. In the
 * evening, a large shortfall of water or food adds '_log' to the name.
 */
function getScoreTopic(evaluation) {
  const {slot, score, inputs} = evaluation;
  if (![inputs.sleepHours, inputs.soreness].some(isInputRecorded)) {
    return 'estimate';
  }
  const getLostPoints = name => (100 - score[name]) * SUB_SCORE_WEIGHTS[name];
  const [weakestName] = SUB_SCORE_NAMES.filter(
    name => isInputRecorded(inputs[PRIMARY_INPUTS[name]]) && score[name] < LOW_SUB_SCORE,
  ).sort((first, second) => getLostPoints(second) - getLostPoints(first));
  if (!weakestName) {
    return isInputRecorded(inputs.soreness) ? 'balanced' : 'unrated';
  }
  const isLogDoubtful =
    slot === 'evening' && listLargeShortfalls(evaluation).includes(PRIMARY_INPUTS[weakestName]);
  return isLogDoubtful ? `${weakestName}_log` : weakestName;
}

function chooseCautiousWording({recommendation, dayType, evaluation: {slot, score}}) {
  const {level, reason} = recommendation;
  const isRaceDay = RACE_DAY_TYPES.includes(dayType);
  if (isMedicalRest(recommendation)) {
    const headline = isRaceDay ? 'no_start' : 'rest';
    const illnessAction = isRaceDay ? 'no_start' : 'recover';
    return {headline, action: reason === 'illness' ? illnessAction : 'get_clearance'};
  }
  if (EXTREME_HEAT_DAY_TYPES.includes(dayType)) {
    return {headline: dayType, topic: dayType};
  }
  if (isRaceDay) {
    return {headline: 'easy', action: dayType};
  }
  const headline = level === 'easy' && score?.band === 'back_off' ? 'back_off' : level;
  if (level === 'easy' && dayType === 'heat') {
    return {headline, action: dayType};
  }
  if (slot === 'evening') {
    return {headline, action: 'evening'};
  }
  return {headline, action: RECOVERY_DAY_TYPES.includes(dayType) ? dayType : level};
}

function chooseBandWording({recommendation: {level}, dayType, evaluation}) {
  if (RIDE_DAY_TYPES.includes(dayType)) {
    return {headline: dayType, topic: dayType};
  }
  if (!evaluation.score) {
    return {headline: null};
  }
  const scoreTopic = getScoreTopic(evaluation);
  if (dayType === 'open') {
    return {headline: level, topic: scoreTopic};
  }
  // The sentences for an estimate and for the evening prescribe no training, so they suit any day.
  const keepsScoreTopic =
    scoreTopic === 'estimate' || (evaluation.slot === 'evening' && scoreTopic !== 'balanced');
  const keepsLevel = dayType === 'unlogged_ride' || (keepsScoreTopic && level === 'steady');
  return {headline: keepsLevel ? level : dayType, topic: keepsScoreTopic ? scoreTopic : dayType};
}

/**
 * Returns the recommendation for today's `evaluation` with its `inputs`, the `dayType` and the keys
 * of its wording: a `headline`, which is null when there is nothing to say, and either the `action`
 * that follows the reason or the `topic` of a whole sentence. `isDeload` marks a lighter week.
 * With `isSprintDay`, every race of the day is as short as a moto.
 */
export function getAdvice({snapshot, evaluation, now, isDeload}) {
  const inputs = gatherRecommendationInputs({snapshot, evaluation});
  const recommendation = getRecommendation(inputs);
  const dayType = getDayType({snapshot, now, isDeload});
  const races = listCountedRides(snapshot, toLocalDate(now), toLocalDate(now)).filter(isRace);
  const chooseWording = isEasyOrRest(recommendation) ? chooseCautiousWording : chooseBandWording;
  return {
    ...recommendation,
    inputs,
    dayType,
    isSprintDay: RACE_DAY_TYPES.includes(dayType) && races.length > 0 && races.every(isSprintRace),
    ...chooseWording({recommendation, dayType, evaluation}),
  };
}
