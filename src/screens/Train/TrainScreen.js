import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {ModelConsentSheet} from '../../components/ModelConsentSheet';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {Column} from '../../components/Stack';
import {PlanUpdateBanner} from '../../components/training/PlanUpdateBanner';
import {TrainingDayRows} from '../../components/training/TrainingDayRows';
import {formatDateRange} from '../../components/training/trainingText';
import {useTrainingPlan} from '../../data/hooks/training/useTrainingPlan';
import {useToday} from '../../data/hooks/useClock';
import {useRefresh} from '../../data/hooks/useRefresh';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {addDays} from '../../domain/dates';
import {EmptyPlanCard} from './EmptyPlanCard';
import {GenerationProgress} from './GenerationProgress';
import {GoalRaceCard} from './GoalRaceCard';
import {PlanCard} from './PlanCard';
import {PriorityPrompt} from './PriorityPrompt';
import {ResumeBanner} from './ResumeBanner';
import {TrainActions} from './TrainActions';
import {TrainLinks} from './TrainLinks';
import {usePlanGeneration} from './usePlanGeneration';

export function TrainScreen({navigation}) {
  const {t} = useTranslation('training');
  const today = useToday();
  const profile = useRiderProfile();
  const refreshData = useRefresh();
  const {plan, days, nextRace, updateReason} = useTrainingPlan();
  const {generatePlan, cancelRequest, isGenerating, error, consentSheetProps} = usePlanGeneration();
  const hasNoWorkouts = plan && !updateReason && !days.some(day => day.workout);

  const renderFooter = () => {
    if (isGenerating) {
      return <GenerationProgress onCancel={cancelRequest} />;
    }
    if (error) {
      return <ErrorBanner error={error} onRetry={generatePlan} />;
    }
    return plan && updateReason ? (
      <PlanUpdateBanner
        reason={updateReason}
        actionLabel={t('update.action')}
        onAction={generatePlan}
      />
    ) : null;
  };

  const header = (
    <TabHeader
      overline={formatDateRange(days[0]?.date ?? today, days.at(-1)?.date ?? addDays(today, 6))}
      title={t('tabs.Train')}>
      <IconButton
        icon={BookOpen}
        label={t('library.title')}
        onPress={() => navigation.navigate('ExerciseLibrary')}
      />
      {plan ? (
        <IconButton
          icon={RefreshCw}
          label={t('plan.regenerate')}
          isDisabled={isGenerating}
          onPress={generatePlan}
        />
      ) : null}
    </TabHeader>
  );

  return (
    <>
      <Screen requiresConnection header={header} footer={renderFooter()} onRefresh={refreshData}>
        <ResumeBanner />
        {plan ? (
          <>
            <PlanCard plan={plan} days={days} today={today} />
            <PriorityPrompt />
            {hasNoWorkouts ? (
              <Banner
                icon={Info}
                color="accentText"
                message={t('plan.noWorkouts', {dayCount: profile.trainDaysPerWeek})}
              />
            ) : null}
            <Column role="list" gap="sm">
              {days.map(day => (
                <TrainingDayRows key={day.date} day={day} today={today} />
              ))}
            </Column>
          </>
        ) : (
          <>
            <GoalRaceCard today={today} />
            <PriorityPrompt />
            <EmptyPlanCard
              profile={profile}
              hasPlanEnded={updateReason === 'ended'}
              isGenerating={isGenerating}
              onGenerate={generatePlan}
            />
          </>
        )}
        <TrainActions />
        <TrainLinks
          isTemplate={plan?.source === 'template' && !hasNoWorkouts}
          hasRace={Boolean(nextRace)}
        />
      </Screen>
      {consentSheetProps ? <ModelConsentSheet {...consentSheetProps} /> : null}
    </>
  );
}
