// A `plan` here is the result of calculateHydrationPlan together with its `plannedMin`.
import {clamp, sumValues} from '../statistics';

export const INTAKE_FIELDS = ['fluidMl', 'sodiumMg', 'potassiumMg', 'magnesiumMg'];
export const DRINK_INTERVAL_MIN = 15;

export const MAX_DEFICIT_PCT = 2;
// An excess below this is lost in the rounding of displayed litres and fluid ounces.
const REFILL_TOLERANCE_ML = 50;

/**
 * Returns the amount of `field` between two minutes of the ride. It is a difference of rounded
 * running totals, so adjacent periods sum to the plan's total exactly.
 */
export function calculatePeriodIntake(plan, field, {startMin, endMin}) {
  const getRunningTotal = minute =>
    Math.round(
      sumValues(
        plan.hours.map(
          hour =>
            hour[field] * clamp((minute - hour.startMin) / (hour.endMin - hour.startMin), 0, 1),
        ),
      ),
    );
  return getRunningTotal(endMin) - getRunningTotal(startMin);
}

/**
 * Merges consecutive `hours` of a plan whose amounts differ by rounding only. Each result has the
 * amounts and the `durationMin` of its first hour, and spans `startMin` to `endMin`.
 */
export function mergeEqualHours(hours) {
  const periods = [];
  hours.forEach(hour => {
    const period = periods.at(-1);
    const durationMin = hour.endMin - hour.startMin;
    if (period?.durationMin === durationMin && Math.abs(period.fluidMl - hour.fluidMl) <= 1) {
      period.endMin = hour.endMin;
    } else {
      periods.push({...hour, durationMin});
    }
  });
  return periods;
}

/** Returns the fluid per DRINK_INTERVAL_MIN, or that of the whole period if it is shorter. */
export function calculateIntervalFluidMl({fluidMl, durationMin}) {
  return Math.round(fluidMl * Math.min(1, DRINK_INTERVAL_MIN / durationMin));
}

/** Counts the refills of a pack that starts full. */
export function countRefills({fluidMl}, packSizeMl) {
  return Math.floor(Math.max(0, fluidMl - REFILL_TOLERANCE_ML) / packSizeMl);
}

/** Returns the loss that the plan leaves unreplaced. It is excessive above 2% of `weightKg`. */
export function calculateFluidDeficit({fluidLossL, fluidMl}, weightKg) {
  const volumeMl = Math.round(fluidLossL * 1000) - fluidMl;
  const bodyWeightPct = volumeMl / (weightKg * 10);
  return {volumeMl, bodyWeightPct, isExcessive: bodyWeightPct > MAX_DEFICIT_PCT};
}
