import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {FieldRow} from '../../components/form/FieldRow';
import {NumberField} from '../../components/form/NumberField';
import {StepperField} from '../../components/form/StepperField';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import fieldBounds from '../../domain/fieldBounds.json';
import {listRecordings, sumRecordings} from '../../domain/recordings/activities';
import {getRecordedValue} from '../../domain/rides/rides';
import {formatDuration, formatValue} from '../../i18n/format';

const DURATION_STEP_MIN = 5;
const IMPORTED_FIELDS = ['distanceKm', 'elevationM', 'durationMin'];

/** Imported measurements are placeholders: a typed value overrides one, and clearing restores it. */
export function MeasurementFields({control, ride}) {
  const {t} = useTranslation('rides');
  const units = useUnits();
  const activities = useWatch({control, name: 'activities'});

  const imported = activities
    ? (sumRecordings(listRecordings(activities)) ?? {})
    : Object.fromEntries(IMPORTED_FIELDS.map(name => [name, getRecordedValue(ride, name)]));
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
      {IMPORTED_FIELDS.some(name => imported[name] != null) ? (
        <Text variant="caption" color="secondaryText">
          {t('result.importedHint')}
        </Text>
      ) : null}
    </Card>
  );
}
