import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {HeroCard} from '../../components/HeroCard';
import {Column, Row} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useBodyTrend} from '../../data/hooks/readiness/useTrends';
import {MIN_BASELINE_READING_COUNT} from '../../domain/readiness/bodyTrends';
import {BodyMetricChart} from './BodyMetricChart';

/** The status of each metric that suggests fatigue. */
const ADVERSE_STATUSES = {sleepHours: 'below', restingHr: 'above', hrvMs: 'below'};

export function BodyMetricCard({metric, dayCount, isHero}) {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const trend = useBodyTrend(metric, dayCount);
  const {days, status, usualRange} = trend;
  const hasReadings = days.some(day => day.value !== null);
  const Container = isHero ? HeroCard : Card;

  return (
    <Container>
      <Column gap="sm">
        <Row isSpread isWrapping>
          <Text role="heading" variant="overline" color="secondaryText">
            {t(`body.${metric}.title`)}
          </Text>
          {status ? (
            <StatusChip
              label={t(`trends.statuses.${status}`)}
              color={status === ADVERSE_STATUSES[metric] ? 'warning' : 'positive'}
            />
          ) : null}
        </Row>
        {hasReadings ? (
          <BodyMetricChart metric={metric} trend={trend} />
        ) : (
          <Text>{t(`body.${metric}.empty`)}</Text>
        )}
        {hasReadings && !usualRange ? (
          <Text variant="caption" color="secondaryText">
            {t('body.pendingRange', {count: MIN_BASELINE_READING_COUNT})}
          </Text>
        ) : null}
      </Column>
      {metric === 'hrvMs' && !hasReadings ? (
        <Button
          isCompact
          variant="secondary"
          label={t('body.openConnections')}
          onPress={() => navigation.navigate('Connections')}
        />
      ) : null}
    </Container>
  );
}
