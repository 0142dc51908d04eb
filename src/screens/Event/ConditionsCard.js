import Thermometer from 'lucide-react-native/icons/thermometer';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {HeatWarning} from '../../components/rides/HeatWarning';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {hasRideConditions} from '../../domain/rides/rides';

/** Asks for missing conditions, or warns of high heat. Dangerous heat is in the hero. */
export function ConditionsCard({
  raceDay: {nextPart, hottestPart, isHeatDangerous},
  onAddConditions,
}) {
  const {t} = useTranslation('rides');
  const units = useUnits();

  if (nextPart && !hasRideConditions(nextPart)) {
    return (
      <Card>
        <ListRow
          icon={Thermometer}
          color="ride"
          title={t('risk.addConditions')}
          subtitle={t('risk.needsConditions')}
          onPress={onAddConditions}
        />
      </Card>
    );
  }
  return hottestPart && !isHeatDangerous ? (
    <Card>
      <HeatWarning ride={hottestPart} units={units} />
    </Card>
  ) : null;
}
