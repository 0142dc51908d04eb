import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useEntitlementGate} from '../../data/hooks/useEntitlement';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {useDayWater, useLogDrink} from '../../data/hooks/useWater';
import {formatQuantity, formatValue} from '../../i18n/format';

const DRINK_VOLUMES = {metric: [250, 500], imperial: [8, 16]};

export function WaterCard({date}) {
  const {t} = useTranslation('today');
  const {system, volume: unit} = useUnits();
  const {waterMl, targetMl} = useDayWater(date);
  const {mutate: logDrink} = useLogDrink();
  const requireEntitlement = useEntitlementGate();
  const toast = useToast();

  const handleDrink = requireEntitlement(volumeMl =>
    logDrink(volumeMl, {
      onSuccess: undo =>
        toast.showUndo(t('water.added', {volume: formatQuantity(volumeMl, unit)}), undo),
      onError: toast.showError,
    }),
  );

  return (
    <Card>
      <Row isWrapping gap="md">
        <Column gap="xs" style={styles.summary}>
          <Text variant="overline" color="secondaryText">
            {t('water.title')}
          </Text>
          <Text variant="caption" color="secondaryText" style={styles.total}>
            <Text variant="numeralSmall">{formatValue(waterMl, unit)}</Text>
            {t('water.target', {target: formatQuantity(targetMl, unit)})}
          </Text>
          <ProgressBar progress={waterMl / targetMl} color="hydration" />
        </Column>
        <Row style={styles.buttons}>
          {DRINK_VOLUMES[system].map(unit.toMetric).map(volumeMl => (
            <Button
              key={volumeMl}
              isCompact
              variant="secondary"
              label={`+${formatValue(volumeMl, unit)}`}
              aria-label={t('water.add', {volume: formatQuantity(volumeMl, unit)})}
              style={styles.button}
              onPress={() => handleDrink(volumeMl)}
            />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 100, flexBasis: 140},
  total: {lineHeight: 26},
  buttons: {flexGrow: 1},
  button: {flexGrow: 1, minWidth: 64},
});
