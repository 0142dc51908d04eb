import {t} from 'i18next';
import {formatQuantity} from '../../i18n/format';

/** Formats as "750 ml", "1.25 L" or "25 fl oz". */
export function formatVolume(volumeMl, units) {
  const isInLitres = units.system === 'metric' && volumeMl >= 1000;
  return formatQuantity(volumeMl, isInLitres ? {...units.largeVolume, decimals: 2} : units.volume);
}

/** Formats a volume as precisely as a bottle can be filled: 347 ml is "350 ml", 2,080 ml "2.1 L". */
export function formatRoundedVolume(volumeMl, units) {
  const stepMl = volumeMl < 1000 ? 10 : 100;
  const roundedMl = Math.round(volumeMl / stepMl) * stepMl;
  return formatVolume(units.system === 'metric' ? roundedMl : volumeMl, units);
}

/** Lists the amounts of a meal or a pit from getDayFuel, with grams to the nearest 5. */
export function listMealAmounts({carbsG, proteinG, fluidMl}, units) {
  const formatGrams = (name, grams = 0) => {
    const roundedGrams = Math.round(grams / 5) * 5;
    return roundedGrams > 0 && t(`fuel:amounts.${name}`, {grams: roundedGrams});
  };
  return [
    formatGrams('carbs', carbsG),
    formatGrams('protein', proteinG),
    fluidMl && t('fuel:amounts.fluid', {volume: formatRoundedVolume(fluidMl, units)}),
  ].filter(Boolean);
}
