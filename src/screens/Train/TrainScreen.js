import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {ModelConsentSheet} from '../../components/ModelConsentSheet';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {InjuryBanner} from '../../components/season/InjuryBanner';
import {PlanUpdateBanner} from '../../components/training/PlanUpdateBanner';
import {useInjuredAreas} from '../../data/hooks/season/useInjuries';
import {useWeekOverview} from '../../data/hooks/season/useSeason';
import {useTrainingPlan} from '../../data/hooks/training/useTrainingPlan';
import {useToday} from '../../data/hooks/useClock';
import {useRefresh} from '../../data/hooks/useRefresh';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {addDays} from '../../domain/dates';
import {formatDateRange} from '../../i18n/format';
import {EmptyPlanCard} from './EmptyPlanCard';
import {FirstPlanOffer} from './FirstPlanOffer';
import {GenerationError} from './GenerationError';
import {GenerationProgress} from './GenerationProgress';
import {GoalRaceCard} from './GoalRaceCard';
import {MissedWorkoutBanner} from './MissedWorkoutBanner';
import {NoStrengthBanner} from './NoStrengthBanner';
import {PlanCard} from './PlanCard';
import {PlanDays} from './PlanDays';
import {PriorityPrompt} from './PriorityPrompt';
import {ResumeBanner} from './ResumeBanner';
import {SetupLinks} from './SetupLinks';
import {TrainActions} from './TrainActions';
import {TrainLinks} from './TrainLinks';
import {usePlanGeneration} from './usePlanGeneration';

/** With the route parameter `shouldGenerate`, it generates a plan once. */
export function TrainScreen({navigation, route}) {
  const {t} = useTranslation('training');
  const today = useToday();
  const profile = useRiderProfile();
  const injuredAreas = useInjuredAreas();
  const refreshData = useRefresh();
  const {plan, days, updateReason} = useTrainingPlan();
  const overview = useWeekOverview();
  const {generatePlan, generateTemplate, cancelRequest, isGenerating, error, consentSheetProps} =
    usePlanGeneration();
  const hasWorkouts = days.some(day => day.workout);
  const isFilledByRides =
    !hasWorkouts && !updateReason && !profile.weekdayKinds && injuredAreas.length === 0;

  const shouldGenerate = route.params?.shouldGenerate;
  const handleGenerationRequest = useEffectEvent(() => {
    navigation.setParams({shouldGenerate: false});
    generatePlan();
  });
  useEffect(() => {
    if (shouldGenerate) {
      handleGenerationRequest();
    }
  }, [shouldGenerate]);

  const renderFooter = () => {
    if (isGenerating) {
      return <GenerationProgress onCancel={cancelRequest} />;
    }
    if (error) {
      return (
        <GenerationError error={error} onRetry={generatePlan} onUseTemplate={generateTemplate} />
      );
    }
    return plan && (updateReason || overview.isStepOutdated) ? (
      <PlanUpdateBanner
        reason={updateReason ?? 'step_changed'}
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
        <InjuryBanner
          injuredAreas={injuredAreas}
          actionLabel={t('actions.edit')}
          onAction={() => navigation.navigate('Injuries')}
        />
        {injuredAreas.includes('head') ? null : <ResumeBanner />}
        {plan ? (
          <>
            <PlanCard overview={overview} days={days.slice(0, 7)} today={today} />
            <FirstPlanOffer today={today} />
            <PriorityPrompt />
            <MissedWorkoutBanner today={today} />
            <NoStrengthBanner today={today} />
            {isFilledByRides ? (
              <Banner
                icon={Info}
                color="accentText"
                message={t('plan.noWorkouts', {dayCount: profile.trainDaysPerWeek})}
              />
            ) : null}
            <PlanDays days={days} today={today} />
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
            <SetupLinks />
          </>
        )}
        <TrainActions />
        {plan ? <SetupLinks /> : null}
        <TrainLinks isTemplate={plan?.source === 'template' && hasWorkouts} />
      </Screen>
      {consentSheetProps ? <ModelConsentSheet {...consentSheetProps} /> : null}
    </>
  );
}
