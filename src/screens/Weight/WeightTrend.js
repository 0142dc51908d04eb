import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {describeAdjustment} from '../../components/food/weightText';
import {ListRow} from '../../components/ListRow';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Column} from '../../components/Stack';
import {useFoodDay} from '../../data/hooks/food/useFoodDay';
import {useAdjustmentCause, useWeightProgress} from '../../data/hooks/food/useWeights';
import {useToday} from '../../data/hooks/useClock';
import {useRecords} from '../../data/hooks/useRecords';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {isGoalWeightOffered} from '../../domain/food/weightGoal';
import {isAdult} from '../../domain/profile';
import {formatSignedNumber} from '../../i18n/format';
import {ExpenditureCard} from './ExpenditureCard';
import {WeightChartCard} from './WeightChartCard';

const RANGE_DAY_COUNTS = {month: 30, quarter: 91, year: 365};

export function WeightTrend({onEditGoal}) {
  const {t} = useTranslation('food');
  const today = useToday();
  const profile = useRiderProfile();
  const unit = useUnits().weight;
  const {targets} = useFoodDay(today);
  const cause = useAdjustmentCause(targets);
  const goalStatus = useWeightProgress().projection?.status ?? 'unset';
  const hasHistory = useRecords(snapshot => snapshot.listAll('weightEntries').length > 1);
  const [range, setRange] = useState('month');

  const {adjustmentKcal} = targets;

  return (
    <Column gap="md">
      <WeightChartCard dayCount={RANGE_DAY_COUNTS[range]} />
      {hasHistory ? (
        <SegmentedControl
          label={t('weight.range')}
          options={Object.keys(RANGE_DAY_COUNTS).map(value => ({
            value,
            label: t(`weight.ranges.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
      ) : null}
      {isGoalWeightOffered(profile) && ['unset', 'reached'].includes(goalStatus) ? (
        <Card>
          <ListRow
            icon={Target}
            title={t(`goal.prompts.${goalStatus}.title`)}
            subtitle={t(`goal.prompts.${goalStatus}.detail`)}
            onPress={onEditGoal}
          />
        </Card>
      ) : null}
      {isAdult(profile) ? <ExpenditureCard /> : null}
      {adjustmentKcal ? (
        <Card>
          <ListRow
            icon={Scale}
            color="positive"
            title={t('weight.adjustment', {change: formatSignedNumber(adjustmentKcal)})}
            subtitle={describeAdjustment({adjustmentKcal, cause, today, unit})}
          />
        </Card>
      ) : null}
    </Column>
  );
}
