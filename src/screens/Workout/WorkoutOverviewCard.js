import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../components/HeroCard';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {SessionChips} from '../../components/training/SessionChips';
import {getWorkoutKindName, getWorkoutTitle} from '../../components/training/trainingText';
import {WorkoutStats} from '../../components/training/WorkoutStats';

export function WorkoutOverviewCard({workout, children}) {
  const {t} = useTranslation('training');

  return (
    <HeroCard>
      <Column gap="xs">
        <Row isSpread isWrapping>
          <Text variant="overline" color="secondaryText">
            {getWorkoutKindName(workout)}
          </Text>
          <SessionChips session={workout} />
        </Row>
        <Text role="heading" variant="title">
          {getWorkoutTitle(workout)}
        </Text>
        {workout.volumeReductionPct ? (
          <Text variant="caption" color="secondaryText">
            {t('workout.taperNote', {percent: workout.volumeReductionPct})}
          </Text>
        ) : null}
      </Column>
      <WorkoutStats workout={workout} />
      {children}
    </HeroCard>
  );
}
