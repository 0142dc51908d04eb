import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {stepQuantity} from '../../domain/numberInput';
import {formatDuration, formatQuantity} from '../../i18n/format';
import {applyAlpha, createStyleHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme';
import {useFontScale} from '../fontScale';
import {IconButton} from '../IconButton';
import {Row} from '../Stack';
import {Text} from '../Text';
import {FieldFrame} from './FieldFrame';
import {FormTextInput} from './FormTextInput';
import {useNumberInput} from './useNumberInput';

const MIN_LABEL_WIDTH = 104;

/**
 * A number between minus and plus buttons; tapping the number types it. `step` is in `unit`.
 * `startValue` is the metric value that an empty field takes on the first press.
 */
export function StepperField({label, hint, step, startValue, ...options}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const {value, setValue, error, inputProps} = useNumberInput(options);

  const {unit, bounds} = options;
  const hasValue = Number.isFinite(value);
  const isTextVisible = isFocused || !hasValue || Boolean(error);

  const handleStep = signedStep =>
    setValue(
      hasValue ? stepQuantity(value, {step: signedStep, unit, bounds}) : (startValue ?? bounds.min),
    );

  return (
    <FieldFrame error={error}>
      <Row isWrapping gap="xs">
        <View style={[styles.labels, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
          <Text variant="rowTitle">{label}</Text>
          {hint ? (
            <Text variant="caption" color="secondaryText">
              {hint}
            </Text>
          ) : null}
        </View>
        <Row gap="xs" style={styles.controls}>
          <IconButton
            isRepeatable
            icon={Minus}
            label={t('form.decrease', {label})}
            onPress={() => handleStep(-step)}
          />
          <View style={styles.valueBox}>
            <Row
              gap="xs"
              style={[
                styles.editor,
                isTextVisible && styles.visibleEditor,
                isFocused && styles.focused,
                error && styles.invalid,
              ]}>
              <FormTextInput
                {...inputProps}
                aria-label={label}
                accessibilityHint={unit.symbol}
                isFocused={isFocused}
                hasError={Boolean(error)}
                maxFontSizeMultiplier={1.2}
                style={[styles.input, !isTextVisible && styles.hiddenText]}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
              />
              {isTextVisible ? (
                <Text color="secondaryText" maxFontSizeMultiplier={1.2}>
                  {unit.symbol}
                </Text>
              ) : null}
            </Row>
            {isTextVisible ? null : (
              <View aria-hidden style={styles.summary}>
                <Text
                  variant="numeralSmall"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.summaryText}>
                  {unit.minutesPerUnit
                    ? formatDuration(value * unit.minutesPerUnit)
                    : formatQuantity(value, unit)}
                </Text>
              </View>
            )}
          </View>
          <IconButton
            isRepeatable
            icon={Plus}
            label={t('form.increase', {label})}
            onPress={() => handleStep(step)}
          />
        </Row>
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  // The labels take the spare width; when the controls wrap to their own line they take all of it.
  labels: {flexGrow: 100, flexShrink: 1},
  controls: {flexGrow: 1, flexBasis: 212},
  valueBox: {flex: 1},
  editor: {
    paddingHorizontal: SPACING.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.field,
  },
  visibleEditor: {backgroundColor: colors.fill},
  focused: {borderColor: colors.accentText},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: 20,
    fontWeight: '800',
    textAlign: 'center',
    color: colors.text,
  },
  // Android reads 'transparent', whose value is 0, as no color and draws the default one.
  hiddenText: {color: applyAlpha(colors.text, 0)},
  summary: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  summaryText: {fontSize: 20},
}));
