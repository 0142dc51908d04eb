import {useState} from 'react';
import {useNow} from '../../data/hooks/useClock';
import {toLocalDate} from '../../domain/dates';
import {getDefaultMeal} from '../../domain/food/meals';

/**
 * Returns `[target, setMeal]`, where `target` is the `{date, meal}` of new entries. Without
 * `pastDate`, a screen that stays open overnight moves to the new day and its default meal.
 */
export function useEntryTarget({pastDate, meal: initialMeal}) {
  const now = useNow();
  const date = pastDate ?? toLocalDate(now);
  const [target, setTarget] = useState({date, meal: initialMeal});
  if (target.date !== date) {
    setTarget({date, meal: getDefaultMeal(now)});
  }
  return [target, meal => setTarget({date, meal})];
}
