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
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useFoodDay} from '../../data/hooks/food/useFoodDay';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {isAdult} from '../../domain/profile';
import {formatDate, formatNumber, formatSignedNumber} from '../../i18n/format';
import {createStyleHook, SPACING} from '../../theme';

function listTerms({breakdown, restingKcal, carbLoadKcal}) {
  const {baseKcal, rideKcal, goalKcal, adjustmentKcal, minimumKcal} = breakdown;
  const roundedRestingKcal = Math.round(restingKcal);
  return [
    {name: 'resting', icon: HeartPulse, color: 'sleep', kcal: roundedRestingKcal},
    {name: 'living', icon: Footprints, color: 'hydration', kcal: baseKcal - roundedRestingKcal},
    {name: 'rides', icon: Motorbike, color: 'ride', kcal: rideKcal},
    {name: 'goal', icon: Target, color: 'accentText', kcal: goalKcal},
    {name: 'trend', icon: Scale, color: 'positive', kcal: adjustmentKcal},
    minimumKcal && {name: 'minimum', icon: ShieldCheck, color: 'warning', kcal: minimumKcal},
    carbLoadKcal && {name: 'carbLoad', icon: Wheat, color: 'nutrition', kcal: carbLoadKcal},
  ].filter(Boolean);
}

export function TargetSheet({date, onClose}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  const {targets} = useFoodDay(date);
  const {age, goal} = useRiderProfile();

  const terms = targets.breakdown ? listTerms(targets) : [];
  const describeTerm = (name, kcal) =>
    name === 'goal' && kcal === 0 && goal === 'lose' && !isAdult({age})
      ? t('target.goal.underage')
      : t(`target.${name}.detail`, {context: getSignContext(kcal)});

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
          trailing={
            <Text variant="rowTitle" color={kcal === 0 ? 'secondaryText' : 'text'}>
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
