import {t} from 'i18next';
import {getWeekStart} from '../../domain/dates';
import {isRace} from '../../domain/rides/rides';
import {sumPlannedMin} from '../../domain/season/weeklyHours';
import {formatDuration, joinDetails} from '../../i18n/format';

const MIN_MENTIONED_CHANGE_MIN = 5;
const LIGHTER_TOPICS = ['deload', 'taper', 'peak', 'race', 'after_race', 'step_back'];

/** A head injury, a race that is over or a taper for a nearer one outweighs what the season's step would say. */
function getWeekTopic({overview, days, today}) {
  const weekDays = days.filter(day => getWeekStart(day.date) === getWeekStart(today));
  const remainingSessions = weekDays.flatMap(day => (day.date >= today && day.session) || []);
  if (remainingSessions.some(session => session.restReason === 'head_injury')) {
    return 'paused';
  }
  const hasRaceLeft = weekDays.some(day => day.date >= today && day.rides.some(isRace));
  if (overview.phase === 'race' && !hasRaceLeft) {
    return 'after_race';
  }
  if (overview.phase !== 'race' && remainingSessions.some(session => session.taper)) {
    return 'taper';
  }
  return overview.change === 'new_phase' ? `new_${overview.phase}` : overview.change;
}

/** Races and rides that ran long or short can turn the comparison against `topic`. It is then omitted. */
function formatComparison({overview: {previousPlannedMin}, days, today}, topic) {
  const isComparable = previousPlannedMin !== null && days[0].date === getWeekStart(today);
  const changeMin = isComparable ? sumPlannedMin(days) - previousPlannedMin : 0;
  const isContrary = changeMin > 0 ? LIGHTER_TOPICS.includes(topic) : topic === 'step_up';
  const duration = formatDuration(Math.abs(changeMin));
  return (
    Math.abs(changeMin) >= MIN_MENTIONED_CHANGE_MIN &&
    !isContrary &&
    t(changeMin > 0 ? 'season:thisWeek.more' : 'season:thisWeek.less', {duration})
  );
}

/** Returns `{overline, title, reason, volume}` for getWeekOverview's `overview` and seven `days`. */
export function describeWeek(week) {
  const {phase, weekNumber, weekCount, isNextWeekDeload} = week.overview;
  const topic = getWeekTopic(week);
  const plannedMin = sumPlannedMin(week.days);
  const volumeText = joinDetails(
    plannedMin > 0 && t('season:thisWeek.planned', {duration: formatDuration(plannedMin)}),
    topic !== 'paused' && formatComparison(week, topic),
  );
  const reason = [
    t(`season:thisWeek.${topic}.reason`),
    isNextWeekDeload && topic !== 'paused' && t('season:thisWeek.deloadNext'),
  ];
  return {
    overline: joinDetails(
      t(`season:phases.${phase}.title`),
      weekCount > 1 && t('season:weekNumber', {weekNumber, weekCount}),
    ),
    title: t(`season:thisWeek.${topic}.title`),
    reason: reason.filter(Boolean).join(' '),
    volume: volumeText,
  };
}
