import {t} from 'i18next';
import {sumItems} from '../../domain/fuel/packList';
import {PACK_SHARES} from '../../domain/fuel/packLog';
import {getProductKind} from '../../domain/fuel/products';
import {formatQuantity, joinDetails} from '../../i18n/format';
import {getRideTitle} from '../rides/rideText';

/** Formats as "750 ml", "1.25 L" or "25 fl oz". */
export function formatFluidVolume(volumeMl, units) {
  const isInLitres = units.system === 'metric' && volumeMl >= 1000;
  return formatQuantity(volumeMl, isInLitres ? {...units.largeVolume, decimals: 2} : units.volume);
}

/** Formats a volume as precisely as a bottle can be filled: 347 ml is "350 ml", 2,080 ml "2.1 L". */
export function formatRoundedVolume(volumeMl, units) {
  const stepMl = volumeMl < 1000 ? 10 : 100;
  const roundedMl = Math.round(volumeMl / stepMl) * stepMl;
  return formatFluidVolume(units.system === 'metric' ? roundedMl : volumeMl, units);
}

export function roundMealGrams(grams) {
  return Math.round(grams / 5) * 5;
}

/** Lists the amounts of a meal from getDayFuel. */
export function listMealAmounts({carbsG, proteinG, fluidMl}, units) {
  const formatGrams = (name, grams = 0) => {
    const roundedGrams = roundMealGrams(grams);
    return roundedGrams > 0 && t(`fuel:amounts.${name}`, {grams: roundedGrams});
  };
  return [
    formatGrams('carbs', carbsG),
    formatGrams('protein', proteinG),
    fluidMl && t('fuel:amounts.fluid', {volume: formatRoundedVolume(fluidMl, units)}),
  ].filter(Boolean);
}

/** Returns the name of a generic product too. */
export function getProductName(product) {
  return product.name ?? t(`fuel:kinds.${getProductKind(product)}.genericName`);
}

/** Formats an item of a pack list as "3 scoops", or with a product's own name as "2 × Cola gel". */
export function formatItem({product, count}) {
  const kind = getProductKind(product);
  return product.name
    ? t('fuel:amounts.product', {context: kind, count, name: product.name})
    : t(`fuel:kinds.${kind}.count`, {count});
}

export function listPackAmounts({fluidMl, items}, units) {
  return [formatRoundedVolume(fluidMl, units), ...items.map(formatItem)];
}

/** Lists the fluid and items of `pit`, and its carbohydrate in grams if no item provides any. */
export function listPitAmounts(pit, units) {
  const carbsG = sumItems(pit.items, 'carbsG') > 0 ? 0 : pit.carbsG;
  return [...listPackAmounts(pit, units), ...listMealAmounts({carbsG}, units)];
}

/** Describes the result of summarizePack. */
export function describePack({fluidMl, carbsG, pitMin}, units) {
  return joinDetails(
    t('fuel:amounts.fluid', {volume: formatRoundedVolume(fluidMl, units)}),
    carbsG && t('fuel:amounts.carbs', {grams: carbsG}),
    pitMin && t('fuel:intake.withPits'),
  );
}

/** Returns the name of the food entry for the pack of `ride`. */
export function getPackEntryName(ride) {
  return t('fuel:intake.entryName', {title: getRideTitle(ride)});
}

export function listShareOptions() {
  return Object.keys(PACK_SHARES).map(value => ({value, label: t(`fuel:intake.shares.${value}`)}));
}
