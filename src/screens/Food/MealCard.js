import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {formatAmount, formatKcal, summarizeEntries} from '../../components/food/foodText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {useMealEntries} from '../../data/hooks/food/useFoodDay';
import {useCreateFoodEntries} from '../../data/hooks/food/useFoodMutations';
import {addDays} from '../../domain/dates';
import {sumNutrients} from '../../domain/food/nutrients';
import {formatNumber, joinDetails} from '../../i18n/format';
import {createStyleHook, MIN_TOUCH_SIZE, SPACING} from '../../theme';
import {useEntitlementGate} from '../hooks/useEntitlementGate';

export function MealCard({date, meal, isToday, onAdd, onEdit, onOpenActions}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  const toast = useToast();
  const requireEntitlement = useEntitlementGate();
  const entries = useMealEntries(date, meal);
  const previousEntries = useMealEntries(addDays(date, -1), meal);
  const createEntries = useCreateFoodEntries();

  const copyEntries = () =>
    toast.offerUndo(
      createEntries.mutateAsync({entries: previousEntries, date, meal}),
      t('copy.done', {meal: t(`meals.${meal}`)}),
    );
  const handleCopy = requireEntitlement(copyEntries);

  return (
    <Card role="group" aria-label={t(`meals.${meal}`)} style={styles.card}>
      <Row gap="md" style={styles.header}>
        <Row isSpread isWrapping align="baseline" style={styles.description}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.8} style={styles.title}>
            {t(`meals.${meal}`)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {entries.length > 0 ? formatKcal(sumNutrients(entries).kcal) : t('nothingLogged')}
          </Text>
        </Row>
        {entries.length > 0 ? (
          <Touchable
            aria-label={t('mealActions', {meal: t(`meals.${meal}`)})}
            style={styles.actions}
            onPress={() => onOpenActions(entries)}>
            <Icon icon={Ellipsis} color="secondaryText" />
          </Touchable>
        ) : null}
        <IconButton icon={Plus} label={t(`addTo.${meal}`)} onPress={onAdd} />
      </Row>
      {entries.map(entry => (
        <EntryRow key={entry.id} entry={entry} onPress={() => onEdit(entry)} />
      ))}
      {entries.length === 0 && previousEntries.length > 0 ? (
        <Touchable disabled={createEntries.isPending} style={styles.row} onPress={handleCopy}>
          <Icon icon={Copy} color="accentText" size={18} />
          <Column isFlexible>
            <Text variant="label" color="accentText">
              {t(isToday ? 'copy.yesterday' : 'copy.previousDay')}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {summarizeEntries(previousEntries)}
            </Text>
          </Column>
        </Touchable>
      ) : null}
    </Card>
  );
}

function EntryRow({entry, onPress}) {
  const styles = useStyles();
  const {name, grams, portionLabel, kcal} = entry;
  const amounts = [portionLabel, grams && formatAmount(entry, grams)].filter(Boolean);
  return (
    <Touchable
      aria-label={[name, ...amounts, formatKcal(kcal)].join(', ')}
      style={styles.row}
      onPress={onPress}>
      <Row isWrapping align="baseline" style={styles.description}>
        <Text style={styles.name}>{name}</Text>
        <Text variant="caption" color="secondaryText">
          {joinDetails(...amounts)}
        </Text>
      </Row>
      <Text style={styles.energy}>{formatNumber(kcal)}</Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {gap: 0, paddingVertical: 2},
  header: {marginRight: -6, paddingVertical: SPACING.sm},
  actions: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
  },
  title: {fontSize: 18},
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  description: {flex: 1, rowGap: 0},
  name: {flexShrink: 1, fontWeight: '600'},
  energy: {fontWeight: '700'},
}));
