import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getDisplayBounds, parseNumber} from '../../domain/numberInput';
import {roundToDecimals} from '../../domain/units';
import {FieldFrame} from '../form/FieldFrame';
import {InputBox} from '../form/InputBox';
import {Row} from '../Stack';

const INCHES_PER_FOOT = 12;

function splitInches(totalInches) {
  const roundedInches = roundToDecimals(totalInches, 1);
  return {
    feet: String(Math.floor(roundedInches / INCHES_PER_FOOT)),
    inches: String(roundToDecimals(roundedInches % INCHES_PER_FOOT, 1)),
  };
}

function parsePart(text) {
  const {value, error} = parseNumber(text);
  return error || value < 0 ? NaN : (value ?? 0);
}

/** Returns NaN unless `texts` has whole feet and under 12 inches: "5.11" feet is ambiguous. */
function parseTotalInches(texts) {
  const [feet, inches] = [texts.feet, texts.inches].map(parsePart);
  const isValid = Number.isInteger(feet) && (feet === 0 || inches < INCHES_PER_FOOT);
  return isValid ? feet * INCHES_PER_FOOT + inches : NaN;
}

/** Two inputs for one required form value in centimetres. `unit` is inches. */
export function FeetAndInchesField({control, name, label, bounds, unit}) {
  const {t} = useTranslation('profile');
  const {min, max} = getDisplayBounds(bounds, unit);
  const rangeMessage = t('form.outOfRange', {
    min: t('height.value', splitInches(min)),
    max: t('height.value', splitInches(max)),
  });
  const validate = value => (value >= bounds.min && value <= bounds.max) || 'outOfRange';
  const {field, fieldState} = useController({control, name, rules: {validate}});
  const [texts, setTexts] = useState(
    field.value ? splitInches(unit.toDisplay(field.value)) : {feet: '', inches: ''},
  );

  const handleChange = (part, text) => {
    const nextTexts = {...texts, [part]: text};
    setTexts(nextTexts);
    field.onChange(unit.toMetric(parseTotalInches(nextTexts)));
  };
  const message = Number.isNaN(field.value) ? t('height.invalid') : rangeMessage;

  return (
    <FieldFrame label={label} error={fieldState.invalid ? {message} : null}>
      <Row>
        {Object.keys(texts).map(part => (
          <InputBox
            key={part}
            ref={part === 'feet' ? field.ref : undefined}
            label={t(`height.${part}Label`)}
            suffix={t(`height.${part}Symbol`)}
            keyboardType="decimal-pad"
            hasError={fieldState.invalid}
            value={texts[part]}
            style={styles.input}
            onChangeText={text => handleChange(part, text)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {flex: 1},
});
