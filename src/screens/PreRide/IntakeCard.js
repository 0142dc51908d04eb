import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {getIntakeUnit, INTAKE_COLORS} from '../../components/fuel/fuelAppearance';
import {describePack, getPackEntryName, listShareOptions} from '../../components/fuel/fuelText';
import {ProgressBar} from '../../components/ProgressBar';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useLoggedIntake} from '../../data/hooks/fuel/useRideFuel';
import {useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {useNow, useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {
  calculateHourlyIntake,
  calculateShareIntake,
  findPackShare,
} from '../../domain/fuel/packLog';
import {getRideDate} from '../../domain/rides/rides';
import {hasRideEnded} from '../../domain/rides/rideSchedule';
import {formatQuantity, formatValue} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {IntakeSheet} from './IntakeSheet';

/** Once `ride` is over, logs its `pack` (see summarizePack) and compares the intake with the plan. */
export function IntakeCard({ride, pack}) {
  const {t} = useTranslation('fuel');
  const now = useNow();
  const today = useToday();
  const toast = useToast();
  const units = useUnits();
  const intake = useLoggedIntake(ride);
  const updateRide = useUpdateRide();
  const requireEntitlement = useEntitlementGate();
  const [isEditing, setIsEditing] = useState(false);

  if (!pack || !hasRideEnded(ride, now) || getRideDate(ride) > today) {
    return null;
  }

  const logShare = share => {
    const packLog = {
      pack,
      intake: calculateShareIntake(pack, share),
      entryName: getPackEntryName(ride),
    };
    updateRide.mutate(
      {rideId: ride.id, fields: {}, packLog},
      {
        onSuccess: undo => toast.showUndo(t('intake.logged', {context: share}), undo),
        onError: toast.showError,
      },
    );
  };

  return (
    <Card>
      <Column>
        <Text role="heading" variant="rowTitle">
          {t('intake.question')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {describePack(pack, units)}
        </Text>
      </Column>
      <SegmentedControl
        label={t('intake.question')}
        options={listShareOptions()}
        value={findPackShare(pack, intake)}
        onChange={requireEntitlement(logShare)}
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
