import {MIN_LOGGED_DAY_COUNT, MIN_WEIGH_IN_COUNT} from '../../domain/food/expenditure';
import {
  ACTIVITY_FACTOR,
  FAT_ENERGY_FRACTION,
  GOAL_KCAL,
  MAX_EXPENDITURE_DEVIATION,
  MIN_TARGET_KCAL,
  PROTEIN_G_PER_KG,
  RIDE_KCAL_PER_MIN,
} from '../../domain/food/targets';
import {KCAL_PER_BODY_KG, MAX_WEEKLY_RATE_FRACTION} from '../../domain/food/weightGoal';
import {MAX_ADJUSTMENT_KCAL, STEP_KCAL} from '../../domain/food/weightTrend';
import {CARBS_G_PER_KG, LONG_RACE_MIN} from '../../domain/fuel/carbLoading';
import {
  CARBS_G_PER_HOUR,
  DEFAULT_LONG_RIDE_CARBS_G_PER_HOUR,
  PRE_RIDE_PER_KG,
  RECOVERY_PER_KG,
  RECOVERY_RIDE_MIN,
} from '../../domain/fuel/carbohydrate';
import {MAX_DURATION_DIFFERENCE_PCT} from '../../domain/fuel/crampHistory';
import {MAX_CARBS_G_PER_HOUR} from '../../domain/fuel/packList';
import {EFFORTS_BY_WORKOUT_KIND, INTERVAL_EFFORT} from '../../domain/load/activityLoad';
import {MIN_BASELINE_READING_COUNT} from '../../domain/readiness/bodyTrends';
import {
  BAND_MINIMUMS,
  MAX_HEART_RATE_POINTS,
  POINTS_PER_BPM,
  SUB_SCORE_WEIGHTS,
} from '../../domain/readiness/score';
import {BASELINE_DAY_COUNT, MEAN_DAY_COUNT} from '../../domain/readiness/scoreInputs';
import {WATER_ML_PER_KG} from '../../domain/readiness/water';
import {MIN_DURATION_MIN, MIN_DURATION_OUTSIDE_PLAN_MIN} from '../../domain/recordings/matching';
import {
  HIGH_HUMIDITY_PCT,
  LATE_CAP,
  LOW_RECOVERY_SCORE,
  MAGNESIUM_MG_PER_L,
  MAX_FLUID_ML_PER_HOUR,
  MAX_MAGNESIUM_MG,
  MAX_RISK_PCT,
  MAX_SODIUM_MG_PER_HOUR,
  POTASSIUM_MG_PER_L,
  REPLACED_LOSS_RATIO,
  SWEAT_SODIUM_MG_PER_L,
} from '../../domain/rides/hydration';
import {DELOAD_VOLUME_RATIO} from '../../domain/season/weeklyHours';
import {MAX_INCREMENT_RATIO, REDUCTION_FACTOR} from '../../domain/strength/progression';
import {ML_PER_FLUID_OUNCE} from '../../domain/units';
import {formatNumber} from '../../i18n/format';

const toFluidOunces = volumeMl => Math.round(volumeMl / ML_PER_FLUID_OUNCE);

