import {useMutation} from '@tanstack/react-query';
import {convertFoodResponse, isTypedProduct} from '../../../domain/food/foods';
import {findSavedFood} from '../../../domain/food/savedFoods';
import {useAccount} from '../useAccount';
import {useServices} from '../useServices';

/**
 * A mutation that takes a GTIN-14 and resolves to its food. A saved food comes first, unless the
 * rider typed it and the server has the product, which then carries it as `typedFood`.
 */
export function useBarcodeLookup() {
  const {api, records} = useAccount();
  const {haptics} = useServices();

  async function fetchProduct(barcode) {
    const response = await api.get('/food/barcode/{code}', {params: {path: {code: barcode}}});
    // The server may answer with an equivalent GTIN; the next scan looks up the scanned one.
    return {...convertFoodResponse(response, 'barcode'), barcode};
  }

  return useMutation({
    async mutationFn(barcode) {
      haptics.playTick();
      await records.waitUntilFullyLoaded();
      const savedFood = findSavedFood(records.state.getState().snapshot, {barcode});
      if (!savedFood) {
        return fetchProduct(barcode);
      }
      return isTypedProduct(savedFood)
        ? fetchProduct(barcode).then(
            product => ({...product, typedFood: savedFood}),
            () => savedFood,
          )
        : {...savedFood, source: 'barcode'};
    },
  });
}
