export function createProfileRecord(fields) {
  return {
    collection: 'profiles',
    id: 'me',
    fields: {
      discipline: 'hard_enduro',
      skill: 'intermediate',
      weightKg: 80,
      heightCm: 180,
      age: 30,
      sex: 'male',
      goal: 'maintain',
      sweatRateLph: 1,
      trainDaysPerWeek: 4,
      morningTime: '07:00',
      eveningTime: '20:00',
      unitSystem: 'metric',
      ...fields,
    },
  };
}
