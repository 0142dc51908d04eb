import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {getIntakeUnit, INTAKE_COLORS} from '../../components/fuel/fuelAppearance';
import {PackQuestion} from '../../components/fuel/PackQuestion';
import {ProgressBar} from '../../components/ProgressBar';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useLoggedIntake} from '../../data/hooks/fuel/useRideFuel';
import {useNow, useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {calculateHourlyIntake, findPackShare} from '../../domain/fuel/packLog';
import {getRideDate} from '../../domain/rides/rides';
import {hasRideEnded} from '../../domain/rides/rideSchedule';
import {formatQuantity, formatValue} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {useLogPackShare} from '../hooks/useLogPackShare';
import {IntakeSheet} from './IntakeSheet';

/** Once `ride` is over, logs its `pack` (see summarizePack) and compares the intake with the plan. */
export function IntakeCard({ride, pack}) {
  const {t} = useTranslation('fuel');
  const now = useNow();
  const today = useToday();
  const units = useUnits();
  const intake = useLoggedIntake(ride);
  const logShare = useLogPackShare([{ride, pack}]);
  const requireEntitlement = useEntitlementGate();
  const [isEditing, setIsEditing] = useState(false);

  if (!pack || !hasRideEnded(ride, now) || getRideDate(ride) > today) {
    return null;
  }

  return (
    <Card>
      <PackQuestion
        pack={pack}
        share={findPackShare(pack, intake)}
        units={units}
        onChange={logShare}
      />
      {intake ? <IntakeComparison ride={ride} pack={pack} intake={intake} /> : null}
      <Button
        variant="link"
        label={t('intake.edit')}
        onPress={requireEntitlement(() => setIsEditing(true))}
      />
      {isEditing ? (
        <IntakeSheet ride={ride} pack={pack} intake={intake} onClose={() => setIsEditing(false)} />
      ) : null}
    </Card>
  );
}

function IntakeComparison({ride, pack, intake}) {
  const {t} = useTranslation('fuel');
  const units = useUnits();

  const actual = calculateHourlyIntake(ride, intake);
  const planned = {fluidMl: pack.plannedFluidMlPerHour, carbsG: pack.plannedCarbsGPerHour};

  return Object.keys(planned)
    .filter(field => planned[field] > 0)
    .map(field => {
      const unit = getIntakeUnit(field, units);
      return (
        <Column key={field} gap="xs">
          <Text>
            {t(`intake.comparison.${field}`, {
              actual: formatQuantity(actual[field], unit),
              planned: formatValue(planned[field], unit),
            })}
          </Text>
          <ProgressBar progress={actual[field] / planned[field]} color={INTAKE_COLORS[field]} />
        </Column>
      );
    });
}
