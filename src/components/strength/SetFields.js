import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {stepQuantity} from '../../domain/numberInput';
import {stepLoad} from '../../domain/strength/weights';
import {getCatalogEntry} from '../../domain/training/exercises';
import {MISSING_VALUE_TEXT} from '../../i18n/format';
import {createStyleHook, MIN_TOUCH_SIZE, RADII, useTheme} from '../../theme';
import {FieldFrame} from '../form/FieldFrame';
import {FormTextInput} from '../form/FormTextInput';
import {useNumberInput} from '../form/useNumberInput';
import {IconButton} from '../IconButton';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {useIsCompactWindow} from '../useIsCompactWindow';
import {getLengthField} from './lengthField';
import {getLoadUnit} from './strengthText';

const MAX_SHORT_TEXT_LENGTH = 4;

/** The weight, if the exercise takes one, and the reps or seconds of a set in the form `control`. */
export function SetFields({control, exerciseId, units}) {
  const {t} = useTranslation('strength');
  const entry = getCatalogEntry(exerciseId);
  const {name, label, unit, bounds, step} = getLengthField(exerciseId);
  const styles = useStyles();
  const isCompact = useIsCompactWindow();

  return (
    <Row gap={isCompact ? 'sm' : 'xl'} align="flex-start" style={styles.fields}>
      {entry.weightCount ? (
        <NumeralStepper
          control={control}
          name="loadKg"
          label={t('field.weight')}
          caption={t('field.weightCaption', {unit: units.weight.symbol, count: entry.weightCount})}
          unit={getLoadUnit(units)}
          bounds={fieldBounds.WorkoutSet.loadKg}
          style={styles.loadField}
          stepValue={(loadKg, direction) => stepLoad({loadKg, direction, entry, units})}
        />
      ) : null}
      <NumeralStepper
        key={label}
        control={control}
        name={name}
        label={label}
        caption={entry.isPerSide ? t('field.perSide', {label}) : label}
        unit={unit}
        bounds={bounds}
        isRequired
        style={styles.lengthField}
        stepValue={(length, direction) =>
          stepQuantity(length || 0, {step: direction * step, unit, bounds})
        }
      />
    </Row>
  );
}

/** A load such as "102.5" needs a smaller font to fit between its two buttons. */
function getInputFontSize(text, isCompact) {
  const isLong = text.length > MAX_SHORT_TEXT_LENGTH;
  if (isCompact) {
    return isLong ? 17 : 23;
  }
  return isLong ? 26 : 32;
}

function NumeralStepper({label, caption, stepValue, style, ...options}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {colors} = useTheme();
  const isCompact = useIsCompactWindow();
  const {value, setValue, error, inputProps} = useNumberInput(options);

  return (
    <Column gap="xs" style={style}>
      <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
      <FieldFrame error={error}>
        <Row gap={null}>
          <IconButton
            isRepeatable
            icon={Minus}
            label={t('form.decrease', {label})}
            onPress={() => setValue(stepValue(value, -1))}
          />
          <FormTextInput
            {...inputProps}
            aria-label={label}
            accessibilityHint={caption}
            placeholder={MISSING_VALUE_TEXT}
            placeholderTextColor={colors.secondaryText}
            isFocused={isFocused}
            hasError={Boolean(error)}
            maxFontSizeMultiplier={1}
            style={[
              styles.input,
              {fontSize: getInputFontSize(inputProps.value, isCompact)},
              isFocused && styles.focused,
              error && styles.invalid,
            ]}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
          <IconButton
            isRepeatable
            icon={Plus}
            label={t('form.increase', {label})}
            onPress={() => setValue(stepValue(value, 1))}
          />
        </Row>
      </FieldFrame>
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  fields: {justifyContent: 'center'},
  loadField: {flex: 1.2},
  lengthField: {flex: 1, minWidth: 3 * MIN_TOUCH_SIZE, maxWidth: 220},
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: RADII.field,
    fontWeight: '800',
    letterSpacing: -1,
    textAlign: 'center',
    color: colors.text,
  },
  focused: {backgroundColor: colors.fill},
  invalid: {color: colors.danger},
}));
