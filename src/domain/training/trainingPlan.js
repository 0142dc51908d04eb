import {addDays} from '../dates';
import {getProfile} from '../profile';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChanges,
  markAutomatic,
} from '../records/recordChanges';
import {getPlanRaceFields, getRaceChange, listRequestRides} from './planRaces';
import {getTrainingDay, listTrainingDays} from './trainingDays';

const PREVIOUS_DAY_COUNT = 3;
// A plan has at most eight days.
const MAX_PLAN_DAY_OFFSET = 7;

export function getPlanSettings({discipline, skill, trainDaysPerWeek, equipment = []}) {
  return {discipline, skill, trainDaysPerWeek, equipment: [...equipment].sort()};
}

export function getPlanEndDate(plan) {
  return plan.endDate ?? addDays(plan.weekStart, 6);
}

const listActivePlans = snapshot =>
  snapshot.listAll('plans').filter(plan => plan.status === 'active');

/** Two phones can each leave an active plan; the later one wins. */
export function findActivePlan(snapshot) {
  return listActivePlans(snapshot)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .at(-1);
}

/** A workout that is not marked counts as trained, since the rider can still mark it done. */
function toRecordedDay({date, workout}) {
  return {date, kind: workout && workout.status !== 'skipped' ? workout.kind : 'rest'};
}

/** A day is kept once its workout is skipped, started or done, also if that was on another day. */
function isDayKept({sessionWorkout, workout}) {
  return [sessionWorkout, workout].some(candidate => candidate && candidate.status !== 'planned');
}

/** Returns the body of POST /ai/plan. */
export function buildPlanRequest({snapshot, today}) {
  const firstDate = addDays(today, -PREVIOUS_DAY_COUNT);
  return {
    startDate: today,
    ...getPlanSettings(getProfile(snapshot)),
    rides: listRequestRides(snapshot, today),
    previousDays: listTrainingDays(snapshot, firstDate, addDays(today, -1)).map(toRecordedDay),
    keptDays: listTrainingDays(snapshot, today, addDays(today, MAX_PLAN_DAY_OFFSET))
      .filter(isDayKept)
      .map(toRecordedDay),
  };
}

function buildPlanFields({snapshot, request, response, now}) {
  const {startDate} = request;
  const dates = [addDays(startDate, 6), ...response.sessions.map(session => session.date)];
  return {
    createdAt: now.toISOString(),
    weekStart: startDate,
    endDate: dates.sort().at(-1),
    status: 'active',
    source: response.source,
    settings: getPlanSettings(request),
    ...getPlanRaceFields(snapshot, request),
  };
}

/** Returns the changes that replace the active plan and keep done, skipped and started sessions. */
export function buildPlanChanges({snapshot, request, response, planId, now}) {
  const isKept = date => isDayKept(getTrainingDay(snapshot, date));
  const planFields = buildPlanFields({snapshot, request, response, now});
  const sessionsAfterEnd = snapshot.listBetween(
    'sessions',
    addDays(planFields.endDate, 1),
    addDays(planFields.endDate, MAX_PLAN_DAY_OFFSET),
  );
  return [
    ...listActivePlans(snapshot).flatMap(plan =>
      buildUpdateChanges('plans', plan, {status: 'superseded'}),
    ),
    buildCreateChange('plans', planId, planFields),
    ...response.sessions
      .filter(({date}) => !isKept(date))
      .map(session =>
        buildCreateChange('sessions', session.date, {
          ...session,
          planId,
          status: 'planned',
          isLighter: null,
          isReplaced: null,
        }),
      ),
    ...sessionsAfterEnd
      .filter(({date}) => !isKept(date))
      .map(session => buildDeleteChange('sessions', session.id)),
  ].map(markAutomatic);
}

function haveRidesChanged({snapshot, plan, today}) {
  return listTrainingDays(snapshot, today, getPlanEndDate(plan)).some(day => {
    const hasRide = day.rides.length > 0;
    return day.session && !isDayKept(day) && hasRide !== (day.session.kind === 'ride');
  });
}

function haveSettingsChanged({snapshot, plan}) {
  const profile = getProfile(snapshot);
  const serializeSettings = fields => JSON.stringify(getPlanSettings(fields));
  return serializeSettings(plan.settings ?? profile) !== serializeSettings(profile);
}

/**
 * Returns why `plan` should be generated again: 'ended', 'race_added', 'race_moved',
 * 'race_removed', 'priority_changed', 'rides_changed', 'settings_changed', 'last_day' or null.
 */
export function getPlanUpdateReason({snapshot, plan, today}) {
  const endDate = getPlanEndDate(plan);
  if (today > endDate) {
    return 'ended';
  }
  const raceChange = getRaceChange({snapshot, plan, today});
  if (raceChange) {
    return raceChange;
  }
  if (haveRidesChanged({snapshot, plan, today})) {
    return 'rides_changed';
  }
  if (haveSettingsChanged({snapshot, plan})) {
    return 'settings_changed';
  }
  return today === endDate ? 'last_day' : null;
}
