import Wheat from 'lucide-react-native/icons/wheat';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {formatKcal} from '../../components/food/foodText';
import {getRideTitle} from '../../components/rides/rideText';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useCarbLoadOffer} from '../../data/hooks/fuel/useCarbLoadOffer';
import {useUpdateRide} from '../../data/hooks/rides/useRideMutations';
import {formatNumber} from '../../i18n/format';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/** Offers carbohydrate loading if today is the day before a long race. */
export function CarbLoadCard() {
  const {t} = useTranslation('fuel');
  const toast = useToast();
  const offer = useCarbLoadOffer();
  const updateRide = useUpdateRide();
  const requireEntitlement = useEntitlementGate();

  if (!offer) {
    return null;
  }
  const {race, event, carbsG, extraKcal} = offer;
  const handleChange = requireEntitlement(isCarbLoading =>
    updateRide.mutate({rideId: race.id, fields: {isCarbLoading}}, {onError: toast.showError}),
  );

  return (
    <Card>
      <SwitchRow
        icon={Wheat}
        color="nutrition"
        title={t('carbLoad.title', {name: getRideTitle(event ?? race)})}
        subtitle={t('carbLoad.amounts', {
          grams: formatNumber(carbsG),
          energy: formatKcal(extraKcal),
        })}
        value={Boolean(race.isCarbLoading)}
        onChange={handleChange}
      />
      <Text variant="caption" color="secondaryText">
        {t(race.isCarbLoading ? 'carbLoad.advice' : 'carbLoad.reason')}
      </Text>
    </Card>
  );
}
