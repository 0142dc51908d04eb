import {useTranslation} from 'react-i18next';
import {Stat, StatGroup} from '../../components/Stat';
import {Text} from '../../components/Text';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {formatQuantity, formatValue} from '../../i18n/format';

/** `result` holds the conditions and the result of evaluateSweatTest. */
export function SweatTestResult({result}) {
  const {t} = useTranslation('rides');
  const profile = useRiderProfile();
  const {sweatRate: unit, temperature} = useUnits();
  return (
    <>
      <StatGroup>
        <Stat
          label={t('sweatTest.measured')}
          unit={unit.symbol}
          value={formatValue(result.measuredLph, unit)}
        />
        <Stat
          label={t('sweatTest.baseRate')}
          unit={unit.symbol}
          value={formatValue(result.sweatRateLph, unit)}
          color="accentText"
        />
      </StatGroup>
      <Text color="secondaryText">
        {t('sweatTest.explanation', {
          currentRate: formatQuantity(profile.sweatRateLph, unit),
          temperature: formatQuantity(result.tempC, temperature),
          intensity: result.intensity,
        })}
      </Text>
    </>
  );
}
