import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isValidAmount} from '../../domain/food/foods';
import {Column} from '../Stack';
import {FoodDetailsSheet} from './FoodDetailsSheet';
import {ItemRow} from './ItemRow';

/** Edits the `items` of a form. `fieldArray` is their useFieldArray. */
export function ItemList({control, fieldArray: {fields, remove, update}, minItemCount = 0}) {
  const {t} = useTranslation('food');
  const [editedIndex, setEditedIndex] = useState(null);
  const editedItem = useWatch({control, name: 'items'})[editedIndex];

  const handleEdit = item => {
    update(editedIndex, item);
    setEditedIndex(null);
  };

  return (
    <Column>
      {fields.map(({id, food}, index) => (
        <ItemRow
          key={id}
          control={control}
          index={index}
          food={food}
          onEdit={() => setEditedIndex(index)}
          onRemove={fields.length > minItemCount ? () => remove(index) : null}
        />
      ))}
      {editedItem ? (
        <FoodDetailsSheet
          item={{food: editedItem.food}}
          servingGrams={isValidAmount(editedItem.grams) ? editedItem.grams : undefined}
          submitLabel={t('actions.done')}
          onSubmit={handleEdit}
          onClose={() => setEditedIndex(null)}
        />
      ) : null}
    </Column>
  );
}
