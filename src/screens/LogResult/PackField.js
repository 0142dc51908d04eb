import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ChoiceField} from '../../components/form/ChoiceField';
import {describePack, listShareOptions} from '../../components/fuel/fuelText';
import {useUnits} from '../../data/hooks/useRiderProfile';

/** Binds `packShare`, a key of PACK_SHARES. `pack` is the result of summarizePack. */
export function PackField({control, pack}) {
  const {t} = useTranslation('fuel');
  const units = useUnits();
  return (
    <Card>
      <ChoiceField
        control={control}
        name="packShare"
        label={t('intake.question')}
        hint={describePack(pack, units)}
        options={listShareOptions()}
      />
    </Card>
  );
}
