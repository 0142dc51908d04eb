import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {StepperField} from '../../components/form/StepperField';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {EVENT_SETUP_BOUNDS} from '../../domain/events/eventParts';
import {FIXED_UNITS} from '../../domain/units';

/** The fields from which createEventParts makes a new event's motos or days. */
export function EventSetupFields({control, format}) {
  const {t} = useTranslation('events');
  const {field: practiceField} = useController({control, name: 'hasPractice'});

  const validateInterval = (intervalMin, {motoMin}) =>
    intervalMin <= motoMin ? t('form.intervalTooShort') : true;
  const renderStepper = (name, unit, step, validate) => (
    <StepperField
      key={name}
      control={control}
      name={name}
      label={t(`form.${name}`)}
      unit={unit}
      bounds={EVENT_SETUP_BOUNDS[name]}
      step={step}
      validate={validate}
      isRequired
    />
  );

  return (
    <Card>
      {format === 'motos' ? (
        <>
          {renderStepper('motoCount', FIXED_UNITS.count, 1)}
          {renderStepper('motoMin', FIXED_UNITS.minutes, 5)}
          {renderStepper('startIntervalMin', FIXED_UNITS.minutes, 15, validateInterval)}
          <SwitchRow
            title={t('form.hasPractice')}
            value={practiceField.value}
            onChange={practiceField.onChange}
          />
        </>
      ) : (
        <>
          {renderStepper('dayCount', FIXED_UNITS.count, 1)}
          {renderStepper('stageMin', FIXED_UNITS.minutes, 30)}
        </>
      )}
      <Text variant="caption" color="secondaryText">
        {t(`form.setupHint.${format}`)}
      </Text>
    </Card>
  );
}
