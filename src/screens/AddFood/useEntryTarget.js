import {useState} from 'react';
import {useNow} from '../../data/hooks/useClock';
import {toLocalDate} from '../../domain/dates';
import {getDefaultMeal, isMealDayOver} from '../../domain/food/meals';

/**
 * Returns `[target, setMeal]`, where `target` is the `{date, meal}` of new entries. Without
 * `pastDate`, a screen that stays open until the next morning moves to that day's default meal.
 */
export function useEntryTarget({pastDate, meal: initialMeal}) {
  const now = useNow();
  const [target, setTarget] = useState({date: pastDate ?? toLocalDate(now), meal: initialMeal});
  if (!pastDate && isMealDayOver(target.date, now)) {
    setTarget({date: toLocalDate(now), meal: getDefaultMeal(now)});
  }
  return [target, meal => setTarget({...target, meal})];
}
