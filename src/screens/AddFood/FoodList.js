import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardList} from '../../components/Card';
import {formatGrams, formatKcal, splitFoodName} from '../../components/food/foodText';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Spinner} from '../../components/Spinner';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {findPortionLabel, getDefaultGrams, getFoodKey} from '../../domain/food/foods';
import {scaleNutrients} from '../../domain/food/nutrients';
import {joinDetails} from '../../i18n/format';
import {SPACING} from '../../theme';

/** `addedKeys` has the key of each food added since the screen opened, once per addition. */
export function FoodList({title, foods, isLoading, addedKeys, onSelect, onAdd}) {
  if (foods.length === 0) {
    return null;
  }
  return (
    <Column role="group" aria-label={title} gap="xs">
      <Row isSpread style={styles.heading}>
        <Text role="heading" variant="overline" color="secondaryText">
          {title}
        </Text>
        {isLoading ? <Spinner /> : null}
      </Row>
      <CardList>
        {foods.map(food => (
          <FoodRow
            key={getFoodKey(food)}
            food={food}
            addedCount={addedKeys.filter(key => key === getFoodKey(food)).length}
            onSelect={() => onSelect(food)}
            onAdd={() => onAdd(food)}
          />
        ))}
      </CardList>
    </Column>
  );
}

function FoodRow({food, addedCount, onSelect, onAdd}) {
  const {t} = useTranslation('food');
  const grams = getDefaultGrams(food);
  const {title, qualifiers} = splitFoodName(food.name);
  const details = joinDetails(
    food.source === 'ai' ? t('estimate.title') : food.brand,
    findPortionLabel({food, grams}) ?? formatGrams(grams),
    formatKcal(scaleNutrients(food, grams).kcal),
    addedCount > 1 ? t('search.addedCount', {addedCount}) : null,
  );
  return (
    <Row style={styles.row}>
      <ListRow
        title={title}
        subtitle={qualifiers ? `${qualifiers}\n${details}` : details}
        trailing={false}
        style={styles.description}
        onPress={onSelect}
      />
      <IconButton
        icon={addedCount > 0 ? Check : Plus}
        isPrimary={addedCount > 0}
        label={t(addedCount > 0 ? 'search.addAgain' : 'search.add', {name: food.name})}
        onPress={onAdd}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: 24, paddingHorizontal: SPACING.xs},
  row: {marginVertical: -SPACING.md, marginRight: -6},
  description: {flex: 1, paddingVertical: 10},
});
