import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useDayWater, useDeleteDrink, useLogDrink} from '../../data/hooks/readiness/useWater';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatQuantity, formatValue} from '../../i18n/format';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

const DRINK_VOLUMES = {metric: [250, 500], imperial: [8, 16]};

export function WaterCard({date}) {
  const {t} = useTranslation('today');
  const {system, volume: unit} = useUnits();
  const {waterMl, targetMl, latestDrink} = useDayWater(date);
  const {mutate: logDrink} = useLogDrink();
  const {mutate: deleteDrink} = useDeleteDrink();
  const requireEntitlement = useEntitlementGate();
  const toast = useToast();

  const handleDrink = requireEntitlement(volumeMl =>
    logDrink(volumeMl, {onError: toast.showError}),
  );
  // Undo is in the card: a toast would cover the buttons, and its Undo would take the next tap.
  const handleUndo = requireEntitlement(() =>
    deleteDrink(latestDrink.id, {onError: toast.showError}),
  );

  return (
    <Card style={styles.card}>
      <Row isWrapping gap="md" style={styles.content}>
        <Column gap="xs" style={styles.summary}>
          <Row isSpread isWrapping gap="xs" style={styles.header}>
            <Text variant="overline" color="secondaryText">
              {t('water.title')}
            </Text>
            {latestDrink ? (
              <Button
                variant="link"
                label={t('actions.undo')}
                aria-label={t('water.undo', {volume: formatQuantity(latestDrink.volumeMl, unit)})}
                onPress={handleUndo}
              />
            ) : null}
          </Row>
          <Text aria-live="polite" variant="caption" color="secondaryText" style={styles.total}>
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
              isRepeatable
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
  // The header is as tall as the Undo touch target, and provides the card's top padding.
  card: {paddingTop: 0},
  content: {rowGap: 0},
  header: {minHeight: MIN_TOUCH_SIZE, alignContent: 'center'},
  summary: {flexGrow: 100, flexBasis: 140},
  total: {marginTop: -SPACING.lg, lineHeight: 26, pointerEvents: 'none'},
  buttons: {flexGrow: 1, paddingTop: SPACING.lg},
  button: {flexGrow: 1, minWidth: 64},
});
