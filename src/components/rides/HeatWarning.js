import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getRideHeat} from '../../domain/rides/heat';
import {isRace, isSprintRace} from '../../domain/rides/rides';
import {formatQuantity} from '../../i18n/format';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {HeatStrokeSheet} from './HeatStrokeSheet';
import {getHeatColor} from './rideAppearance';

function getAdviceContext(ride) {
  if (!isRace(ride)) {
    return undefined;
  }
  return isSprintRace(ride) ? 'moto' : 'race';
}

/** The heat level of `ride` with cooling advice, for a hero or a card. Nothing below high heat. */
export function HeatWarning({ride, units}) {
  const {t} = useTranslation('fuel');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const heat = getRideHeat(ride);
  if (!heat) {
    return null;
  }
  const color = getHeatColor(heat);
  const conditions = t('heat.conditions', {
    context: heat.level,
    temperature: formatQuantity(ride.tempC, units.temperature),
    humidityPct: ride.humidityPct,
    index: formatQuantity(heat.indexC, units.temperature),
  });
  const advice = t(`heat.advice.${heat.level}`, {context: getAdviceContext(ride)});

  return (
    <Column gap="md">
      <Column gap="xs">
        <Row>
          <Icon icon={ThermometerSun} color={color} size={26} />
          <Text role="heading" variant="title" color={color} style={styles.title}>
            {t(`heat.levels.${heat.level}`)}
          </Text>
        </Row>
        <Text>{`${conditions} ${advice}`}</Text>
      </Column>
      <Button
        isCompact
        variant="secondary"
        label={t('heat.openSigns')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? <HeatStrokeSheet onClose={() => setIsSheetOpen(false)} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: {flexShrink: 1, fontSize: 26, lineHeight: 32},
});
