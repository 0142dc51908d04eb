import {searchSavedFoods} from '../../../domain/food/foodSearch';
import {buildProductChanges, listProducts} from '../../../domain/fuel/products';
import {buildDeleteChange} from '../../../domain/records/recordChanges';
import {useRecordMutation} from '../useRecordMutation';
import {useRecords} from '../useRecords';

const MAX_FOOD_COUNT = 20;

/** Returns the rider's own and the generic products, the excluded ones too. */
export function useProducts() {
  return useRecords(snapshot => listProducts(snapshot.listAll('fuelProducts')));
}

/** Returns the saved foods that match `query`, as sources for a new product. */
export function useSavedFoodMatches(query) {
  return useRecords(snapshot => searchSavedFoods(snapshot, query).slice(0, MAX_FOOD_COUNT));
}

/** A mutation that takes `{productId, fields}`. */
export function useSaveProduct() {
  return useRecordMutation((variables, snapshot) => buildProductChanges({snapshot, ...variables}));
}

/** A mutation that takes the product's id. */
export function useDeleteProduct() {
  return useRecordMutation(productId => [buildDeleteChange('fuelProducts', productId)]);
}
