import {buildUpdateChanges} from './recordChanges';

const fields = {date: '2027-06-15', volumeMl: 250};
const drink = {id: 'a', ...fields};

test('an update carries changed fields only', () => {
  const [change] = buildUpdateChanges('drinks', drink, {...fields, volumeMl: 500});
  expect(change.fields).toEqual({volumeMl: 500});
});

test('equal fields produce no update', () => {
  expect(buildUpdateChanges('drinks', drink, {...fields, loggedAt: null})).toEqual([]);
});
