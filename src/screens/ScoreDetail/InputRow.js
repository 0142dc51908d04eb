import Droplets from 'lucide-react-native/icons/droplets';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {useHasLargeText} from '../../components/fontScale';
import {ListRow} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {getEffectiveWeight} from '../../domain/readiness/score';
import {calculateWaterTargetMl} from '../../domain/readiness/water';
import {
  formatDuration,
  formatNumber,
  formatQuantity,
  formatValue,
  MISSING_VALUE_TEXT,
} from '../../i18n/format';

const SUB_SCORES = {
  sleep: {icon: Moon, inputNames: ['sleepHours', 'sleepQuality']},
  recovery: {icon: HeartPulse, inputNames: ['soreness', 'restingHr']},
  hydration: {icon: Droplets, inputNames: ['waterMl']},
  nutrition: {icon: Utensils, inputNames: ['consumedKcal']},
};

/** Returns the interpolation values of the translation `detail.inputs.<inputName>`. */
function formatInput(inputName, values, units) {
  const value = values[inputName];
  switch (inputName) {
    case 'sleepHours':
      return {value: formatDuration(value * 60)};
    case 'restingHr':
      return values.restingHrBaseline === null
        ? {value, context: 'noBaseline'}
        : {value, baseline: formatNumber(values.restingHrBaseline)};
    case 'waterMl':
      return {
        value: formatValue(value, units.volume),
        target: formatQuantity(calculateWaterTargetMl(values.weightKg), units.volume),
      };
    case 'consumedKcal':
      return {value: formatNumber(value), target: formatQuantity(values.targetKcal, units.kcal)};
    default:
      return {value: formatNumber(value, 1)};
  }
}

/** The sub-score `name` with its weight, and each of its inputs with the source. */
export function InputRow({name, evaluation: {slot, score, inputs, values}, isToday}) {
  const {t} = useTranslation('today');
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  const ValueContainer = hasLargeText ? Row : Column;
  const {icon, inputNames} = SUB_SCORES[name];
  const isCounted = score[name] != null;
  const weightPercent = formatNumber(getEffectiveWeight(score, name) * 100);

  const describeInput = inputName => {
    const {source} = inputs[inputName];
    return t(`detail.inputs.${inputName}`, {
      context: source,
      day: t(`intakeDay.${slot}`, {context: isToday ? '' : 'past'}),
      source: t(`sources.${source}`, {context: Platform.OS}),
      ...(source !== 'missing' && formatInput(inputName, values, units)),
    });
  };

  return (
    <ListRow
      accessible
      icon={icon}
      color={name}
      title={t(`subScores.${name}`)}
      subtitle={
        isCounted ? inputNames.map(describeInput).join('\n') : t(`detail.notLogged.${name}`)
      }
      trailing={
        <ValueContainer
          align={hasLargeText ? 'baseline' : 'flex-end'}
          style={hasLargeText ? styles.fullWidth : null}>
          <Text variant="numeralSmall" color={isCounted ? 'text' : 'secondaryText'}>
            {score[name] ?? MISSING_VALUE_TEXT}
          </Text>
          <Text variant="caption" color="secondaryText">
            {isCounted ? t('detail.weight', {percent: weightPercent}) : t('detail.notCounted')}
          </Text>
        </ValueContainer>
      }
    />
  );
}

const styles = StyleSheet.create({fullWidth: {width: '100%'}});
