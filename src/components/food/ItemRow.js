import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import fieldBounds from '../../domain/fieldBounds.json';
import {getAmountUnit} from '../../domain/food/amounts';
import {calculateItemNutrients} from '../../domain/food/foods';
import {createStyleHook, SPACING} from '../../theme';
import {useHasLargeText} from '../fontScale';
import {FieldFrame} from '../form/FieldFrame';
import {InputBox} from '../form/InputBox';
import {useNumberInput} from '../form/useNumberInput';
import {IconButton} from '../IconButton';
import {ListRow} from '../ListRow';
import {Row} from '../Stack';
import {formatKcal} from './foodText';

export function ItemRow({control, index, food, onEdit, onRemove}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const unit = getAmountUnit(food);
  const {
    value: grams,
    error,
    inputProps,
  } = useNumberInput({
    control,
    name: `items.${index}.grams`,
    unit,
    bounds: fieldBounds.FoodEntry.grams,
    isRequired: true,
  });
  const {name} = food;

  return (
    <View style={styles.row}>
      <FieldFrame error={error}>
        <Row isWrapping={hasLargeText}>
          <ListRow
            title={name}
            subtitle={formatKcal(calculateItemNutrients({food, grams}).kcal)}
            trailing={false}
            accessibilityHint={t('details.editTitle')}
            style={hasLargeText ? styles.fullWidth : styles.flexible}
            onPress={onEdit}
          />
          <InputBox
            {...inputProps}
            label={t('item.amount', {name})}
            suffix={unit.symbol}
            hasError={Boolean(error)}
            style={hasLargeText ? styles.flexible : styles.amount}
          />
          {onRemove ? (
            <IconButton icon={Trash} label={t('item.remove', {name})} onPress={onRemove} />
          ) : null}
        </Row>
      </FieldFrame>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.separator},
  flexible: {flex: 1},
  fullWidth: {width: '100%'},
  amount: {width: 104},
}));