const VALUES_BY_TOPIC = {
  score: {
    push: BAND_MINIMUMS.push,
    steady: BAND_MINIMUMS.steady,
    sleepPct: 100 * SUB_SCORE_WEIGHTS.sleep,
    recoveryPct: 100 * SUB_SCORE_WEIGHTS.recovery,
    hydrationPct: 100 * SUB_SCORE_WEIGHTS.hydration,
    nutritionPct: 100 * SUB_SCORE_WEIGHTS.nutrition,
    baselineDayCount: BASELINE_DAY_COUNT,
    pointsPerBpm: POINTS_PER_BPM,
    maxHeartRatePoints: MAX_HEART_RATE_POINTS,
    waterMlPerKg: WATER_ML_PER_KG,
    meanDayCount: MEAN_DAY_COUNT,
  },
  recommendation: {minReadingCount: MIN_BASELINE_READING_COUNT},
  load: {
    intervalEffort: INTERVAL_EFFORT,
    strengthEffort: EFFORTS_BY_WORKOUT_KIND.strength,
    cardioEffort: EFFORTS_BY_WORKOUT_KIND.cardio,
    mobilityEffort: EFFORTS_BY_WORKOUT_KIND.mobility,
  },
  crampRisk: {
    highHumidityPct: HIGH_HUMIDITY_PCT,
    lowRecoveryScore: LOW_RECOVERY_SCORE,
    maxRiskPct: MAX_RISK_PCT,
  },
  hydration: {
    replacedPct: 100 * REPLACED_LOSS_RATIO,
    capMl: MAX_FLUID_ML_PER_HOUR,
    capFlOz: toFluidOunces(MAX_FLUID_ML_PER_HOUR),
    lateCapMl: LATE_CAP.mlPerHour,
    lateCapFlOz: toFluidOunces(LATE_CAP.mlPerHour),
    coldCapMl: LATE_CAP.coldMlPerHour,
    coldCapFlOz: toFluidOunces(LATE_CAP.coldMlPerHour),
    capMlPerKg: LATE_CAP.mlPerKg,
    averageSodiumMg: SWEAT_SODIUM_MG_PER_L.average,
    potassiumMg: POTASSIUM_MG_PER_L,
    magnesiumMg: MAGNESIUM_MG_PER_L,
    lightSodiumMg: SWEAT_SODIUM_MG_PER_L.light,
    saltySodiumMg: SWEAT_SODIUM_MG_PER_L.salty,
    maxSodiumMg: MAX_SODIUM_MG_PER_HOUR,
    maxMagnesiumMg: MAX_MAGNESIUM_MG,
  },
  fuel: {
    preRideCarbsG: PRE_RIDE_PER_KG.carbsG,
    preRideFluidMl: PRE_RIDE_PER_KG.fluidMl,
    mediumCarbsG: CARBS_G_PER_HOUR.medium,
    longCarbsG: DEFAULT_LONG_RIDE_CARBS_G_PER_HOUR,
    easyCarbsG: CARBS_G_PER_HOUR.easy,
    recoveryRideMin: RECOVERY_RIDE_MIN,
    recoveryCarbsG: RECOVERY_PER_KG.carbsG,
    recoveryProteinG: RECOVERY_PER_KG.proteinG,
    maxCarbsG: MAX_CARBS_G_PER_HOUR,
    durationDifferencePct: MAX_DURATION_DIFFERENCE_PCT,
    longRaceMin: LONG_RACE_MIN,
    loadingCarbsG: CARBS_G_PER_KG,
  },
  targets: {
    activityFactor: ACTIVITY_FACTOR,
    rideKcalPerMin: RIDE_KCAL_PER_MIN,
    deficitKcal: -GOAL_KCAL.lose,
    surplusKcal: GOAL_KCAL.gain,
    maxWeeklyRatePct: 100 * MAX_WEEKLY_RATE_FRACTION,
    kcalPerBodyKg: KCAL_PER_BODY_KG,
    stepKcal: STEP_KCAL,
    maxAdjustmentKcal: MAX_ADJUSTMENT_KCAL,
    minLoggedDayCount: MIN_LOGGED_DAY_COUNT,
    minWeighInCount: MIN_WEIGH_IN_COUNT,
    maxDeviationPct: 100 * MAX_EXPENDITURE_DEVIATION,
    proteinGPerKg: PROTEIN_G_PER_KG,
    fatPct: 100 * FAT_ENERGY_FRACTION,
    minKcal: MIN_TARGET_KCAL,
  },
  season: {deloadPct: 100 * (1 - DELOAD_VOLUME_RATIO)},
  strength: {
    maxIncrementPct: 100 * MAX_INCREMENT_RATIO,
    reductionPct: 100 * (1 - REDUCTION_FACTOR),
  },
  recordings: {
    minDurationMin: MIN_DURATION_MIN,
    minDurationOutsidePlanMin: MIN_DURATION_OUTSIDE_PLAN_MIN,
  },
};

/** Returns the formatted domain constants that the texts of `topicName` in formulas.json interpolate. */
export function getFormulaValues(topicName) {
  const entries = Object.entries(VALUES_BY_TOPIC[topicName] ?? {});
  return Object.fromEntries(entries.map(([name, value]) => [name, formatNumber(value, 1)]));
}
