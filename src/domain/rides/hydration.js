import {clamp, sumValues} from '../statistics';
import {roundToDecimals} from '../units';

export const MAX_RISK_PCT = 95;
export const MAX_FLUID_ML_PER_HOUR = 1400;
export const MAX_MAGNESIUM_MG = 350;
export const RISK_LEVELS = [
  {level: 'low', minPct: 0},
  {level: 'moderate', minPct: 30},
  {level: 'high', minPct: 60},
];

const REPLACED_LOSS_RATIO = 0.8;
const SODIUM_MG_PER_L = 800;
const POTASSIUM_MG_PER_L = 200;
const MAGNESIUM_MG_PER_L = 50;
const HIGH_HUMIDITY_PCT = 70;
const LOW_RECOVERY_SCORE = 45;

/** Rounds half up after removing floating-point error, so that 29.499999999999996 gives 30. */
function roundHalfUp(value) {
  return Math.round(roundToDecimals(value, 6));
}

/** Returns the multiplier of the profile's sweat rate, which is 1 at 20 °C and intensity 3. */
export function calculateSweatFactor({tempC, intensity}) {
  return (1 + 0.03 * Math.max(0, tempC - 20)) * (0.7 + 0.1 * intensity);
}

function calculateCrampRisk({fluidLossL, intensity, humidityPct, lastRecoveryScore}) {
  const riskPoints = {
    sweat: roundHalfUp(10 * fluidLossL),
    intensity: 5 * intensity,
    humidity: humidityPct > HIGH_HUMIDITY_PCT ? 10 : 0,
    recovery: lastRecoveryScore != null && lastRecoveryScore < LOW_RECOVERY_SCORE ? 15 : 0,
  };
  const riskPct = clamp(sumValues(Object.values(riskPoints)), 0, MAX_RISK_PCT);
  const {level} = RISK_LEVELS.findLast(({minPct}) => riskPct >= minPct);
  return {riskPct, level, riskPoints};
}

function calculateIntake({fluidLossL, plannedMin}) {
  const uncappedFluidMl = roundHalfUp(REPLACED_LOSS_RATIO * fluidLossL * 1000);
  const fluidMl = Math.min(uncappedFluidMl, Math.floor((MAX_FLUID_ML_PER_HOUR * plannedMin) / 60));
  const calculateDoseMg = mgPerL => roundHalfUp((mgPerL * fluidMl) / 1000);
  const uncappedMagnesiumMg = calculateDoseMg(MAGNESIUM_MG_PER_L);
  return {
    fluidMl,
    sodiumMg: calculateDoseMg(SODIUM_MG_PER_L),
    potassiumMg: calculateDoseMg(POTASSIUM_MG_PER_L),
    magnesiumMg: Math.min(uncappedMagnesiumMg, MAX_MAGNESIUM_MG),
    isFluidCapped: uncappedFluidMl > fluidMl,
    isMagnesiumCapped: uncappedMagnesiumMg > MAX_MAGNESIUM_MG,
  };
}

/** The caps limit intake only: `fluidLossL` and `riskPct` are calculated without them. */
export function calculateHydrationPlan({
  sweatRateLph,
  plannedMin,
  intensity,
  tempC,
  humidityPct,
  lastRecoveryScore,
}) {
  const sweatFactor = calculateSweatFactor({tempC, intensity});
  const fluidLossL = roundToDecimals(sweatRateLph * (plannedMin / 60) * sweatFactor, 6);
  return {
    fluidLossL,
    ...calculateCrampRisk({fluidLossL, intensity, humidityPct, lastRecoveryScore}),
    ...calculateIntake({fluidLossL, plannedMin}),
  };
}
