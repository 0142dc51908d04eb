import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {formatKcal} from '../../components/food/foodText';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useMealEntries} from '../../data/hooks/food/useFoodDay';
import {sumNutrients} from '../../domain/food/nutrients';
import {joinDetails} from '../../i18n/format';
import {createStyleHook, RADII, SPACING, ThemeScope} from '../../theme';

/** Confirms the latest addition. Unlike a toast, it stays above the keyboard and covers no row. */
export function AddedBar({addition: {name, target}, onUndo, onDone}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  const {kcal} = sumNutrients(useMealEntries(target.date, target.meal));
  const message = t('added', {name});
  const total = joinDetails(t(`meals.${target.meal}`), formatKcal(kcal));
  useAnnouncement(`${message}, ${total}`);

  return (
    <ThemeScope scheme="dark">
      <Row role="status" gap="xs" style={styles.bar}>
        <Column isFlexible>
          <Text variant="label" numberOfLines={1}>
            {message}
          </Text>
          <Text variant="caption" color="secondaryText">
            {total}
          </Text>
        </Column>
        <Button variant="link" label={t('actions.undo')} onPress={onUndo} />
        <Button isCompact label={t('actions.done')} onPress={onDone} />
      </Row>
    </ThemeScope>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    padding: 6,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADII.hero,
    backgroundColor: colors.hero,
  },
}));
