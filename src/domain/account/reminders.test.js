import {findConflictingSlot, getPressedReminderSlot, listReminders} from './reminders';

const parseLocalTime = text => new Date(text).getTime();

function listSampleReminders(overrides) {
  return listReminders({
    times: {morningTime: '07:00', eveningTime: '20:00'},
    entitlement: {state: 'active', expiresAt: '2028-01-01T00:00'},
    answeredIds: [],
    now: parseLocalTime('2027-06-15T06:00'),
    ...overrides,
  });
}

test('reminders fire at the morning and evening times in local time', () => {
  expect(listSampleReminders().slice(0, 2)).toEqual([
    {id: '2027-06-15:morning', slot: 'morning', timestampMs: parseLocalTime('2027-06-15T07:00')},
    {id: '2027-06-15:evening', slot: 'evening', timestampMs: parseLocalTime('2027-06-15T20:00')},
  ]);
});

test('reminders cover 21 days', () => {
  expect(listSampleReminders().at(-1).id).toBe('2027-07-05:evening');
});

test('a time that has passed gets no reminder', () => {
  expect(listSampleReminders({now: parseLocalTime('2027-06-15T07:00')})[0].id).toBe(
    '2027-06-15:evening',
  );
});

test('an answered check-in gets no reminder', () => {
  expect(listSampleReminders({answeredIds: ['2027-06-15:morning']})[0].id).toBe(
    '2027-06-15:evening',
  );
});

test.each([
  ['trial', '2027-06-17:morning'],
  ['active', '2027-06-20:morning'],
  ['expired', undefined],
])('the last reminder of a %s entitlement that expires on 17 June is %s', (state, expectedId) => {
  const entitlement = {state, expiresAt: '2027-06-17T12:00'};

  expect(listSampleReminders({entitlement}).at(-1)?.id).toBe(expectedId);
});

test.each([
  ['17:59', '20:00', undefined],
  ['18:00', '20:00', 'morning'],
  ['21:00', '20:00', 'morning'],
  ['07:00', '00:30', 'evening'],
])(
  'morning %s with evening %s has the conflicting slot %s',
  (morningTime, eveningTime, expectedSlot) => {
    expect(findConflictingSlot({morningTime, eveningTime}, '2027-06-15')).toBe(expectedSlot);
  },
);

test.each([
  ['00:20', {date: '2027-06-14', slot: 'evening'}],
  ['07:00', {date: '2027-06-15', slot: 'morning'}],
  ['20:05', {date: '2027-06-15', slot: 'evening'}],
])('a reminder pressed at %s on 15 June opens %j', (time, expected) => {
  const times = {morningTime: '07:00', eveningTime: '20:00'};
  expect(getPressedReminderSlot(times, parseLocalTime(`2027-06-15T${time}`))).toEqual(expected);
});
