// A `plan` here is the result of calculateHydrationPlan together with its `plannedMin`.

export const INTAKE_FIELDS = ['fluidMl', 'sodiumMg', 'potassiumMg', 'magnesiumMg'];

const DRINK_INTERVAL_MIN = 15;
const MAX_DEFICIT_PCT = 2;

/**
 * Returns `{startMin, endMin, ...INTAKE_FIELDS}` for each started hour. Amounts are differences of
 * rounded running totals, so they sum to the plan's totals exactly.
 */
export function splitIntakeByHour(plan) {
  const getRunningTotal = (field, minute) => Math.round((plan[field] * minute) / plan.plannedMin);
  return Array.from({length: Math.ceil(plan.plannedMin / 60)}, (_, index) => {
    const startMin = index * 60;
    const endMin = Math.min(startMin + 60, plan.plannedMin);
    const amounts = INTAKE_FIELDS.map(field => [
      field,
      getRunningTotal(field, endMin) - getRunningTotal(field, startMin),
    ]);
    return {startMin, endMin, ...Object.fromEntries(amounts)};
  });
}

/** Returns the fluid per 15 minutes, or for the whole ride if that is shorter. */
export function calculateDrinkInterval({fluidMl, plannedMin}) {
  const intervalMin = Math.min(DRINK_INTERVAL_MIN, plannedMin);
  return {intervalMin, volumeMl: Math.round((fluidMl * intervalMin) / plannedMin)};
}

/** Counts the refills of a pack that starts full. */
export function countRefills({fluidMl}, packSizeMl) {
  return Math.ceil(fluidMl / packSizeMl) - 1;
}

/** Returns the loss that the plan leaves unreplaced. It is excessive above 2% of `weightKg`. */
export function calculateFluidDeficit({fluidLossL, fluidMl}, weightKg) {
  const volumeMl = Math.round(fluidLossL * 1000) - fluidMl;
  const bodyWeightPct = volumeMl / (weightKg * 10);
  return {volumeMl, bodyWeightPct, isExcessive: bodyWeightPct > MAX_DEFICIT_PCT};
}
