import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import Wheat from 'lucide-react-native/icons/wheat';
import {useTranslation} from 'react-i18next';
import {getSignContext} from '../../components/food/foodText';
import {NutrientStats} from '../../components/food/NutrientStats';
import {
  describeAdjustment,
  describeProjection,
  getRateUnit,
} from '../../components/food/weightText';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useFoodDay} from '../../data/hooks/food/useFoodDay';
import {useAdjustmentCause, useWeightProgress} from '../../data/hooks/food/useWeights';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatDate, formatNumber, formatQuantity, formatSignedNumber} from '../../i18n/format';
import {createStyleHook, SPACING} from '../../theme';

function listTerms({breakdown, restingKcal, expenditureKcal, carbLoadKcal}) {
  const {baseKcal, rideKcal, goalKcal, adjustmentKcal, minimumKcal} = breakdown;
  const roundedRestingKcal = Math.round(restingKcal);
  const baseTerms = expenditureKcal
    ? [{name: 'measured', icon: Flame, color: 'sleep', kcal: baseKcal}]
    : [
        {name: 'resting', icon: HeartPulse, color: 'sleep', kcal: roundedRestingKcal},
        {name: 'living', icon: Footprints, color: 'hydration', kcal: baseKcal - roundedRestingKcal},
      ];
  return [
    ...baseTerms,
    {name: 'rides', icon: Motorbike, color: 'ride', kcal: rideKcal},
    {name: 'goal', icon: Target, color: 'accentText', kcal: goalKcal},
    !expenditureKcal && {name: 'trend', icon: Scale, color: 'positive', kcal: adjustmentKcal},
    minimumKcal && {name: 'minimum', icon: ShieldCheck, color: 'warning', kcal: minimumKcal},
    carbLoadKcal && {name: 'carbLoad', icon: Wheat, color: 'nutrition', kcal: carbLoadKcal},
  ].filter(Boolean);
}

export function TargetSheet({date, onClose}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  const {targets} = useFoodDay(date);
  const today = useToday();
  const unit = useUnits().weight;
  const cause = useAdjustmentCause(targets);
  const {projection} = useWeightProgress();

  const terms = targets.breakdown ? listTerms(targets) : [];
  const describeGoal = kcal => {
    if (targets.goalPause) {
      return t(`target.goal.${targets.goalPause}`, {defaultValue: t('target.goal.detail_none')});
    }
    const context = getSignContext(kcal);
    const {weeklyRateKg} = targets;
    const reason = weeklyRateKg
      ? t('target.goal.rate', {context, weight: formatQuantity(weeklyRateKg, getRateUnit(unit))})
      : t('target.goal.detail', {context});
    return projection && date === today
      ? `${reason}. ${describeProjection({projection, today, unit})}`
      : reason;
  };
  const describeTerm = (name, kcal) => {
    if (name === 'trend') {
      return describeAdjustment({adjustmentKcal: kcal, cause, today, unit});
    }
    return name === 'goal'
      ? describeGoal(kcal)
      : t(`target.${name}.detail`, {context: getSignContext(kcal)});
  };

  return (
    <Sheet overline={formatDate(date, 'full')} title={t('target.title')} onClose={onClose}>
      {terms.map(({name, icon, color, kcal}, index) => (
        <ListRow
          key={name}
          accessible
          icon={icon}
          color={color}
          title={t(`target.${name}.title`)}
          subtitle={describeTerm(name, kcal)}
          accessory={
            <Text
              variant="rowTitle"
              color={kcal === 0 ? 'secondaryText' : 'text'}
              maxFontSizeMultiplier={1.4}>
              {index === 0 ? formatNumber(kcal) : formatSignedNumber(kcal)}
            </Text>
          }
        />
      ))}
      <Column gap="sm" style={styles.total}>
        <NutrientStats nutrients={targets} />
        <Text variant="caption" color="secondaryText">
          {t('target.macros', {context: targets.carbLoadKcal ? 'carbLoad' : undefined})}
        </Text>
      </Column>
    </Sheet>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  total: {paddingTop: SPACING.lg, borderTopWidth: 1, borderTopColor: colors.separator},
}));
