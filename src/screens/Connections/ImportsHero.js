import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../components/HeroCard';
import {Column} from '../../components/Stack';
import {Stat, StatGroup} from '../../components/Stat';
import {Text} from '../../components/Text';
import {useImportTotals} from '../../data/hooks/connections/useImportedRecords';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {IMPORT_DAY_COUNT} from '../../domain/recordings/recordings';
import {formatNumber} from '../../i18n/format';

export function ImportsHero({isConnected, isLocked}) {
  const {t} = useTranslation('connections');
  const {distance} = useUnits();
  const {rideCount, distanceKm, nightCount} = useImportTotals();

  if (isLocked) {
    return <MessageHero state="locked" />;
  }
  if (rideCount + nightCount === 0) {
    return <MessageHero state={isConnected ? 'empty' : 'off'} />;
  }
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="overline" color="secondaryText">
          {t('hero.period', {dayCount: IMPORT_DAY_COUNT})}
        </Text>
        <Text role="heading" variant="heading">
          {t('hero.title')}
        </Text>
      </Column>
      <StatGroup>
        <Stat label={t('hero.rides')} value={rideCount} />
        <Stat
          label={t('hero.distance')}
          unit={distance.symbol}
          value={formatNumber(distance.toDisplay(distanceKm))}
        />
        <Stat label={t('hero.nights')} value={nightCount} />
      </StatGroup>
    </HeroCard>
  );
}

function MessageHero({state}) {
  const {t} = useTranslation('connections');
  return (
    <HeroCard>
      <Column gap="sm">
        <Text role="heading" variant="title">
          {t(`hero.${state}.title`)}
        </Text>
        <Text color="secondaryText">{t(`hero.${state}.message`)}</Text>
      </Column>
    </HeroCard>
  );
}
