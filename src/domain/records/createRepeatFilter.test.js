import {createRepeatFilter} from './createRepeatFilter';
import {buildCreateChange} from './recordChanges';
import {createSnapshot} from './recordSnapshot';

const DRINK = {date: '2027-06-15', volumeMl: 250};
const CHANGES = [buildCreateChange('drinks', 'drink-1', DRINK)];
const EMPTY_SNAPSHOT = createSnapshot([]);

test('changes that were rolled back are not repeated', () => {
  const omitRepeat = createRepeatFilter();

  expect(omitRepeat(EMPTY_SNAPSHOT, CHANGES)).toEqual(CHANGES);
  expect(omitRepeat(EMPTY_SNAPSHOT, CHANGES)).toEqual([]);
});

test('a call without changes keeps the previous attempt', () => {
  const omitRepeat = createRepeatFilter();
  omitRepeat(EMPTY_SNAPSHOT, CHANGES);
  omitRepeat(EMPTY_SNAPSHOT, []);

  expect(omitRepeat(EMPTY_SNAPSHOT, CHANGES)).toEqual([]);
});

test('the same changes pass again once their record differs', () => {
  const omitRepeat = createRepeatFilter();
  omitRepeat(EMPTY_SNAPSHOT, CHANGES);
  const snapshot = EMPTY_SNAPSHOT.applyChanges([
    buildCreateChange('drinks', 'drink-1', {...DRINK, volumeMl: 500}),
  ]);

  expect(omitRepeat(snapshot, CHANGES)).toEqual(CHANGES);
});
