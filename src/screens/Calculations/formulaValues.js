import {
  INTENSITY_THRESHOLDS_PCT,
  MAX_HEART_RATE,
  RECENT_DAY_COUNT,
} from '../../domain/connections/heartRateIntensity';
import {HOUR_MS, MINUTE_MS} from '../../domain/dates';
import {
  MAX_STEP_KCAL,
  MIN_LOGGED_DAY_COUNT,
  MIN_WEIGH_IN_COUNT,
} from '../../domain/food/expenditure';
import {
  ACTIVITY_FACTOR,
  FAT_ENERGY_FRACTION,
  GOAL_KCAL,
  MAX_EXPENDITURE_DEVIATION,
  MIN_TARGET_KCAL,
  PROTEIN_G_PER_KG,
  REFERENCE_INTENSITY,
  RESTING_KCAL,
  RIDE_KCAL_PER_MIN,
  SEX_OFFSET_KCAL,
} from '../../domain/food/targets';
import {KCAL_PER_BODY_KG, MAX_WEEKLY_RATE_FRACTION, MIN_BMI} from '../../domain/food/weightGoal';
import {GOAL_HYSTERESIS_KG, MAX_WEIGH_IN_DEVIATION} from '../../domain/food/weightHistory';
import {MAX_ADJUSTMENT_KCAL, STEP_KCAL, TOLERANCE_KG} from '../../domain/food/weightTrend';
import {CARBS_G_PER_KG, LONG_RACE_MIN} from '../../domain/fuel/carbLoading';
import {
  CARBS_G_PER_HOUR,
  DEFAULT_LONG_RIDE_CARBS_G_PER_HOUR,
  PRE_RIDE_PER_KG,
  RECOVERY_PER_KG,
  RECOVERY_RIDE_MIN,
} from '../../domain/fuel/carbohydrate';
import {MAX_DURATION_DIFFERENCE_PCT} from '../../domain/fuel/crampHistory';
import {PIT} from '../../domain/fuel/dayFuel';
import {
  MAX_CARBS_G_PER_HOUR,
  MAX_DISSOLVED_CARBS_G_PER_ML,
  PACK_GOALS,
} from '../../domain/fuel/packList';
import {
  EFFORTS_BY_INTENSITY,
  EFFORTS_BY_WORKOUT_KIND,
  INTERVAL_EFFORT,
} from '../../domain/load/activityLoad';
import {LOAD_STATUS_RATIOS} from '../../domain/load/loadSummary';
import {ADULT_AGE} from '../../domain/profile';
import {MIN_BASELINE_READING_COUNT} from '../../domain/readiness/bodyTrends';
import {MAX_DIFFERENCES} from '../../domain/readiness/improvements';
import {LIMITS} from '../../domain/readiness/recommendation';
import {
  BAND_MINIMUMS,
  MAX_HEART_RATE_POINTS,
  POINTS_PER_BPM,
  POINTS_PER_QUALITY_STEP,
  POINTS_PER_SLEEP_HOUR,
  POINTS_PER_SORENESS_STEP,
  SUB_SCORE_WEIGHTS,
} from '../../domain/readiness/score';
import {
  BASELINE_DAY_COUNT,
  MEAN_DAY_COUNT,
  MIN_FOOD_DRINKS_ML,
} from '../../domain/readiness/scoreInputs';
import {WATER_ML_PER_KG} from '../../domain/readiness/water';
import {
  MAX_START_DIFFERENCE_MS,
  MIN_DURATION_MIN,
  MIN_DURATION_OUTSIDE_PLAN_MIN,
} from '../../domain/recordings/matching';
import {HEAT_LEVELS} from '../../domain/rides/heat';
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
  RISK_LEVELS,
  RISK_POINTS,
  SWEAT_MODEL,
  SWEAT_SODIUM_MG_PER_L,
} from '../../domain/rides/hydration';
import {MAX_DEFICIT_PCT} from '../../domain/rides/intakeSchedule';
import {DELOAD_VOLUME_RATIO} from '../../domain/season/weeklyHours';
import {MAX_INCREMENT_RATIO, REDUCTION_FACTOR} from '../../domain/strength/progression';
import {WEIGHT_SIZES} from '../../domain/strength/weights';
import {LONG_STOP} from '../../domain/tracks/pointTotals';
import {FULL_TAPER_PCTS, TAPER_PCTS_BY_PRIORITY} from '../../domain/training/workoutLimits';
import {getUnits, roundToDecimals} from '../../domain/units';
import {formatNumber} from '../../i18n/format';

