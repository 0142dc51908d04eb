import SquarePen from 'lucide-react-native/icons/square-pen';
import {useState} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {AmountFields} from '../../components/food/AmountFields';
import {FoodDetailsSheet} from '../../components/food/FoodDetailsSheet';
import {FoodSearchInput} from '../../components/food/FoodSearchInput';
import {splitFoodName} from '../../components/food/foodText';
import {SearchResults} from '../../components/food/SearchResults';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {useFoodSearch} from '../../data/hooks/food/useFoodSearch';
import {getDefaultGrams} from '../../domain/food/foods';
import {RADII} from '../../theme';

/** Searches for a food, asks for its amount and calls `onAdd(item)`. */
export function IngredientSheet({onAdd, onClose}) {
  const {t} = useTranslation('food');
  const {control, getValues, setFocus} = useForm({defaultValues: {query: ''}});
  const [sheet, setSheet] = useState(null);

  const sheetProps = {onSubmit: onAdd, onClose: () => setSheet(null)};

  return (
    <Sheet
      title={t('recipe.addIngredient')}
      headerAction={
        <IconButton
          icon={SquarePen}
          label={t('details.newTitle')}
          onPress={() => setSheet({name: 'newFood', foodName: getValues('query').trim()})}
        />
      }
      onShow={() => setFocus('query')}
      onClose={onClose}>
      <IngredientSearch control={control} onSelect={food => setSheet({name: 'amount', food})} />
      {sheet?.name === 'amount' ? (
        <IngredientAmountSheet {...sheetProps} food={sheet.food} />
      ) : null}
      {sheet?.name === 'newFood' ? (
        <FoodDetailsSheet {...sheetProps} name={sheet.foodName} submitLabel={t('recipe.add')} />
      ) : null}
    </Sheet>
  );
}

function IngredientSearch({control, onSelect}) {
  const {t} = useTranslation('food');
  const {ref, value, onChange} = useController({control, name: 'query'}).field;
  const query = value.trim();
  const search = useFoodSearch(query);
  return (
    <>
      <FoodSearchInput
        ref={ref}
        placeholder={t('search.label')}
        value={value}
        style={{borderRadius: RADII.full}}
        onChangeText={onChange}
        onClear={() => onChange('')}
      />
      {query || search.savedFoods.length > 0 ? (
        <SearchResults
          isInSheet
          search={search}
          emptyMessage={t('recipe.noMatchMessage')}
          onSelect={onSelect}
        />
      ) : null}
    </>
  );
}

function IngredientAmountSheet({food, onSubmit, onClose}) {
  const {t} = useTranslation('food');
  const form = useForm({defaultValues: {food, grams: getDefaultGrams(food)}});
  const {name, brand} = useWatch({control: form.control, name: 'food'});
  return (
    <Sheet
      overline={brand}
      title={splitFoodName(name).title}
      isDirty={form.formState.isDirty}
      onShow={() => form.setFocus('grams')}
      onClose={onClose}
      footer={
        <Button label={t('recipe.add')} onPress={form.handleSubmit(item => onSubmit(item))} />
      }>
      <AmountFields form={form} />
    </Sheet>
  );
}
