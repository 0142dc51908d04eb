import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listStandaloneRides} from '../../domain/events/events';
import {getRideDurationMin, isRace} from '../../domain/rides/rides';
import {sumValues} from '../../domain/statistics';
import {isPerformed} from '../../domain/training/performedWorkouts';
import {getWorkoutDurationMin} from '../../domain/training/workouts';
import {formatDate, formatDuration, joinDetails} from '../../i18n/format';
import {Button} from '../Button';
import {DatedRow} from '../DatedRow';
import {Icon} from '../Icon';
import {formatRideTime, getRideTitle} from '../rides/rideText';
import {formatRideSession, getRideSessionTitle} from '../season/seasonText';
import {Sheet} from '../Sheet';
import {Column} from '../Stack';
import {StatusChip} from '../StatusChip';
import {Text} from '../Text';
import {DoneMark} from './DoneMark';
import {TaperChip} from './SessionChips';
import {formatGrowth, getRestAdvice, getWorkoutKindName, getWorkoutTitle} from './trainingText';
import {WORKOUT_COLORS} from './workoutAppearance';

/**
 * The workouts, rides or rest of a day of getTrainingDay. `growth` is that of findWorkoutGrowth, and
 * `resumableId` names a workout that is still resumable after midnight.
 */
export function TrainingDayRows({
  day,
  today,
  growth,
  resumableId,
  canStartWorkout,
  onOpenRideSession,
}) {
  const {date, session, rideSession, sessionWorkout, workouts, rides, events} = day;
  const rowProps = {date, isToday: date === today, trailing: session?.taper ? <TaperChip /> : null};
  const isStartable = workout =>
    canStartWorkout && workout === sessionWorkout && workout.status === 'planned';
  return (
    <Column role="listitem" gap="sm">
      {workouts.map(workout => (
        <WorkoutDayRow
          key={workout.id}
          workout={workout}
          growth={workout === day.workout && growth}
          isPast={date < today && workout.id !== resumableId}
          isStartable={isStartable(workout)}
          {...rowProps}
        />
      ))}
      {events.map(event => (
        <EventDayRow key={event.id} event={event} {...rowProps} />
      ))}
      {listStandaloneRides(rides, events).map(ride => (
        <RideDayRow key={ride.id} ride={ride} {...rowProps} />
      ))}
      {rideSession ? (
        <RideSessionDayRow
          rideSession={rideSession}
          isPast={date < today}
          onPress={onOpenRideSession}
          {...rowProps}
        />
      ) : null}
      {workouts.length + rides.length === 0 && !rideSession ? (
        <RestDayRow session={session} movedWorkout={sessionWorkout} {...rowProps} />
      ) : null}
    </Column>
  );
}

function WorkoutDayRow({workout, growth, isPast, isStartable, trailing, ...rowProps}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const {id, kind, focus, status, volumeReductionPct, isLighter} = workout;
  const doneProps = {accessory: <DoneMark />};
  const pastProps = isPerformed(workout)
    ? doneProps
    : {trailing: <StatusChip label={t('status.missed')} color="warning" />};
  const propsByStatus = {
    planned: isPast ? pastProps : {trailing},
    started: isPast
      ? pastProps
      : {trailing: <StatusChip label={t('status.started')} color="accentText" />},
    done: doneProps,
    skipped: {trailing: <StatusChip label={t('status.skipped')} />},
  };
  const details = joinDetails(
    isLighter ? t('status.lighter') : focus && getWorkoutKindName(workout),
    formatDuration(getWorkoutDurationMin(workout)),
    isStartable && volumeReductionPct && t('status.taper'),
    volumeReductionPct && t('volumeReduction', {percent: volumeReductionPct}),
  );
  const title = getWorkoutTitle(workout);
  const startButton = (
    <Button
      isCompact
      label={t('workout.start')}
      aria-label={t('workout.startToday')}
      onPress={() => navigation.navigate('GuidedWorkout', {workoutId: id})}
    />
  );
  return (
    <DatedRow
      {...rowProps}
      color={status === 'skipped' ? 'decorativeText' : WORKOUT_COLORS[kind]}
      title={title}
      subtitle={growth ? `${details}\n${formatGrowth(growth)}` : details}
      {...propsByStatus[status]}
      action={isStartable ? startButton : null}
      onPress={() => navigation.navigate('Workout', {workoutId: id})}
    />
  );
}

function RideDayRow({ride, trailing, ...rowProps}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const plannedProps = isRace(ride) ? {accessory: <Icon icon={Flag} />} : {trailing};
  return (
    <DatedRow
      {...rowProps}
      color="ride"
      title={getRideTitle(ride)}
      subtitle={joinDetails(
        t(`rideType.${ride.type}`),
        formatRideTime(ride),
        formatDuration(getRideDurationMin(ride)),
      )}
      {...(ride.status === 'completed' ? {accessory: <DoneMark />} : plannedProps)}
      onPress={() => navigation.navigate('PreRide', {rideId: ride.id})}
    />
  );
}

function RideSessionDayRow({rideSession, isPast, onPress, ...rowProps}) {
  const {t} = useTranslation('season');
  const stateProps = isPast
    ? {color: 'decorativeText', subtitle: t('ride.notLogged')}
    : {color: 'ride', subtitle: formatRideSession(rideSession), onPress};
  return <DatedRow {...rowProps} {...stateProps} title={getRideSessionTitle(rideSession)} />;
}

function EventDayRow({event, ...rowProps}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const {parts} = event;
  return (
    <DatedRow
      {...rowProps}
      color="ride"
      title={getRideTitle(event)}
      subtitle={joinDetails(
        parts.length === 1 ? getRideTitle(parts[0]) : t('rideType.race'),
        formatRideTime(event),
        formatDuration(sumValues(parts.map(getRideDurationMin))),
      )}
      trailing={null}
      accessory={parts.at(-1).status === 'completed' ? <DoneMark /> : <Icon icon={Flag} />}
      onPress={() => navigation.navigate('Event', {eventId: event.id})}
    />
  );
}

function RestDayRow({session, movedWorkout, ...rowProps}) {
  const {t} = useTranslation('training');
  const [isAdviceOpen, setIsAdviceOpen] = useState(false);
  const restProps = {
    ...rowProps,
    isOutlined: true,
    leading: <Icon icon={Moon} color="secondaryText" size={18} />,
  };
  if (session?.kind !== 'rest') {
    const subtitle = movedWorkout
      ? t('rest.movedHint', {
          title: getWorkoutTitle(movedWorkout),
          day: formatDate(movedWorkout.date, 'weekday'),
        })
      : t('rest.freeHint');
    return <DatedRow {...restProps} title={t('rest.freeTitle')} subtitle={subtitle} />;
  }
  return (
    <>
      <DatedRow
        {...restProps}
        title={t('rest.title')}
        subtitle={session.isEdited ? t('season:move.vacated') : getRestAdvice(session, 'summary')}
        onPress={() => setIsAdviceOpen(true)}
      />
      {isAdviceOpen ? (
        <Sheet
          overline={joinDetails(t('rest.title'), formatDate(session.date, 'weekday'))}
          title={getRestAdvice(session, 'summary')}
          onClose={() => setIsAdviceOpen(false)}>
          <Text color="secondaryText">{getRestAdvice(session, 'detail')}</Text>
        </Sheet>
      ) : null}
    </>
  );
}
