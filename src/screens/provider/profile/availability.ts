import { Duration } from 'luxon';

import type { AvailabilitySlot } from '../../../api';
import { i18next } from '../../../localization';
import { formatMinuteOfDay, formatMinuteRange } from '../../../utils';
import { WEEKDAYS } from '../../common';

export const MINUTES_PER_DAY = 1440;
export const MAX_SLOTS_PER_DAY = 10;
const FIRST_RANGE: MinuteRange = { startMinute: 480, endMinute: 960 };
const ADDED_RANGE_GAP_MIN = 60;
const ADDED_RANGE_LENGTH_MIN = 180;

export type Weekday = (typeof WEEKDAYS)[number];
export type MinuteRange = Omit<AvailabilitySlot, 'weekday'>;

export function shiftWeekday(weekday: Weekday, dayCount: 1 | -1): Weekday {
  return ((weekday + dayCount + WEEKDAYS.length) % WEEKDAYS.length) as Weekday;
}

/** Builds a range from two times of day. An end at or before the start is on the next day. */
export function createRange(startMinute: number, endMinute: number): MinuteRange {
  const start = startMinute % MINUTES_PER_DAY;
  const end = endMinute % MINUTES_PER_DAY;
  return { startMinute: start, endMinute: end > start ? end : end + MINUTES_PER_DAY };
}

export function suggestNextRange(ranges: MinuteRange[]): MinuteRange {
  const lastRange = ranges.at(-1);
  if (lastRange === undefined) {
    return FIRST_RANGE;
  }
  const startMinute = lastRange.endMinute + ADDED_RANGE_GAP_MIN;
  return createRange(startMinute, startMinute + ADDED_RANGE_LENGTH_MIN);
}

export function getDayRanges(slots: AvailabilitySlot[], weekday: Weekday): MinuteRange[] {
  return slots
    .filter((slot) => slot.weekday === weekday)
    .map(({ startMinute, endMinute }) => ({ startMinute, endMinute }));
}

/** The parts of `slots` that lie within the calendar day, the previous night's included. */
export function getCoveredRanges(slots: AvailabilitySlot[], weekday: Weekday): MinuteRange[] {
  const carriedOver = getDayRanges(slots, shiftWeekday(weekday, -1))
    .filter(({ endMinute }) => endMinute > MINUTES_PER_DAY)
    .map(({ endMinute }) => ({ startMinute: 0, endMinute: endMinute - MINUTES_PER_DAY }));
  const clipped = getDayRanges(slots, weekday).map(({ startMinute, endMinute }) => ({
    startMinute,
    endMinute: Math.min(endMinute, MINUTES_PER_DAY),
  }));
  return [...carriedOver, ...clipped];
}

/** Replaces the slots of each of `weekdays` with `ranges`. */
export function replaceDayRanges(
  slots: AvailabilitySlot[],
  weekdays: readonly number[],
  ranges: MinuteRange[],
): AvailabilitySlot[] {
  return [
    ...slots.filter((slot) => !weekdays.includes(slot.weekday)),
    ...weekdays.flatMap((weekday) => ranges.map((range) => ({ weekday, ...range }))),
  ].sort(
    (first, second) => first.weekday - second.weekday || first.startMinute - second.startMinute,
  );
}

export function formatRange({ startMinute, endMinute }: MinuteRange): string {
  if (endMinute !== MINUTES_PER_DAY) {
    return formatMinuteRange(startMinute, endMinute);
  }
  return startMinute === 0
    ? i18next.t('provider:availability.allDay')
    : i18next.t('provider:availability.untilMidnight', { start: formatMinuteOfDay(startMinute) });
}

/** "14:00" for 840, as DateTimeField takes it. */
export function toClockTime(minute: number): string {
  return Duration.fromObject({ minutes: minute % MINUTES_PER_DAY }, { locale: 'en-US' }).toFormat(
    'hh:mm',
  );
}

export function parseClockTime(clockTime: string): number {
  return Duration.fromISOTime(clockTime).as('minutes');
}
