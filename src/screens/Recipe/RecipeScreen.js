import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useFieldArray, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EditActions} from '../../components/food/EditActions';
import {ItemList} from '../../components/food/ItemList';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {FieldFrame} from '../../components/form/FieldFrame';
import {StepperField} from '../../components/form/StepperField';
import {TextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/Toast';
import {useDeleteRecipe, useSaveRecipe} from '../../data/hooks/food/useRecipes';
import {useRecords} from '../../data/hooks/useRecords';
import fieldBounds from '../../domain/fieldBounds.json';
import {isValidAmount} from '../../domain/food/foods';
import {
  calculateServing,
  convertItemToIngredient,
  listRecipeItems,
} from '../../domain/food/recipes';
import {FIXED_UNITS} from '../../domain/units';
import {useUnguardedExit} from '../hooks/useUnguardedExit';
import {IngredientSheet} from './IngredientSheet';
import {ServingCard} from './ServingCard';

const MAX_ITEM_COUNT = fieldBounds.Recipe.ingredients.maxItems;

/** The route params are `{recipeId}` to edit a recipe, or `{items?}` to start a new one. */
export function RecipeScreen({navigation, route: {params = {}}}) {
  const {t} = useTranslation('food');
  const toast = useToast();
  const [recipeId] = useState(() => params.recipeId ?? createUuid());
  const [initialRecipe] = useState(useRecords(snapshot => snapshot.getRecord('recipes', recipeId)));
  const saveRecipe = useSaveRecipe();
  const deleteRecipe = useDeleteRecipe();
  const [isExiting, exitScreen] = useUnguardedExit();
  const [isAdding, setIsAdding] = useState(false);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {
      name: initialRecipe?.name ?? '',
      servingCount: initialRecipe?.servingCount ?? 1,
      items: initialRecipe ? listRecipeItems(initialRecipe) : (params.items ?? []),
    },
  });
  const fieldArray = useFieldArray({
    control,
    name: 'items',
    rules: {
      required: t('recipe.noIngredients'),
      maxLength: {value: MAX_ITEM_COUNT, message: t('recipe.tooLong', {max: MAX_ITEM_COUNT})},
    },
  });

  const validateServingCount = (servingCount, {items}) => {
    const {grams} = calculateServing(items, servingCount);
    return !grams || isValidAmount(grams) || t('recipe.invalidServing');
  };
  const exitWithUndo = message => undo => {
    toast.showUndo(message, undo);
    exitScreen();
  };
  const handleSave = handleSubmit(({name, servingCount, items}) => {
    const fields = {
      name: name.trim(),
      servingCount,
      ingredients: items.map(convertItemToIngredient),
    };
    saveRecipe.mutate(
      {recipeId, fields, initialRecipe},
      {onSuccess: exitWithUndo(t('myFoods.saved', {name: fields.name}))},
    );
  });
  const handleDelete = () =>
    deleteRecipe.mutate(recipeId, {
      onSuccess: exitWithUndo(t('entry.deleted', {name: initialRecipe.name})),
    });
  const handleAdd = item => {
    fieldArray.append(item, {shouldFocus: false});
    setIsAdding(false);
  };

  return (
    <Screen
      header={
        <StackHeader
          title={t(initialRecipe ? 'recipe.editTitle' : 'recipe.newTitle')}
          onClose={navigation.goBack}
        />
      }
      footer={
        <EditActions
          saveMutation={saveRecipe}
          deleteMutation={deleteRecipe}
          onSave={handleSave}
          onDelete={initialRecipe ? handleDelete : null}
        />
      }>
      <ServingCard control={control} />
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('recipe.name')}
          placeholder={t('recipe.namePlaceholder')}
          bounds={fieldBounds.Recipe.name}
          isRequired
        />
        <StepperField
          control={control}
          name="servingCount"
          label={t('recipe.servings')}
          unit={FIXED_UNITS.count}
          bounds={fieldBounds.Recipe.servingCount}
          step={1}
          validate={validateServingCount}
          isRequired
        />
      </Card>
      <Card>
        <FieldFrame
          label={t('recipe.ingredients')}
          hint={t('recipe.ingredientsHint')}
          error={formState.errors.items?.root}>
          <ItemList control={control} fieldArray={fieldArray} />
          <Button
            isCompact
            variant="secondary"
            icon={Plus}
            label={t('recipe.addIngredient')}
            onPress={() => setIsAdding(true)}
          />
        </FieldFrame>
      </Card>
      {isAdding ? <IngredientSheet onAdd={handleAdd} onClose={() => setIsAdding(false)} /> : null}
      {isExiting ? null : <DiscardGuard control={control} />}
    </Screen>
  );
}
