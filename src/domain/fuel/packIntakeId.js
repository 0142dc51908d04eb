const ID_PREFIX = 'pack:';

/** Returns the id of the food entry and the drink that log what the rider had of a ride's pack. */
export const getPackIntakeId = ride => ID_PREFIX + ride.id;

export const isPackIntake = record => record.id.startsWith(ID_PREFIX);
