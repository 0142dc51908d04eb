import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {getIntakeUnit} from '../../components/fuel/fuelAppearance';
import {HeroCard} from '../../components/HeroCard';
import {HeroStats} from '../../components/HeroStats';
import {HeatWarning} from '../../components/rides/HeatWarning';
import {MeetPoint} from '../../components/rides/MeetPoint';
import {formatRideStart} from '../../components/rides/rideText';
import {CrampChip, RiskChip} from '../../components/rides/RiskChip';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatDuration, formatQuantity, formatValue, joinDetails} from '../../i18n/format';
import {CrampOutlook} from './CrampOutlook';

const MAIN_FIELDS = ['fluidMl', 'carbsG', 'sodiumMg'];
const MINOR_FIELDS = ['potassiumMg', 'magnesiumMg'];
const MIN_OUTLOOK_WIDTH = 120;

export function RiskHero({ride, plan}) {
  const {t} = useTranslation('rides');
  const today = useToday();
  const units = useUnits();
  const {fontScale} = useWindowDimensions();

  const isHeatFirst = plan.heat?.isDangerous;
  return (
    <HeroCard>
      <Column gap="xs">
        <Row isSpread isWrapping>
          <Text variant="overline" color="secondaryText">
            {joinDetails(formatRideStart(ride, today), formatDuration(ride.plannedMin))}
          </Text>
          {isHeatFirst ? null : <RiskChip plan={plan} format="level" />}
        </Row>
        <MeetPoint ride={ride} selectable />
      </Column>
      {isHeatFirst ? <HeatWarning ride={ride} units={units} /> : null}
      <Row isWrapping gap="lg">
        <Column>
          <Text variant={isHeatFirst ? 'numeral' : 'numeralLarge'}>
            {plan.riskPct}
            <Text variant="numeralSmall">{units.percent.symbol}</Text>
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('risk.title')}
          </Text>
        </Column>
        <Column
          gap="xs"
          align="flex-start"
          style={{flexGrow: 1, flexBasis: MIN_OUTLOOK_WIDTH * Math.min(2, fontScale)}}>
          {isHeatFirst ? <CrampChip plan={plan} format="level" /> : null}
          <CrampOutlook ride={ride} plan={plan} />
        </Column>
      </Row>
      <PlanTotals plan={plan} />
    </HeroCard>
  );
}

function PlanTotals({plan}) {
  const {t} = useTranslation('fuel');
  const units = useUnits();

  const formatTotal = field => formatQuantity(plan[field], getIntakeUnit(field, units));
  const stats = MAIN_FIELDS.map(field => {
    const label = t(`nutrients.${field}`);
    const unit = getIntakeUnit(field, units);
    const description = t('totalDescription', {label, total: formatTotal(field)});
    return {label, description, unit: unit.symbol, value: formatValue(plan[field], unit)};
  });

  return (
    <Column gap="xs">
      <HeroStats stats={stats} isSmall />
      <Text variant="caption" color="secondaryText">
        {joinDetails(
          ...MINOR_FIELDS.map(field => `${t(`nutrients.${field}`)} ${formatTotal(field)}`),
        )}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t('upperLimit', {volume: formatTotal('fluidMl')})}
      </Text>
    </Column>
  );
}
