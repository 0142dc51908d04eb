import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../components/HeroCard';
import {getRideTitle} from '../../components/rides/rideText';
import {CountdownRow} from '../../components/season/CountdownRow';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {getRideDate} from '../../domain/rides/rides';
import {countWeeksBetween} from '../../domain/season/seasonWeek';
import {formatDate, joinDetails} from '../../i18n/format';
import {SeasonChart} from './SeasonChart';

export function SeasonHero({season, goalRace}) {
  const {t} = useTranslation('season');
  const today = useToday();
  const weeksToGo = goalRace ? countWeeksBetween(today, getRideDate(goalRace)) : 0;
  return (
    <HeroCard>
      <CountdownRow count={weeksToGo} caption={t('hero.weeksToGo', {count: weeksToGo})}>
        <Column gap="xs">
          <Text variant="overline" color="secondaryText">
            {goalRace
              ? joinDetails(t('events:countdown.goal'), formatDate(getRideDate(goalRace), 'short'))
              : t('hero.noGoal')}
          </Text>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {goalRace ? getRideTitle(goalRace) : t('hero.noGoalTitle')}
          </Text>
        </Column>
      </CountdownRow>
      {season.hasPlan ? (
        <SeasonChart weeks={season.weeks} currentWeek={season.currentWeek} />
      ) : (
        <Text color="secondaryText">{t('hero.noPlan')}</Text>
      )}
    </HeroCard>
  );
}
