import {useTranslation} from 'react-i18next';
import {MACRO_NAMES} from '../../domain/food/nutrients';
import {formatNumber, MISSING_VALUE_TEXT} from '../../i18n/format';
import {Stat, StatGroup} from '../Stat';
import {useIsCompactWindow} from '../useIsCompactWindow';

/** Shows dashes when `nutrients` is null. */
export function NutrientStats({nutrients}) {
  const {t} = useTranslation('food');
  const variant = useIsCompactWindow() ? 'numeralSmall' : 'title';
  return (
    <StatGroup>
      {['kcal', ...MACRO_NAMES].map(name => (
        <Stat
          key={name}
          variant={variant}
          label={t(`nutrients.${name}`)}
          unit={name === 'kcal' ? null : 'g'}
          value={
            nutrients
              ? formatNumber(nutrients[name], nutrients[name] < 10 ? 1 : 0)
              : MISSING_VALUE_TEXT
          }
        />
      ))}
    </StatGroup>
  );
}
