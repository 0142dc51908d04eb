import Target from 'lucide-react-native/icons/target';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {getSignContext} from '../../components/food/foodText';
import {ListRow} from '../../components/ListRow';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Column} from '../../components/Stack';
import {useFoodDay} from '../../data/hooks/food/useFoodDay';
import {useToday} from '../../data/hooks/useClock';
import {formatSignedNumber} from '../../i18n/format';
import {WeightChartCard} from './WeightChartCard';

const RANGE_DAY_COUNTS = {month: 30, quarter: 91, year: 365};

export function WeightTrend() {
  const {t} = useTranslation('food');
  const {adjustmentKcal} = useFoodDay(useToday()).targets;
  const [range, setRange] = useState('month');

  return (
    <Column gap="md">
      <WeightChartCard dayCount={RANGE_DAY_COUNTS[range]} />
      <SegmentedControl
        label={t('weight.range')}
        options={Object.keys(RANGE_DAY_COUNTS).map(value => ({
          value,
          label: t(`weight.ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <Card>
        <ListRow
          icon={Target}
          title={t('weight.adjustment', {
            context: getSignContext(adjustmentKcal),
            change: formatSignedNumber(adjustmentKcal),
          })}
          subtitle={t('weight.adjustmentHint')}
        />
      </Card>
    </Column>
  );
}
