import Star from 'lucide-react-native/icons/star';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {AmountFields} from '../../components/food/AmountFields';
import {formatKcal, splitFoodName} from '../../components/food/foodText';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {useFoodDay} from '../../data/hooks/food/useFoodDay';
import {useFavoriteFood} from '../../data/hooks/food/useSavedFoods';
import {getDefaultGrams} from '../../domain/food/foods';
import {joinDetails} from '../../i18n/format';
import {useItemLogging} from './useItemLogging';

export function AmountSheet({initialFood, target, onAdded, onClose, children}) {
  const {t} = useTranslation('food');
  const form = useForm({defaultValues: {food: initialFood, grams: getDefaultGrams(initialFood)}});
  const food = useWatch({control: form.control, name: 'food'});
  const {totals, targets} = useFoodDay(target.date);
  const favorite = useFavoriteFood(initialFood);
  const {logItems, isPending, error} = useItemLogging({target, onAdded});
  const handleAdd = form.handleSubmit(item => logItems([item]));

  const density = t('amount.density', {energy: formatKcal(food.kcalPer100g)});

  return (
    <Sheet
      overline={joinDetails(food.brand, density)}
      title={splitFoodName(food.name).title}
      isDirty={form.formState.isDirty}
      headerAction={
        food.recipeId ? null : (
          <IconButton
            icon={Star}
            label={t('amount.favorite')}
            role="switch"
            aria-checked={favorite.isFavorite}
            isPrimary={favorite.isFavorite}
            onPress={favorite.toggleFavorite}
          />
        )
      }
      onShow={() => form.setFocus('grams')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error ?? favorite.error} />
          <Button label={t(`addTo.${target.meal}`)} isLoading={isPending} onPress={handleAdd} />
        </>
      }>
      {children}
      <AmountFields form={form} remainingKcal={targets.kcal - totals.kcal} />
    </Sheet>
  );
}
