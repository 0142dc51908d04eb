import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';
import {useTrainingLoad} from '../../data/hooks/readiness/useTrends';
import {WEEK_DAY_COUNT} from '../../domain/load/loadSummary';
import {formatDate, formatDateRange} from '../../i18n/format';
import {ActivityList} from './ActivityList';
import {LoadChartCard} from './LoadChartCard';
import {LoadStatusCard} from './LoadStatusCard';

const formatPeriod = ({startDate, endDate}) =>
  startDate === endDate ? formatDate(startDate, 'medium') : formatDateRange(startDate, endDate);

export function LoadView({dayCount, rangeSelector}) {
  const {t} = useTranslation('today');
  const load = useTrainingLoad(dayCount);
  const [selectedBar, setSelectedBar] = useState(null);

  const {periods, periodDayCount} = load;
  const index = selectedBar?.dayCount === dayCount ? selectedBar.index : null;
  const shownPeriods =
    index === null ? periods.slice(-WEEK_DAY_COUNT / periodDayCount) : [periods[index]];
  const selection = {
    index,
    label: index === null ? t('load.lastWeek') : formatPeriod(periods[index]),
    activities: shownPeriods.flatMap(period => period.activities),
  };

  return (
    <>
      <LoadChartCard
        load={load}
        selection={selection}
        onSelect={barIndex => setSelectedBar({dayCount, index: barIndex})}
      />
      {rangeSelector}
      <LoadStatusCard load={load} />
      <ActivityList selection={selection} onReset={() => setSelectedBar(null)} />
      <Text variant="caption" color="secondaryText" align="center">
        {t('load.explanation')}
      </Text>
    </>
  );
}
