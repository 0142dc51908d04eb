import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../EmptyState';
import {HeroCard} from '../HeroCard';
import {Screen} from '../Screen';
import {StackHeader} from '../ScreenHeader';

/** Shown when another phone deletes or replans the workout that is open. */
export function MissingWorkout({onBack}) {
  const {t} = useTranslation('training');
  return (
    <Screen header={<StackHeader onBack={onBack} />}>
      <HeroCard>
        <EmptyState
          icon={CalendarX}
          title={t('workout.missingTitle')}
          message={t('workout.missingMessage')}
        />
      </HeroCard>
    </Screen>
  );
}
