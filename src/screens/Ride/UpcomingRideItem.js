import {useTranslation} from 'react-i18next';
import {RiskChip} from '../../components/rides/RiskChip';
import {useHydrationPlan} from '../../data/hooks/rides/useHydrationPlan';
import {DatedRideItem} from './DatedRideItem';
import {RowAction} from './RowAction';

export function UpcomingRideItem({ride}) {
  const {t} = useTranslation('rides');
  const {plan, isLocked} = useHydrationPlan(ride);
  const risk = plan ? (
    <RiskChip plan={plan} format="percent" />
  ) : (
    <RowAction label={t('risk.addConditions')} />
  );
  return <DatedRideItem ride={ride} trailing={isLocked ? null : risk} />;
}
