import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {formatRoundedVolume} from '../../components/fuel/fuelText';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {MAX_MAGNESIUM_MG, MAX_SODIUM_MG_PER_HOUR} from '../../domain/rides/hydration';
import {calculateFluidDeficit} from '../../domain/rides/intakeSchedule';
import {formatDuration, formatNumber, formatQuantity} from '../../i18n/format';

// The sweat formula has no ceiling, and a larger deficit is not physically plausible.
const MAX_STATED_DEFICIT_PCT = 10;

/** Names the caps that apply and an excessive fluid deficit, followed by one piece of advice. */
export function PlanWarnings({ride, plan}) {
  const {t} = useTranslation('fuel');
  const units = useUnits();

  const deficit = calculateFluidDeficit(plan, plan.weightKg);
  const formatLimit = limitMg => ({limit: formatQuantity(limitMg, units.milligrams)});
  const findings = [
    ...plan.appliedFluidCaps.map(({startMin, mlPerHour}) =>
      t(startMin > 0 ? 'warnings.lateFluidCap' : 'warnings.fluidCap', {
        limit: formatQuantity(mlPerHour, units.volume),
        duration: formatDuration(startMin),
      }),
    ),
    plan.isSodiumCapped && t('warnings.sodiumCap', formatLimit(MAX_SODIUM_MG_PER_HOUR)),
    plan.isMagnesiumCapped && t('warnings.magnesiumCap', formatLimit(MAX_MAGNESIUM_MG)),
    deficit.isExcessive &&
      t('warnings.deficit', {
        volume: formatRoundedVolume(deficit.volumeMl, units),
        percent: formatNumber(Math.min(deficit.bodyWeightPct, MAX_STATED_DEFICIT_PCT), 1),
        context: deficit.bodyWeightPct > MAX_STATED_DEFICIT_PCT ? 'severe' : undefined,
      }),
  ].filter(Boolean);

  return findings.length > 0 ? (
    <Banner
      {...(deficit.isExcessive && {icon: TriangleAlert, color: 'danger'})}
      message={t('warnings.advice', {
        context: plan.heat?.level === 'extreme' ? 'extreme' : ride.type,
      })}
      detail={findings.join(' ')}
    />
  ) : null;
}
