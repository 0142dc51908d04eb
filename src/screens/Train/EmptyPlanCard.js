import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {HeroCard} from '../../components/HeroCard';
import {countTrainingWeekdays} from '../../domain/season/weekdays';

export function EmptyPlanCard({profile, hasPlanEnded, isGenerating, onGenerate}) {
  const {t} = useTranslation('training');
  const firstPlanMessage = t('plan.emptyMessage', {
    dayCount: countTrainingWeekdays(profile),
    discipline: t(`profile:discipline.${profile.discipline}`).toLowerCase(),
  });
  return (
    <HeroCard>
      <EmptyState
        icon={Dumbbell}
        title={t(hasPlanEnded ? 'plan.endedTitle' : 'plan.emptyTitle')}
        message={hasPlanEnded ? t('plan.endedMessage') : firstPlanMessage}>
        <Button
          icon={Sparkles}
          label={t('plan.generate')}
          isLoading={isGenerating}
          onPress={onGenerate}
        />
      </EmptyState>
    </HeroCard>
  );
}
