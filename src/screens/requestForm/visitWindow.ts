import type { DateTime } from 'luxon';

import type { VisitWindow } from '../../api';
import { getMinutesBetween, type TimeContext, toZonedDateTime } from '../../utils';

export const MIN_LEAD_MINUTES = 15;
export const MAX_WINDOW_MINUTES = 12 * 60;
const DEFAULT_WINDOW_MINUTES = 120;
// A routine request that starts within 2 hours counts as unfilled from its creation.
const DEFAULT_LEAD_HOURS = 2;
const FIRST_DEFAULT_HOUR = 9;
const LAST_DEFAULT_HOUR = 16;

function getLengthMinutes({ windowStart, windowEnd }: VisitWindow): number {
  return getMinutesBetween(windowStart, windowEnd);
}

function hasValidLength(window: VisitWindow): boolean {
  const lengthMinutes = getLengthMinutes(window);
  return lengthMinutes > 0 && lengthMinutes <= MAX_WINDOW_MINUTES;
}

function createWindow(start: DateTime<true>, lengthMinutes: number): VisitWindow {
  const options = { suppressMilliseconds: true };
  return {
    windowStart: start.toUTC().toISO(options),
    windowEnd: start.plus({ minutes: lengthMinutes }).toUTC().toISO(options),
  };
}

/** Starts on the first full hour of the working day that is over DEFAULT_LEAD_HOURS away. */
export function getDefaultWindow({ timezone, now }: TimeContext): VisitWindow {
  let start = toZonedDateTime(now, timezone)
    .plus({ hours: DEFAULT_LEAD_HOURS + 1 })
    .startOf('hour');
  if (start.hour > LAST_DEFAULT_HOUR) {
    start = start.plus({ days: 1 }).set({ hour: FIRST_DEFAULT_HOUR });
  } else if (start.hour < FIRST_DEFAULT_HOUR) {
    start = start.set({ hour: FIRST_DEFAULT_HOUR });
  }
  return createWindow(start, DEFAULT_WINDOW_MINUTES);
}

/** Keeps a valid window's length. An invalid window keeps its end if `windowStart` corrects it. */
export function moveWindow(window: VisitWindow, windowStart: string): VisitWindow {
  const start = toZonedDateTime(windowStart, 'utc');
  if (hasValidLength(window)) {
    return createWindow(start, getLengthMinutes(window));
  }
  const corrected = { windowStart, windowEnd: window.windowEnd };
  return hasValidLength(corrected) ? corrected : createWindow(start, DEFAULT_WINDOW_MINUTES);
}

/** The same local time as `window`, on the first later day that leaves the minimum lead time. */
export function getNextOccurrence(
  window: VisitWindow,
  { timezone, now }: TimeContext,
): VisitWindow {
  const start = toZonedDateTime(window.windowStart, timezone);
  const earliest = toZonedDateTime(now, timezone).plus({ minutes: MIN_LEAD_MINUTES });
  const days = Math.max(1, Math.ceil(earliest.diff(start, 'days').days));
  return createWindow(start.plus({ days }), getLengthMinutes(window));
}
