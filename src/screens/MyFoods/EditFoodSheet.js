import {useTranslation} from 'react-i18next';
import {FoodDetailsSheet} from '../../components/food/FoodDetailsSheet';
import {useToast} from '../../components/Toast';
import {useDeleteSavedFood, useEditSavedFood} from '../../data/hooks/food/useSavedFoods';

export function EditFoodSheet({savedFood, onClose}) {
  const {t} = useTranslation('food');
  const toast = useToast();
  const editFood = useEditSavedFood();
  const deleteFood = useDeleteSavedFood();

  const closeWithUndo = (messageKey, {name}) => ({
    onSuccess(undo) {
      onClose();
      toast.showUndo(t(messageKey, {name}), undo);
    },
  });

  return (
    <FoodDetailsSheet
      item={{food: savedFood}}
      servingGrams={savedFood.portions[0]?.grams}
      overline={t('myFoods.editHint')}
      submitLabel={t('actions.save')}
      isPending={editFood.isPending}
      error={editFood.error ?? deleteFood.error}
      onSubmit={({food}) =>
        editFood.mutate({savedFood, food}, closeWithUndo('myFoods.saved', food))
      }
      onDelete={() => deleteFood.mutate(savedFood.id, closeWithUndo('entry.deleted', savedFood))}
      onClose={onClose}
    />
  );
}
