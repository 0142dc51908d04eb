import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';
import {BODY_METRICS, getMeanDayCount} from '../../domain/readiness/bodyTrends';
import {BodyMetricCard} from './BodyMetricCard';

export function BodyView({dayCount, rangeSelector}) {
  const {t} = useTranslation('today');
  const [firstMetric, ...otherMetrics] = BODY_METRICS;
  return (
    <>
      <BodyMetricCard isHero metric={firstMetric} dayCount={dayCount} />
      {rangeSelector}
      {otherMetrics.map(metric => (
        <BodyMetricCard key={metric} metric={metric} dayCount={dayCount} />
      ))}
      <Text variant="caption" color="secondaryText" align="center">
        {t('body.explanation', {dayCount: getMeanDayCount(dayCount)})}
      </Text>
    </>
  );
}
