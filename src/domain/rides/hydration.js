import {clamp, sumValues} from '../statistics';
import {roundToDecimals} from '../units';

export const MAX_RISK_PCT = 95;
export const MAX_SODIUM_MG_PER_HOUR = 1200;
export const MAX_MAGNESIUM_MG = 350;
export const SWEAT_SODIUM_MG_PER_L = {light: 500, average: 800, salty: 1200};
export const REPLACED_LOSS_RATIO = 0.8;

export const SWEAT_MODEL = {referenceTempC: 20, risePerDegree: 0.03, risePerIntensityStep: 0.1};
export const RISK_POINTS = {perLitre: 10, perIntensityStep: 5, highHumidity: 10, lowRecovery: 15};
export const RISK_LEVELS = [
  {level: 'low', minPct: 0},
  {level: 'moderate', minPct: 30},
  {level: 'high', minPct: 60},
];

export const MAX_FLUID_ML_PER_HOUR = 1400;
export const POTASSIUM_MG_PER_L = 200;
export const MAGNESIUM_MG_PER_L = 50;
export const HIGH_HUMIDITY_PCT = 70;
export const LOW_RECOVERY_SCORE = 45;
export const LATE_CAP = {
  startMin: 180,
  measuredStartMin: 480,
  mlPerHour: 900,
  coldMlPerHour: 600,
  coldBelowC: 10,
  mlPerKg: 12,
};

/** Rounds half up after removing floating-point error, so that 29.499999999999996 gives 30. */
function roundHalfUp(value) {
  return Math.round(roundToDecimals(value, 6));
}

export function calculateHeatFactor(tempC) {
  return 1 + SWEAT_MODEL.risePerDegree * Math.max(0, tempC - SWEAT_MODEL.referenceTempC);
}

/** Returns the multiplier of the profile's sweat rate, which is 1 at 20 °C and intensity 3. */
export function calculateSweatFactor({tempC, intensity}) {
  return calculateHeatFactor(tempC) * (0.7 + SWEAT_MODEL.risePerIntensityStep * intensity);
}

function calculateCrampRisk({fluidLossL, intensity, humidityPct, lastRecoveryScore}) {
  const isRecoveryLow = lastRecoveryScore != null && lastRecoveryScore < LOW_RECOVERY_SCORE;
  const riskPoints = {
    sweat: roundHalfUp(RISK_POINTS.perLitre * fluidLossL),
    intensity: RISK_POINTS.perIntensityStep * intensity,
    humidity: humidityPct > HIGH_HUMIDITY_PCT ? RISK_POINTS.highHumidity : 0,
    recovery: isRecoveryLow ? RISK_POINTS.lowRecovery : 0,
  };
  const riskPct = clamp(sumValues(Object.values(riskPoints)), 0, MAX_RISK_PCT);
  const {level} = RISK_LEVELS.findLast(({minPct}) => riskPct >= minPct);
  return {riskPct, level, riskPoints};
}

/** Lists the caps as `{startMin, mlPerHour}`. The later, lower one prevents hyponatraemia. */
function listFluidCaps({tempC, weightKg, isSweatRateMeasured}) {
  const mlPerHour = Math.min(
    tempC < LATE_CAP.coldBelowC ? LATE_CAP.coldMlPerHour : LATE_CAP.mlPerHour,
    Math.floor(LATE_CAP.mlPerKg * (weightKg ?? Infinity)),
  );
  return [
    {startMin: 0, mlPerHour: MAX_FLUID_ML_PER_HOUR},
    {startMin: isSweatRateMeasured ? LATE_CAP.measuredStartMin : LATE_CAP.startMin, mlPerHour},
  ];
}

/** Rounds each of `parts` so that their sum is the rounded sum of the unrounded ones. */
export function roundParts(parts) {
  const getRunningTotal = count => roundHalfUp(sumValues(parts.slice(0, count)));
  return parts.map((_, index) => getRunningTotal(index + 1) - getRunningTotal(index));
}

function calculateIntake({fluidLossL, plannedMin, sodiumMgPerL, fluidCaps}) {
  const periods = Array.from({length: Math.ceil(plannedMin / 60)}, (_, index) => ({
    startMin: index * 60,
    endMin: Math.min((index + 1) * 60, plannedMin),
  }));
  const limitAmount = (amount, maxPerHour, {startMin, endMin}) =>
    Math.min(amount, Math.floor((maxPerHour * (endMin - startMin)) / 60));

  const uncappedFluidMl = REPLACED_LOSS_RATIO * fluidLossL * 1000;
  const fluidParts = roundParts(
    periods.map(period =>
      limitAmount(
        (uncappedFluidMl * (period.endMin - period.startMin)) / plannedMin,
        fluidCaps.findLast(cap => period.startMin >= cap.startMin).mlPerHour,
        period,
      ),
    ),
  );
  const fluidL = sumValues(fluidParts) / 1000;
  const listDosesMg = (mgPerL, maxMgPerHour = Infinity) =>
    roundParts(
      periods.map((period, index) =>
        limitAmount((mgPerL * fluidParts[index]) / 1000, maxMgPerHour, period),
      ),
    );
  const partsByField = Object.entries({
    fluidMl: fluidParts,
    sodiumMg: listDosesMg(sodiumMgPerL, MAX_SODIUM_MG_PER_HOUR),
    potassiumMg: listDosesMg(POTASSIUM_MG_PER_L),
    magnesiumMg: listDosesMg(Math.min(MAGNESIUM_MG_PER_L, MAX_MAGNESIUM_MG / fluidL)),
  });
  const mapParts = getAmount =>
    Object.fromEntries(partsByField.map(([field, parts]) => [field, getAmount(parts)]));

  const totals = mapParts(sumValues);
  const uncappedMlPerHour = roundHalfUp((uncappedFluidMl * 60) / plannedMin);
  const appliedFluidCaps = fluidCaps.filter(
    ({startMin, mlPerHour}) => plannedMin > startMin && uncappedMlPerHour > mlPerHour,
  );
  return {
    ...totals,
    hours: periods.map((period, index) => ({...period, ...mapParts(parts => parts[index])})),
    appliedFluidCaps,
    isFluidCapped: appliedFluidCaps.length > 0,
    isSodiumCapped: roundHalfUp(sodiumMgPerL * fluidL) > totals.sodiumMg,
    isMagnesiumCapped: roundHalfUp(MAGNESIUM_MG_PER_L * fluidL) > totals.magnesiumMg,
  };
}

/**
 * Returns the loss, the risk, the intake totals and their split into `hours`, which sum to them
 * exactly. The caps limit intake only: `fluidLossL` and `riskPct` are calculated without them.
 */
export function calculateHydrationPlan({
  sweatRateLph,
  plannedMin,
  intensity,
  tempC,
  humidityPct,
  lastRecoveryScore,
  weightKg,
  isSweatRateMeasured,
  sodiumMgPerL,
}) {
  const sweatFactor = calculateSweatFactor({tempC, intensity});
  const fluidLossL = roundToDecimals(sweatRateLph * (plannedMin / 60) * sweatFactor, 6);
  return {
    fluidLossL,
    ...calculateCrampRisk({fluidLossL, intensity, humidityPct, lastRecoveryScore}),
    ...calculateIntake({
      fluidLossL,
      plannedMin,
      sodiumMgPerL: sodiumMgPerL ?? SWEAT_SODIUM_MG_PER_L.average,
      fluidCaps: listFluidCaps({tempC, weightKg, isSweatRateMeasured}),
    }),
  };
}
