import fieldBounds from '../fieldBounds.json';
import {buildCreateChange, buildUpdateChanges} from '../records/recordChanges';
import {getRecordFields} from '../records/recordFields';

const PRODUCT_KINDS = fieldBounds.FuelProduct.kind.values;
const DISSOLVED_KINDS = ['mix', 'tablet'];
const GENERIC_PRODUCTS = [
  {id: 'generic:mix', kind: 'mix', carbsG: 20, sodiumMg: 300, potassiumMg: 75, magnesiumMg: 10},
  {id: 'generic:gel', kind: 'gel', carbsG: 25, sodiumMg: 50},
  {id: 'generic:bar', kind: 'bar', carbsG: 30, proteinG: 3, fatG: 4, sodiumMg: 100},
  {
    id: 'generic:tablet',
    kind: 'tablet',
    carbsG: 0,
    sodiumMg: 300,
    potassiumMg: 75,
    magnesiumMg: 10,
  },
];

/** Returns the kind of `product`, or 'food' for a kind from a newer release. */
export function getProductKind({kind}) {
  return PRODUCT_KINDS.includes(kind) ? kind : 'food';
}

/** Whether `product` is a generic one without a record, which cannot be deleted. */
export function isBuiltInProduct(product) {
  return GENERIC_PRODUCTS.includes(product);
}

export function isDissolved(product) {
  return DISSOLVED_KINDS.includes(product.kind);
}

/** Lists `storedProducts` by kind, with a generic product for each kind that they lack. */
export function listProducts(storedProducts) {
  const genericProducts = GENERIC_PRODUCTS.filter(
    ({id, kind}) => !storedProducts.some(product => product.kind === kind || product.id === id),
  );
  return [...storedProducts, ...genericProducts].sort(
    (first, second) =>
      PRODUCT_KINDS.indexOf(first.kind) - PRODUCT_KINDS.indexOf(second.kind) ||
      (first.name ?? '').localeCompare(second.name ?? ''),
  );
}

/** Sets `fields` of a stored, generic or new product. A generic one is stored by its first edit. */
export function buildProductChanges({snapshot, productId, fields}) {
  const storedProduct = snapshot.getRecord('fuelProducts', productId);
  if (storedProduct) {
    return buildUpdateChanges('fuelProducts', storedProduct, fields);
  }
  const genericFields = getRecordFields(GENERIC_PRODUCTS.find(({id}) => id === productId));
  return [buildCreateChange('fuelProducts', productId, {...genericFields, ...fields})];
}
