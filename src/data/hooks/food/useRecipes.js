import {toLocalDate} from '../../../domain/dates';
import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChanges,
} from '../../../domain/records/recordChanges';
import {useRecordMutation} from '../useRecordMutation';

/**
 * A mutation that takes `{recipeId, fields, initialRecipe?}`. Only the fields that differ from
 * `initialRecipe` are written, unless the recipe is new or was deleted on another phone.
 */
export function useSaveRecipe() {
  return useRecordMutation(({recipeId, fields, initialRecipe}, snapshot) => {
    const datedFields = {...fields, editDate: toLocalDate(Date.now())};
    return initialRecipe && snapshot.getRecord('recipes', recipeId)
      ? buildUpdateChanges('recipes', initialRecipe, datedFields)
      : [buildCreateChange('recipes', recipeId, datedFields)];
  });
}

/** A mutation that takes the recipe's id. Its entries stay. */
export function useDeleteRecipe() {
  return useRecordMutation(recipeId => [buildDeleteChange('recipes', recipeId)]);
}
