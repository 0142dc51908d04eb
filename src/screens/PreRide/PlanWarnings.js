import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {MAX_FLUID_ML_PER_HOUR, MAX_MAGNESIUM_MG} from '../../domain/rides/hydration';
import {calculateFluidDeficit} from '../../domain/rides/intakeSchedule';
import {formatNumber, formatQuantity} from '../../i18n/format';

export function PlanWarnings({plan}) {
  const {t} = useTranslation('rides');
  const {weightKg} = useRiderProfile();
  const units = useUnits();

  const deficit = calculateFluidDeficit(plan, weightKg);
  const capMessages = [
    plan.isFluidCapped &&
      t('warnings.fluidCap', {limit: formatQuantity(MAX_FLUID_ML_PER_HOUR, units.volume)}),
    plan.isMagnesiumCapped &&
      t('warnings.magnesiumCap', {limit: formatQuantity(MAX_MAGNESIUM_MG, units.milligrams)}),
  ].filter(Boolean);

  return (
    <>
      {capMessages.length > 0 ? (
        <Banner message={[...capMessages, t('warnings.capAdvice')].join(' ')} />
      ) : null}
      {deficit.isExcessive ? (
        <Banner
          icon={TriangleAlert}
          color="danger"
          message={t('warnings.deficit', {
            volume: formatQuantity(deficit.volumeMl, units.largeVolume),
            percent: formatNumber(deficit.bodyWeightPct, 1),
          })}
        />
      ) : null}
    </>
  );
}
