import {useDerivedRecordRefresh} from '../data/hooks/useDerivedRecordRefresh';

/** Runs the hooks that keep data current on every screen. It renders nothing. */
export function BackgroundTasks() {
  useDerivedRecordRefresh();
  return null;
}
