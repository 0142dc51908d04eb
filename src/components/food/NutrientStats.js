import {useTranslation} from 'react-i18next';
import {MACRO_NAMES} from '../../domain/nutrients';
import {formatNumber} from '../../i18n/format';
import {Stat, StatRow} from '../Stat';

export function NutrientStats({nutrients}) {
  const {t} = useTranslation('food');
  return (
    <StatRow>
      <Stat
        variant="numeralSmall"
        label={t('nutrients.kcal')}
        value={formatNumber(nutrients.kcal)}
      />
      {MACRO_NAMES.map(name => (
        <Stat
          key={name}
          variant="numeralSmall"
          label={t(`nutrients.${name}`)}
          unit="g"
          value={formatNumber(nutrients[name], nutrients[name] < 10 ? 1 : 0)}
        />
      ))}
    </StatRow>
  );
}
