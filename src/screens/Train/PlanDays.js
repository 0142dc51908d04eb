import {useNavigation, useRoute} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionTitle} from '../../components/SectionTitle';
import {Column} from '../../components/Stack';
import {TrainingDayRows} from '../../components/training/TrainingDayRows';
import {useResumableWorkout} from '../../data/hooks/training/useWorkout';
import {useSnapshot} from '../../data/hooks/useRecords';
import {getWeekStart} from '../../domain/dates';
import {groupItems} from '../../domain/groupItems';
import {findWorkoutGrowth} from '../../domain/season/workoutGrowth';
import {RideSessionSheet} from './RideSessionSheet';

/**
 * The planned days of this week, and of the next under its own title. The route parameter
 * `rideSessionDate` opens that day's ride session.
 */
export function PlanDays({days, today}) {
  const {t} = useTranslation('season');
  const snapshot = useSnapshot();
  const resumableWorkout = useResumableWorkout();
  const navigation = useNavigation();
  const openDate = useRoute().params?.rideSessionDate;
  const setOpenDate = rideSessionDate => navigation.setParams({rideSessionDate});
  const openDay = days.find(day => day.date === openDate && day.session?.rideSession);
  const findGrowth = ({date, workout}) =>
    workout && date >= today ? findWorkoutGrowth(snapshot, workout) : null;
  const weeks = [...groupItems(days, day => getWeekStart(day.date))];

  return (
    <>
      {weeks.map(([weekStart, weekDays]) => (
        <Fragment key={weekStart}>
          {weekStart > today ? <SectionTitle>{t('nextWeek')}</SectionTitle> : null}
          <Column role="list" gap="sm">
            {weekDays.map(day => (
              <TrainingDayRows
                key={day.date}
                day={day}
                today={today}
                growth={findGrowth(day)}
                resumableId={resumableWorkout?.id}
                canStartWorkout={day.date === today}
                onOpenRideSession={() => setOpenDate(day.date)}
              />
            ))}
          </Column>
        </Fragment>
      ))}
      {openDay ? (
        <RideSessionSheet
          date={openDate}
          rideSession={openDay.session.rideSession}
          onClose={() => setOpenDate(null)}
        />
      ) : null}
    </>
  );
}
