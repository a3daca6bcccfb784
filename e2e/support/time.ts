import { DateTime, type DurationLike } from 'luxon';

export const TIMEZONE = 'America/New_York';

/** Returns an ISO timestamp for a wall-clock time ('10:00') on the test Monday, plus `offset`. */
export function getMondayTime(time: string, offset: DurationLike = {}): string {
  return DateTime.fromISO(`2026-01-12T${time}`, { zone: TIMEZONE }).plus(offset).toISO() as string;
}

/** The server's time at the start of every test. */
export const START_TIME = getMondayTime('07:00');
