import {useTranslation} from 'react-i18next';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {applyAlpha, createStyleHook, RADII, SPACING} from '../../theme';

/** `value` is an item of describeLostValues. A deleted record has no current value to compare. */
export function LostValueRow({value, hasCurrentValue}) {
  const {t} = useTranslation('sync');
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="label">{value.label}</Text>
      <Row align="stretch">
        <Column accessible isFlexible style={[styles.tile, styles.lostTile]}>
          <Text variant="overline" color="warning">
            {t('lostValue')}
          </Text>
          <Text selectable>{value.lostText}</Text>
        </Column>
        {hasCurrentValue ? (
          <Column accessible isFlexible style={styles.tile}>
            <Text variant="overline" color="secondaryText">
              {t('currentValue')}
            </Text>
            <Text selectable>{value.currentText}</Text>
          </Column>
        ) : null}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tile: {gap: 2, padding: SPACING.md, borderRadius: RADII.field, backgroundColor: colors.fill},
  lostTile: {backgroundColor: applyAlpha(colors.warning, 0.11)},
}));
