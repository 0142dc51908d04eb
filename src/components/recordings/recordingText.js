import {formatDigitalDuration} from '../../i18n/format';

/** Formats as "1:52.4". */
export function formatLapTime(durationSec) {
  const tenthCount = Math.round(durationSec * 10);
  return `${formatDigitalDuration(Math.floor(tenthCount / 10))}.${tenthCount % 10}`;
}

/** Formats a difference between lap times as "+3.4" or "−0.6". */
export function formatLapGap(gapSec) {
  return `${gapSec < 0 ? '−' : '+'}${Math.abs(gapSec).toFixed(1)}`;
}
