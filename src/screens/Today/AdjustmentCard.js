import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useHasLargeText} from '../../components/fontScale';
import {ListRow} from '../../components/ListRow';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useIsCompactWindow} from '../../components/useIsCompactWindow';
import {SPACING} from '../../theme';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

/**
 * Offers the first of `offer.adjustments` in place of what is planned, and the others as links. An
 * adjustment is `{name, icon, color, textValues, save}`, where `save` resolves to an undo function.
 */
export function AdjustmentCard({offer: {overline, plannedText, adjustments}, onKeep}) {
  const {t} = useTranslation('today');
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const isCompact = useIsCompactWindow();
  const hasLargeText = useHasLargeText();
  const [bestAdjustment, ...otherAdjustments] = adjustments;

  const getText = ({name, textValues}, key) => t(`adjustments.${name}.${key}`, textValues);
  const handleChoice = requireEntitlement(adjustment =>
    toast.offerUndo(adjustment.save(), getText(adjustment, 'saved')),
  );

  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping gap="xs">
        <Text variant="overline" color="secondaryText">
          {overline}
        </Text>
        <Text variant="caption" color="secondaryText">
          {plannedText}
        </Text>
      </Row>
      <ListRow
        icon={isCompact ? null : bestAdjustment.icon}
        color={bestAdjustment.color}
        title={getText(bestAdjustment, 'title')}
        subtitle={getText(bestAdjustment, 'subtitle')}
        trailing={
          <Button
            isCompact
            label={getText(bestAdjustment, 'button')}
            style={hasLargeText ? styles.fullWidth : null}
            onPress={() => handleChoice(bestAdjustment)}
          />
        }
      />
      <Row isWrapping style={styles.links}>
        {otherAdjustments.map(adjustment => (
          <Button
            key={adjustment.name}
            variant="link"
            label={getText(adjustment, 'link')}
            onPress={() => handleChoice(adjustment)}
          />
        ))}
        <Button variant="link" label={t('adjustments.keep')} onPress={onKeep} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets provide the space above and below them.
  card: {gap: SPACING.sm, paddingBottom: SPACING.xs},
  fullWidth: {width: '100%'},
  links: {rowGap: 0, columnGap: SPACING.md, marginTop: -SPACING.xs, marginHorizontal: -SPACING.xs},
});
