import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../components/HeroCard';
import {HeroStats} from '../../components/HeroStats';
import {ProgressBar} from '../../components/ProgressBar';
import {formatPosition} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {createPercentileSeries, summarizeRaces} from '../../domain/rides/races';
import {FIXED_UNITS} from '../../domain/units';
import {formatQuantity, MISSING_VALUE_TEXT} from '../../i18n/format';
import {PercentileChart} from './PercentileChart';

export function PercentileHero({races}) {
  const {t} = useTranslation('rides');
  const points = useMemo(() => createPercentileSeries(races), [races]);
  const {raceCount, bestPosition, finishRatePct, lastPercentile} = summarizeRaces(races);
  const stats = [
    {label: t('races.count'), value: raceCount},
    {
      label: t('races.bestFinish'),
      value: bestPosition ? formatPosition(bestPosition) : MISSING_VALUE_TEXT,
    },
    {label: t('races.lastPercentile'), value: lastPercentile ?? MISSING_VALUE_TEXT},
  ];
  return (
    <HeroCard>
      <HeroStats stats={stats} />
      {points.length > 0 ? (
        <PercentileChart key={points.length} points={points} />
      ) : (
        <Text color="secondaryText">{t('races.noFinishes')}</Text>
      )}
      {finishRatePct === null ? null : <FinishRate ratePct={finishRatePct} />}
    </HeroCard>
  );
}

function FinishRate({ratePct}) {
  const {t} = useTranslation('events');
  return (
    <Column accessible gap="xs">
      <Row isSpread>
        <Text variant="caption" color="secondaryText">
          {t('finishRate')}
        </Text>
        <Text variant="label">{formatQuantity(ratePct, FIXED_UNITS.percent)}</Text>
      </Row>
      <ProgressBar progress={ratePct / 100} color="recovery" />
    </Column>
  );
}
