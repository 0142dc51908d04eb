/** Raise this whenever a release calculates a stored score or target differently. */
export const FORMULA_VERSION = 3;

/** Whether a newer release calculated `record`, in which case this one leaves it as it is. */
export function hasNewerFormula(record) {
  return record?.formulaVersion > FORMULA_VERSION;
}
