import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {HeatWarning} from '../../components/rides/HeatWarning';
import {SectionTitle} from '../../components/SectionTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {HeartRateCard} from './HeartRateCard';
import {HourlyTable} from './HourlyTable';
import {IntakeCard} from './IntakeCard';
import {NoPlanHero} from './NoPlanHero';
import {PackTimeline} from './PackTimeline';
import {PlanSettings} from './PlanSettings';
import {PlanWarnings} from './PlanWarnings';
import {RideSessionCard} from './RideSessionCard';
import {RiskFactors} from './RiskFactors';
import {RiskHero} from './RiskHero';
import {SummaryDetails} from './SummaryDetails';
import {SweatTestCard} from './SweatTestCard';

const VIEWS = ['pack', 'hours'];

/** `fuel` is the result of useRideFuel. */
export function RidePlan({ride, fuel}) {
  const {t} = useTranslation('fuel');
  const units = useUnits();
  const [view, setView] = useState('pack');

  const {plan, heartRate, isLocked} = fuel;
  if (!plan || ride.status === 'cancelled') {
    return (
      <>
        <NoPlanHero ride={ride} isLocked={isLocked} />
        <RideSessionCard ride={ride} />
        <SummaryDetails ride={ride} />
      </>
    );
  }
  return (
    <>
      <RiskHero ride={ride} plan={plan} />
      <IntakeCard ride={ride} pack={fuel.pack} />
      <PlanWarnings ride={ride} plan={plan} />
      <SegmentedControl
        label={t('views.label')}
        options={VIEWS.map(value => ({value, label: t(`views.${value}`)}))}
        value={view}
        onChange={setView}
      />
      {view === 'pack' ? <PackTimeline fuel={fuel} /> : <HourlyTable plan={plan} />}
      {plan.heat?.level === 'high' ? (
        <Card>
          <HeatWarning ride={ride} units={units} />
        </Card>
      ) : null}
      <RideSessionCard ride={ride} />
      <PlanSettings ride={ride} />
      {heartRate ? <HeartRateCard ride={ride} heartRate={heartRate} /> : null}
      <SweatTestCard ride={ride} />
      <SectionTitle>{t('rides:factors.title')}</SectionTitle>
      <RiskFactors plan={plan} />
      <Text variant="caption" color="secondaryText" align="center">
        {t('rides:risk.disclaimer')}
      </Text>
    </>
  );
}
