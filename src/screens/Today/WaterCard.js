import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {formatRoundedVolume} from '../../components/fuel/fuelText';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useDayWater, useDeleteDrink, useLogDrink} from '../../data/hooks/readiness/useWater';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {formatQuantity, formatValue} from '../../i18n/format';
import {SPACING} from '../../theme';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {Tile} from './Tile';

const DRINK_VOLUMES = {metric: [250, 500], imperial: [8, 16]};

export function WaterCard({date}) {
  const {t} = useTranslation('today');
  const units = useUnits();
  const {system, volume: unit} = units;
  const {waterMl, goalMl, rideFluidMl, latestDrink, isLatestDrinkSuperseded} = useDayWater(date);
  const {mutate: logDrink} = useLogDrink();
  const {mutate: deleteDrink} = useDeleteDrink();
  const requireEntitlement = useEntitlementGate();
  const toast = useToast();

  const handleDrink = requireEntitlement(volumeMl =>
    logDrink(volumeMl, {onError: toast.showError}),
  );
  // Undo is in the card: a toast would cover the buttons, and its Undo would take the next tap.
  const handleUndo = requireEntitlement(() =>
    deleteDrink(latestDrink.id, {
      onSuccess: () => isLatestDrinkSuperseded && toast.showMessage(t('water.totalKept')),
      onError: toast.showError,
    }),
  );

  return (
    <Tile>
      <Column>
        <Text variant="overline" color="secondaryText">
          {t('water.title')}
        </Text>
        <Text aria-live="polite" variant="caption" color="secondaryText" style={styles.total}>
          <Text variant="numeralSmall">{formatValue(waterMl, unit)}</Text>
          {t('water.target', {target: formatQuantity(goalMl, unit)})}
        </Text>
        {rideFluidMl > 0 ? (
          <Text variant="caption" color="secondaryText">
            {t('water.rideFluid', {volume: formatRoundedVolume(rideFluidMl, units)})}
          </Text>
        ) : null}
      </Column>
      <ProgressBar progress={waterMl / goalMl} color="hydration" />
      <Row>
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
      {latestDrink ? (
        <Button
          variant="link"
          label={t('actions.undo')}
          aria-label={t('water.undo', {volume: formatQuantity(latestDrink.volumeMl, unit)})}
          style={styles.undo}
          onPress={handleUndo}
        />
      ) : null}
    </Tile>
  );
}

const styles = StyleSheet.create({
  total: {lineHeight: 25},
  button: {flex: 1, paddingHorizontal: 0},
  undo: {position: 'absolute', top: 0, right: SPACING.sm, paddingBottom: SPACING.md},
});
