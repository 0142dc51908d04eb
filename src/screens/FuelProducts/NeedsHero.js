import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {HeroCard} from '../../components/HeroCard';
import {HeroStats} from '../../components/HeroStats';
import {Row} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {getFuelNeeds} from '../../domain/fuel/ridePlan';
import {formatValue} from '../../i18n/format';

export function NeedsHero({onEdit}) {
  const {t} = useTranslation('fuel');
  const needs = getFuelNeeds(useRiderProfile());
  const units = useUnits();

  const unitsByField = {
    sweatRateLph: units.sweatRate,
    sodiumMgPerL: units.milligramsPerLitre,
    longRideCarbsGPerHour: units.gramsPerHour,
  };
  const stats = Object.entries(unitsByField).map(([field, unit]) => ({
    label: t(`needs.stats.${field}`),
    unit: unit.symbol,
    value: formatValue(needs[field], unit),
  }));

  return (
    <HeroCard>
      <Row isSpread isWrapping>
        <Text variant="overline" color="secondaryText">
          {t('needs.title')}
        </Text>
        <StatusChip
          label={t(needs.isSweatRateMeasured ? 'needs.measured' : 'needs.estimated')}
          color={needs.isSweatRateMeasured ? 'positive' : 'secondaryText'}
        />
      </Row>
      <HeroStats stats={stats} />
      <Button isCompact variant="secondary" label={t('needs.edit')} onPress={onEdit} />
    </HeroCard>
  );
}
