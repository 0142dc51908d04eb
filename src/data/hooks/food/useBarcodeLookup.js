import {useMutation} from '@tanstack/react-query';
import {convertFoodResponse} from '../../../domain/food/foods';
import {findSavedFood} from '../../../domain/food/savedFoods';
import {useAccount} from '../useAccount';
import {useServices} from '../useServices';

/** A mutation that takes a GTIN-14 and resolves to its food. The rider's saved food comes first. */
export function useBarcodeLookup() {
  const {api, records} = useAccount();
  const {haptics} = useServices();
  return useMutation({
    async mutationFn(barcode) {
      haptics.playTick();
      await records.waitUntilFullyLoaded();
      const savedFood = findSavedFood(records.state.getState().snapshot, {barcode});
      if (savedFood) {
        return {...savedFood, source: 'barcode'};
      }
      const response = await api.get('/food/barcode/{code}', {params: {path: {code: barcode}}});
      // The server may answer with an equivalent GTIN; the next scan looks up the scanned one.
      return {...convertFoodResponse(response, 'barcode'), barcode};
    },
  });
}