const IMPERIAL = getUnits('imperial');
const toFluidOunces = volumeMl => Math.round(IMPERIAL.volume.toDisplay(volumeMl));
const toPounds = kg => roundToDecimals(IMPERIAL.weight.toDisplay(kg), 1);
const toFahrenheit = tempC => Math.round(IMPERIAL.temperature.toDisplay(tempC));
const toCelsius = tempF => Math.round(IMPERIAL.temperature.toMetric(tempF));

const [zone2Pct, zone3Pct, zone4Pct, zone5Pct] = INTENSITY_THRESHOLDS_PCT;
const [, moderateRisk, highRisk] = RISK_LEVELS;
const [highHeat, dangerousHeat, extremeHeat] = HEAT_LEVELS;

const VALUES_BY_TOPIC = {
  score: {
    push: BAND_MINIMUMS.push,
    steady: BAND_MINIMUMS.steady,
    sleepPct: 100 * SUB_SCORE_WEIGHTS.sleep,
    recoveryPct: 100 * SUB_SCORE_WEIGHTS.recovery,
    hydrationPct: 100 * SUB_SCORE_WEIGHTS.hydration,
    nutritionPct: 100 * SUB_SCORE_WEIGHTS.nutrition,
    pointsPerSleepHour: POINTS_PER_SLEEP_HOUR,
    pointsPerQualityStep: POINTS_PER_QUALITY_STEP,
    pointsPerSorenessStep: POINTS_PER_SORENESS_STEP,
    baselineDayCount: BASELINE_DAY_COUNT,
    pointsPerBpm: POINTS_PER_BPM,
    maxHeartRatePoints: MAX_HEART_RATE_POINTS,
    waterMlPerKg: WATER_ML_PER_KG,
    meanDayCount: MEAN_DAY_COUNT,
    minFoodDrinksMl: MIN_FOOD_DRINKS_ML,
    minFoodDrinksFlOz: toFluidOunces(MIN_FOOD_DRINKS_ML),
    maxWaterMl: MAX_DIFFERENCES.waterMl,
    maxWaterFlOz: toFluidOunces(MAX_DIFFERENCES.waterMl),
    maxKcal: MAX_DIFFERENCES.consumedKcal,
  },
  recommendation: {
    ...LIMITS,
    dayLoadPct: 100 * LIMITS.dayLoadRatio,
    minReadingCount: MIN_BASELINE_READING_COUNT,
  },
  load: {
    effort1: EFFORTS_BY_INTENSITY[1],
    effort2: EFFORTS_BY_INTENSITY[2],
    effort3: EFFORTS_BY_INTENSITY[3],
    effort4: EFFORTS_BY_INTENSITY[4],
    effort5: EFFORTS_BY_INTENSITY[5],
    intervalEffort: INTERVAL_EFFORT,
    strengthEffort: EFFORTS_BY_WORKOUT_KIND.strength,
    cardioEffort: EFFORTS_BY_WORKOUT_KIND.cardio,
    mobilityEffort: EFFORTS_BY_WORKOUT_KIND.mobility,
    belowPct: 100 * LOAD_STATUS_RATIOS.below,
    abovePct: 100 * LOAD_STATUS_RATIOS.above,
    wellAbovePct: 100 * LOAD_STATUS_RATIOS.wellAbove,
  },
  crampRisk: {
    moderatePct: moderateRisk.minPct,
    highPct: highRisk.minPct,
    risePerDegreePct: 100 * SWEAT_MODEL.risePerDegree,
    referenceTempC: SWEAT_MODEL.referenceTempC,
    referenceTempF: toFahrenheit(SWEAT_MODEL.referenceTempC),
    risePerIntensityStepPct: 100 * SWEAT_MODEL.risePerIntensityStep,
    referenceIntensity: REFERENCE_INTENSITY,
    pointsPerLitre: RISK_POINTS.perLitre,
    pointsPerIntensityStep: RISK_POINTS.perIntensityStep,
    highHumidityPoints: RISK_POINTS.highHumidity,
    lowRecoveryPoints: RISK_POINTS.lowRecovery,
    highHumidityPct: HIGH_HUMIDITY_PCT,
    lowRecoveryScore: LOW_RECOVERY_SCORE,
    maxRiskPct: MAX_RISK_PCT,
    recentDayCount: RECENT_DAY_COUNT,
    ...MAX_HEART_RATE,
    zone2Pct,
    zoneWidthPct: zone3Pct - zone2Pct,
  },
  hydration: {
    replacedPct: 100 * REPLACED_LOSS_RATIO,
    capMl: MAX_FLUID_ML_PER_HOUR,
    capFlOz: toFluidOunces(MAX_FLUID_ML_PER_HOUR),
    lateCapMl: LATE_CAP.mlPerHour,
    lateCapFlOz: toFluidOunces(LATE_CAP.mlPerHour),
    coldCapMl: LATE_CAP.coldMlPerHour,
    coldCapFlOz: toFluidOunces(LATE_CAP.coldMlPerHour),
    coldBelowC: LATE_CAP.coldBelowC,
    coldBelowF: toFahrenheit(LATE_CAP.coldBelowC),
    capMlPerKg: LATE_CAP.mlPerKg,
    averageSodiumMg: SWEAT_SODIUM_MG_PER_L.average,
    potassiumMg: POTASSIUM_MG_PER_L,
    magnesiumMg: MAGNESIUM_MG_PER_L,
    lightSodiumMg: SWEAT_SODIUM_MG_PER_L.light,
    saltySodiumMg: SWEAT_SODIUM_MG_PER_L.salty,
    maxSodiumMg: MAX_SODIUM_MG_PER_HOUR,
    maxMagnesiumMg: MAX_MAGNESIUM_MG,
    pitCapMl: PIT.maxFluidMlPerHour,
    pitCapFlOz: toFluidOunces(PIT.maxFluidMlPerHour),
    maxDeficitPct: MAX_DEFICIT_PCT,
  },
  fuel: {
    highIndexC: toCelsius(highHeat.minIndexF),
    highIndexF: highHeat.minIndexF,
    dangerousIndexC: toCelsius(dangerousHeat.minIndexF),
    dangerousIndexF: dangerousHeat.minIndexF,
    extremeIndexC: toCelsius(extremeHeat.minIndexF),
    extremeIndexF: extremeHeat.minIndexF,
    preRideCarbsG: PRE_RIDE_PER_KG.carbsG,
    preRideFluidMl: PRE_RIDE_PER_KG.fluidMl,
    mediumCarbsG: CARBS_G_PER_HOUR.medium,
    longCarbsG: DEFAULT_LONG_RIDE_CARBS_G_PER_HOUR,
    easyCarbsG: CARBS_G_PER_HOUR.easy,
    recoveryRideMin: RECOVERY_RIDE_MIN,
    recoveryCarbsG: RECOVERY_PER_KG.carbsG,
    recoveryProteinG: RECOVERY_PER_KG.proteinG,
    carbsTolerancePct: 100 * PACK_GOALS.carbsG.toleranceRatio,
    sodiumTolerancePct: 100 * PACK_GOALS.sodiumMg.toleranceRatio,
    maxDrinkPct: 100 * MAX_DISSOLVED_CARBS_G_PER_ML,
    maxCarbsG: MAX_CARBS_G_PER_HOUR,
    durationDifferencePct: MAX_DURATION_DIFFERENCE_PCT,
    longRaceMin: LONG_RACE_MIN,
    loadingCarbsG: CARBS_G_PER_KG,
  },
  targets: {
    activityFactor: ACTIVITY_FACTOR,
    kcalPerKg: RESTING_KCAL.perKg,
    kcalPerCm: RESTING_KCAL.perCm,
    kcalPerYear: RESTING_KCAL.perYear,
    maleKcal: SEX_OFFSET_KCAL.male,
    femaleKcal: -SEX_OFFSET_KCAL.female,
    referenceIntensity: REFERENCE_INTENSITY,
    rideKcalPerMin: RIDE_KCAL_PER_MIN,
    deficitKcal: -GOAL_KCAL.lose,
    surplusKcal: GOAL_KCAL.gain,
    maxWeeklyRatePct: 100 * MAX_WEEKLY_RATE_FRACTION,
    kcalPerBodyKg: KCAL_PER_BODY_KG,
    proteinGPerKg: PROTEIN_G_PER_KG,
    fatPct: 100 * FAT_ENERGY_FRACTION,
    minKcal: MIN_TARGET_KCAL,
    adultAge: ADULT_AGE,
    minBmi: MIN_BMI,
  },
  weight: {
    maxWeighInDeviationPct: 100 * MAX_WEIGH_IN_DEVIATION,
    hysteresisKg: GOAL_HYSTERESIS_KG,
    hysteresisLb: toPounds(GOAL_HYSTERESIS_KG),
    toleranceKg: TOLERANCE_KG,
    toleranceLb: toPounds(TOLERANCE_KG),
    stepKcal: STEP_KCAL,
    maxAdjustmentKcal: MAX_ADJUSTMENT_KCAL,
    minLoggedDayCount: MIN_LOGGED_DAY_COUNT,
    minWeighInCount: MIN_WEIGH_IN_COUNT,
    maxDeviationPct: 100 * MAX_EXPENDITURE_DEVIATION,
    maxExpenditureStepKcal: MAX_STEP_KCAL,
  },
  season: {deloadPct: 100 * (1 - DELOAD_VOLUME_RATIO)},
  training: {
    taperDayCount: FULL_TAPER_PCTS.length,
    earlyTaperPct: FULL_TAPER_PCTS.at(-1),
    lateTaperPct: FULL_TAPER_PCTS[0],
    secondaryTaperPct: TAPER_PCTS_BY_PRIORITY.secondary[0],
  },
  strength: {
    legLiftKg: 2 * WEIGHT_SIZES.metric.steps.barbell,
    legLiftLb: 2 * WEIGHT_SIZES.imperial.steps.barbell,
    barbellKg: WEIGHT_SIZES.metric.steps.barbell,
    barbellLb: WEIGHT_SIZES.imperial.steps.barbell,
    dumbbellKg: WEIGHT_SIZES.metric.steps.dumbbell,
    dumbbellLb: WEIGHT_SIZES.imperial.steps.dumbbell,
    kettlebellKg: WEIGHT_SIZES.metric.steps.kettlebell,
    adultAge: ADULT_AGE,
    maxIncrementPct: 100 * MAX_INCREMENT_RATIO,
    reductionPct: 100 * (1 - REDUCTION_FACTOR),
  },
  recordings: {
    maxStartDifferenceHours: MAX_START_DIFFERENCE_MS / HOUR_MS,
    minDurationMin: MIN_DURATION_MIN,
    minDurationOutsidePlanMin: MIN_DURATION_OUTSIDE_PLAN_MIN,
    longStopMin: LONG_STOP.minMs / MINUTE_MS,
    zone2Pct,
    zone3Pct,
    zone4Pct,
    zone5Pct,
    ...MAX_HEART_RATE,
  },
};

/** Returns the formatted domain constants that the texts of `topicName` in formulas.json interpolate. */
export function getFormulaValues(topicName) {
  const entries = Object.entries(VALUES_BY_TOPIC[topicName] ?? {});
  return Object.fromEntries(entries.map(([name, value]) => [name, formatNumber(value, 2)]));
}
