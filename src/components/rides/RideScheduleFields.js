import moment from 'moment';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {toOffsetDateTime} from '../../domain/dates';
import fieldBounds from '../../domain/fieldBounds.json';
import {FIXED_UNITS} from '../../domain/units';
import {ChoiceField} from '../form/ChoiceField';
import {DateTimeRow} from '../form/DateTimeRow';
import {FieldFrame} from '../form/FieldFrame';
import {StepperField} from '../form/StepperField';
import {NumberScale} from '../NumberScale';
import {Column} from '../Stack';
import {formatRideZone} from './rideText';

const INTENSITIES = [1, 2, 3, 4, 5];
const DURATION_STEP_MIN = 15;

/** Binds `dateTime`, ISO text with an offset. `validateStart(dateTime)` returns true or a message. */
export function RideStartFields({control, validateStart, dateLabel, timeLabel}) {
  const {t} = useTranslation('rides');
  const {field, fieldState} = useController({
    control,
    name: 'dateTime',
    rules: {validate: validateStart},
  });

  const pickerProps = {
    // Without its offset, the text shows the planned wall-clock time in any device time zone.
    value: moment(field.value.slice(0, 16)).toDate(),
    onChange: date => field.onChange(toOffsetDateTime(date)),
  };

  return (
    <>
      <DateTimeRow mode="date" label={dateLabel ?? t('fields.date')} {...pickerProps} />
      <FieldFrame error={fieldState.error}>
        <DateTimeRow
          mode="time"
          label={timeLabel ?? t('fields.time')}
          hint={formatRideZone(field.value)}
          {...pickerProps}
        />
      </FieldFrame>
    </>
  );
}

/** Binds `dateTime`, `plannedMin` and `intensity`; createScheduleDraft gives their defaults. */
export function RideScheduleFields({control, validateStart}) {
  const {t} = useTranslation('rides');
  return (
    <Column gap="md">
      <RideStartFields control={control} validateStart={validateStart} />
      <StepperField
        control={control}
        name="plannedMin"
        label={t('fields.duration')}
        unit={FIXED_UNITS.minutes}
        bounds={fieldBounds.Ride.plannedMin}
        step={DURATION_STEP_MIN}
        isRequired
      />
      <ChoiceField
        as={NumberScale}
        control={control}
        name="intensity"
        label={t('fields.intensity')}
        options={INTENSITIES.map(value => ({value, label: t(`intensities.${value}`)}))}
      />
    </Column>
  );
}
