import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatGrams} from '../../components/food/foodText';
import {NutrientStats} from '../../components/food/NutrientStats';
import {HeroCard} from '../../components/HeroCard';
import {Text} from '../../components/Text';
import {calculateItemNutrients, isValidAmount} from '../../domain/food/foods';
import {calculateServing} from '../../domain/food/recipes';
import {joinDetails} from '../../i18n/format';

export function ServingCard({control}) {
  const {t} = useTranslation('food');
  const [items, servingCount] = useWatch({control, name: ['items', 'servingCount']});
  const serving = calculateServing(items, servingCount);
  const isValid = isValidAmount(serving.grams);
  return (
    <HeroCard>
      <Text variant="overline" color="secondaryText">
        {joinDetails(
          t('recipe.perServing'),
          isValid ? formatGrams(Math.round(serving.grams)) : null,
        )}
      </Text>
      <NutrientStats nutrients={isValid ? calculateItemNutrients(serving) : null} />
    </HeroCard>
  );
}
