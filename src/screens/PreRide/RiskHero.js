import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {HeroCard} from '../../components/HeroCard';
import {IconButton} from '../../components/IconButton';
import {HeatWarning} from '../../components/rides/HeatWarning';
import {MeetPoint} from '../../components/rides/MeetPoint';
import {formatRideStart} from '../../components/rides/rideText';
import {RiskChip} from '../../components/rides/RiskChip';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {FIXED_UNITS} from '../../domain/units';
import {PlanInputStats} from './PlanInputStats';
import {RiskScale} from './RiskScale';

export function RiskHero({ride, plan}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const today = useToday();
  const units = useUnits();
  return (
    <HeroCard>
      <HeatWarning ride={ride} units={units} />
      <Column gap="sm">
        <Row align="flex-start">
          <Column isFlexible>
            <Text variant="overline" color="secondaryText">
              {t('risk.estimate')}
            </Text>
            <Row isWrapping gap="md">
              <Text variant="numeralLarge">
                {plan.riskPct}
                <Text variant="numeralSmall">{FIXED_UNITS.percent.symbol}</Text>
              </Text>
              <RiskChip plan={plan} format="level" />
            </Row>
          </Column>
          <IconButton
            icon={Pencil}
            label={t('risk.adjust')}
            onPress={() => navigation.navigate('EditRide', {rideId: ride.id})}
          />
        </Row>
        <RiskScale plan={plan} />
      </Column>
      <Column gap="sm">
        <Column>
          <Text variant="label">{formatRideStart(ride, today)}</Text>
          <MeetPoint ride={ride} selectable />
        </Column>
        <PlanInputStats inputs={plan} />
      </Column>
    </HeroCard>
  );
}
