import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getRideDurationMin} from '../../domain/rides/rides';
import {isRace} from '../../domain/training/trainingDays';
import {getWorkoutDurationMin} from '../../domain/training/workouts';
import {formatDate, formatDuration, joinDetails} from '../../i18n/format';
import {DatedRow} from '../DatedRow';
import {Icon} from '../Icon';
import {formatRideTime, getRideTitle} from '../rides/rideText';
import {Sheet} from '../Sheet';
import {Column} from '../Stack';
import {StatusChip} from '../StatusChip';
import {Text} from '../Text';
import {TaperChip} from './SessionChips';
import {getRestAdvice, getWorkoutTitle} from './trainingText';
import {WORKOUT_COLORS} from './workoutAppearance';

/** The workout, rides or rest of one day of domain/training/trainingDays.js. */
export function TrainingDayRows({day, today}) {
  const {date, session, workout, rides} = day;
  const rowProps = {date, isToday: date === today, trailing: session?.taper ? <TaperChip /> : null};
  return (
    <Column role="listitem" gap="sm">
      {workout ? <WorkoutDayRow workout={workout} isPast={date < today} {...rowProps} /> : null}
      {rides.map(ride => (
        <RideDayRow key={ride.id} ride={ride} {...rowProps} />
      ))}
      {!workout && rides.length === 0 ? <RestDayRow session={session} {...rowProps} /> : null}
    </Column>
  );
}

function DoneMark() {
  const {t} = useTranslation('training');
  return (
    <View accessible role="img" aria-label={t('status.done')}>
      <Icon icon={CircleCheck} color="positive" size={22} />
    </View>
  );
}

function WorkoutDayRow({workout, isPast, trailing, ...rowProps}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const {date, kind, focus, status, volumeReductionPct, isLighter} = workout;
  const trailingByStatus = {
    planned: isPast ? <StatusChip label={t('status.missed')} color="warning" /> : trailing,
    done: <DoneMark />,
    skipped: <StatusChip label={t('status.skipped')} />,
  };
  return (
    <DatedRow
      {...rowProps}
      color={status === 'skipped' ? 'decorativeText' : WORKOUT_COLORS[kind]}
      title={getWorkoutTitle(workout)}
      subtitle={joinDetails(
        isLighter ? t('status.lighter') : focus && t(`kind.${kind}`),
        formatDuration(getWorkoutDurationMin(workout)),
        volumeReductionPct && t('volumeReduction', {percent: volumeReductionPct}),
      )}
      trailing={trailingByStatus[status]}
      onPress={() => navigation.navigate('Workout', {date})}
    />
  );
}

function RideDayRow({ride, trailing, ...rowProps}) {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const plannedTrailing = isRace(ride) ? <Icon icon={Flag} /> : trailing;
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
      trailing={ride.status === 'completed' ? <DoneMark /> : plannedTrailing}
      onPress={() => navigation.navigate('PreRide', {rideId: ride.id})}
    />
  );
}

function RestDayRow({session, ...rowProps}) {
  const {t} = useTranslation('training');
  const [isAdviceOpen, setIsAdviceOpen] = useState(false);
  const restProps = {
    ...rowProps,
    isOutlined: true,
    leading: <Icon icon={Moon} color="secondaryText" size={18} />,
  };
  if (session?.kind !== 'rest') {
    return <DatedRow {...restProps} title={t('rest.freeTitle')} subtitle={t('rest.freeHint')} />;
  }
  return (
    <>
      <DatedRow
        {...restProps}
        title={t('rest.title')}
        subtitle={getRestAdvice(session, 'summary')}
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
