import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {StepperField} from '../../components/form/StepperField';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import fieldBounds from '../../domain/fieldBounds.json';

const START_TEMP_C = 20;
const START_HUMIDITY_PCT = 50;

export function ConditionFields({control, isPrefilled, isPast}) {
  const {t} = useTranslation('rides');
  const units = useUnits();
  return (
    <Card>
      <StepperField
        control={control}
        name="tempC"
        label={t('fields.tempC')}
        unit={units.temperature}
        bounds={fieldBounds.Ride.tempC}
        step={1}
        startValue={START_TEMP_C}
      />
      <StepperField
        control={control}
        name="humidityPct"
        label={t('fields.humidityPct')}
        unit={units.percent}
        bounds={fieldBounds.Ride.humidityPct}
        step={5}
        startValue={START_HUMIDITY_PCT}
      />
      <Text variant="caption" color="secondaryText">
        {t(isPrefilled ? 'edit.conditionsPrefilled' : 'edit.conditionsHint', {
          context: isPast ? 'past' : undefined,
        })}
      </Text>
    </Card>
  );
}
