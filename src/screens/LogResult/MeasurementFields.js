import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {FieldRow} from '../../components/form/FieldRow';
import {NumberField} from '../../components/form/NumberField';
import {StepperField} from '../../components/form/StepperField';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {getActivityFields} from '../../domain/connections/activityChanges';
import fieldBounds from '../../domain/fieldBounds.json';
import {getRideResult} from '../../domain/rides/rides';
import {formatDuration, formatValue} from '../../i18n/format';

const DURATION_STEP_MIN = 5;

/** Imported measurements are placeholders: a typed value overrides one, and clearing restores it. */
export function MeasurementFields({control, ride}) {
  const {t} = useTranslation('rides');
  const units = useUnits();
  const activity = useWatch({control, name: 'activity'});

  const {stravaActivity, healthActivity} = activity ? getActivityFields(activity) : ride;
  const imported = getRideResult({stravaActivity, healthActivity});
  const fallbackMin = imported.durationMin ?? ride.plannedMin;
  const unitsByField = {distanceKm: units.distance, elevationM: units.elevation};

  return (
    <Card>
      <FieldRow>
        {Object.entries(unitsByField).map(([name, unit]) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            label={t(`fields.${name}`)}
            placeholder={imported[name] == null ? undefined : formatValue(imported[name], unit)}
            unit={unit}
            bounds={fieldBounds.Ride[name]}
          />
        ))}
      </FieldRow>
      <StepperField
        control={control}
        name="durationMin"
        label={t('fields.duration')}
        hint={t(imported.durationMin == null ? 'result.planned' : 'result.recorded', {
          duration: formatDuration(fallbackMin),
        })}
        unit={units.minutes}
        bounds={fieldBounds.Ride.durationMin}
        step={DURATION_STEP_MIN}
        startValue={Math.round(fallbackMin)}
      />
      {stravaActivity || healthActivity ? (
        <Text variant="caption" color="secondaryText">
          {t('result.importedHint')}
        </Text>
      ) : null}
    </Card>
  );
}
