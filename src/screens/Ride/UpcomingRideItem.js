import {useTranslation} from 'react-i18next';
import {RiskChip} from '../../components/rides/RiskChip';
import {RowAction} from '../../components/rides/RowAction';
import {useHydrationPlan} from '../../data/hooks/rides/useHydrationPlan';
import {DatedRideItem} from './DatedRideItem';

export function RideRisk({ride}) {
  const {t} = useTranslation('rides');
  const {plan, isLocked} = useHydrationPlan(ride);
  return plan || isLocked ? (
    <RiskChip plan={plan} isLocked={isLocked} format="percent" />
  ) : (
    <RowAction label={t('risk.addConditions')} />
  );
}

export function UpcomingRideItem({ride}) {
  return <DatedRideItem ride={ride} trailing={<RideRisk ride={ride} />} />;
}
