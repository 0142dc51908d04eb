import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getFoodKey} from '../../domain/food/foods';
import {SPACING} from '../../theme';
import {CardList} from '../Card';
import {IconButton} from '../IconButton';
import {ListRow} from '../ListRow';
import {Spinner} from '../Spinner';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {describeFood, splitFoodName} from './foodText';

/**
 * With `onToggle`, each row has a button that adds its food, or removes one in `addedKeys`. In a sheet,
 * which has the card's color, `isInSheet` aligns the rows with the heading.
 */
export function FoodList({title, foods, isLoading, isInSheet, addedKeys = [], onSelect, onToggle}) {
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
      <CardList style={isInSheet ? styles.sheetCard : null}>
        {foods.map(food => (
          <FoodRow
            key={getFoodKey(food)}
            food={food}
            isAdded={addedKeys.includes(getFoodKey(food))}
            onSelect={() => onSelect(food)}
            onToggle={onToggle ? () => onToggle(food) : null}
          />
        ))}
      </CardList>
    </Column>
  );
}

function FoodRow({food, isAdded, onSelect, onToggle}) {
  const {t} = useTranslation('food');
  const {title, qualifiers} = splitFoodName(food.name);
  const details = describeFood(food);
  return (
    <Row style={styles.row}>
      <ListRow
        title={title}
        subtitle={qualifiers ? `${qualifiers}\n${details}` : details}
        trailing={onToggle ? false : null}
        style={styles.description}
        onPress={onSelect}
      />
      {onToggle ? (
        <IconButton
          icon={isAdded ? Check : Plus}
          isPrimary={isAdded}
          label={t(isAdded ? 'item.remove' : 'search.add', {name: food.name})}
          onPress={onToggle}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: 24, paddingHorizontal: SPACING.xs},
  sheetCard: {paddingHorizontal: SPACING.xs},
  row: {marginVertical: -SPACING.md, marginRight: -6},
  description: {flex: 1, paddingVertical: 10},
});
