import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {HeroCard} from '../../components/HeroCard';
import {HeroStats} from '../../components/HeroStats';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {countTrainingWeekdays} from '../../domain/season/weekdays';
import {formatValue, joinDetails} from '../../i18n/format';

export function ProfileHero({onEdit}) {
  const {t} = useTranslation('settings');
  const profile = useRiderProfile();
  const {weight, sweatRate} = useUnits();

  const stats = [
    {label: t('profile.weight'), unit: weight.symbol, value: formatValue(profile.weightKg, weight)},
    {
      label: t('profile.sweatRate'),
      unit: sweatRate.symbol,
      value: formatValue(profile.sweatRateLph, sweatRate),
    },
    {label: t('profile.trainingDays'), value: countTrainingWeekdays(profile)},
  ];
  return (
    <HeroCard>
      <Column>
        <Text variant="overline" color="secondaryText">
          {t('profile:title')}
        </Text>
        <Text role="heading" variant="title">
          {t(`profile:discipline.${profile.discipline}`)}
        </Text>
        <Text color="secondaryText">
          {joinDetails(t(`profile:skill.${profile.skill}`), t(`profile:goal.${profile.goal}`))}
        </Text>
      </Column>
      <HeroStats stats={stats} />
      <Button isCompact icon={Pencil} label={t('profile.edit')} onPress={onEdit} />
    </HeroCard>
  );
}
