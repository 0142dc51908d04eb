import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatKcal} from '../../components/food/foodText';
import {FieldFrame} from '../../components/form/FieldFrame';
import {InputBox} from '../../components/form/InputBox';
import {useNumberInput} from '../../components/form/useNumberInput';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Row} from '../../components/Stack';
import fieldBounds from '../../domain/fieldBounds.json';
import {calculateItemNutrients} from '../../domain/food/foods';
import {FIXED_UNITS} from '../../domain/units';
import {createStyleHook, SPACING} from '../../theme';

export function EstimateItemRow({control, index, food, onEdit, onRemove}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  const {
    value: grams,
    error,
    inputProps,
  } = useNumberInput({
    control,
    name: `items.${index}.grams`,
    unit: FIXED_UNITS.grams,
    bounds: fieldBounds.FoodEntry.grams,
    isRequired: true,
  });
  const {name} = food;

  return (
    <View style={styles.row}>
      <FieldFrame error={error}>
        <Row>
          <ListRow
            title={name}
            subtitle={formatKcal(calculateItemNutrients({food, grams}).kcal)}
            trailing={false}
            accessibilityHint={t('details.editTitle')}
            style={styles.description}
            onPress={onEdit}
          />
          <InputBox
            {...inputProps}
            label={t('estimate.amount', {name})}
            suffix={FIXED_UNITS.grams.symbol}
            hasError={Boolean(error)}
            maxFontSizeMultiplier={1.2}
            style={styles.amount}
          />
          {onRemove ? (
            <IconButton icon={Trash} label={t('estimate.remove', {name})} onPress={onRemove} />
          ) : null}
        </Row>
      </FieldFrame>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.separator},
  description: {flex: 1},
  amount: {width: 96},
}));
