import { DateTime } from 'luxon';

import { i18next } from '../localization';

/** An ISO 8601 string, epoch milliseconds or a Date. `YYYY-MM-DD` is that day in the given timezone. */
export type Instant = string | number | Date;

export type TimeContext = {
  /** The organisation's IANA timezone. */
  timezone: string;
  now: Instant;
};

type ZoneContext = Pick<TimeContext, 'timezone'>;

// A fixed English locale makes luxon use its own month and weekday tables, not Hermes's partial Intl.
const LOCALE = 'en-US';
const TIME_FORMAT = 'h:mm a';
const RANGE_SEPARATOR = ' – ';
const MINUTES_PER_HOUR = 60;
const MS_PER_MINUTE = 60_000;
const RELATIVE_DAY_KEYS: Partial<
  Record<number, 'time.yesterday' | 'time.today' | 'time.tomorrow'>
> = {
  [-1]: 'time.yesterday',
  0: 'time.today',
  1: 'time.tomorrow',
};

export function toZonedDateTime(instant: Instant, timezone: string): DateTime<true> {
  const options = { zone: timezone, locale: LOCALE };
  const dateTime =
    typeof instant === 'string'
      ? DateTime.fromISO(instant, options)
      : DateTime.fromMillis(instant.valueOf(), options);
  if (!dateTime.isValid) {
    throw new RangeError(
      `Cannot convert instant=${String(instant)} to timezone=${timezone}: ${dateTime.invalidReason}`,
    );
  }
  return dateTime;
}

/** Elapsed minutes, negative when `end` is before `start`. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return (new Date(end).getTime() - new Date(start).getTime()) / MS_PER_MINUTE;
}

export function isAfter(first: Instant, second: Instant): boolean {
  return getMinutesBetween(second, first) > 0;
}

/** Calendar days from `now` to `instant`: 0 is today, 1 tomorrow, -1 yesterday. */
export function getDayOffset(instant: Instant, { timezone, now }: TimeContext): number {
  const day = toZonedDateTime(instant, timezone).startOf('day');
  const today = toZonedDateTime(now, timezone).startOf('day');
  return Math.round(day.diff(today, 'days').days);
}

/** "9:40 AM" */
export function formatTime(instant: Instant, { timezone }: ZoneContext): string {
  return toZonedDateTime(instant, timezone).toFormat(TIME_FORMAT);
}

/** "Jan 8", with the year when it is not the current one. */
export function formatDate(instant: Instant, { timezone, now }: TimeContext): string {
  const dateTime = toZonedDateTime(instant, timezone);
  const isCurrentYear = dateTime.year === toZonedDateTime(now, timezone).year;
  return dateTime.toFormat(isCurrentYear ? 'LLL d' : 'LLL d, yyyy');
}

/** "Wed, Jan 13" */
export function formatWeekdayDate(instant: Instant, context: TimeContext): string {
  const weekday = toZonedDateTime(instant, context.timezone).toFormat('ccc');
  return `${weekday}, ${formatDate(instant, context)}`;
}

/** "Yesterday", "Today", "Tomorrow" or "Wed, Jan 13" */
export function formatRelativeDay(instant: Instant, context: TimeContext): string {
  const key = RELATIVE_DAY_KEYS[getDayOffset(instant, context)];
  return key ? i18next.t(key) : formatWeekdayDate(instant, context);
}

/** "Today, 2:00 PM" or "Wed, Jan 13, 2:00 PM" */
export function formatDateTime(instant: Instant, context: TimeContext): string {
  return `${formatRelativeDay(instant, context)}, ${formatTime(instant, context)}`;
}

function prefixOtherDay(time: string, instant: Instant, context: TimeContext): string {
  return getDayOffset(instant, context) === 0 ? time : `${formatDate(instant, context)}, ${time}`;
}

/** "7:28 AM" today, otherwise "Jan 8, 3:06 PM" */
export function formatTimestamp(instant: Instant, context: TimeContext): string {
  return prefixOtherDay(formatTime(instant, context), instant, context);
}

/** "07:28" today, otherwise "Jan 8, 15:06" */
export function formatUpdateTime(instant: Instant, context: TimeContext): string {
  const time = toZonedDateTime(instant, context.timezone).toFormat('HH:mm');
  return prefixOtherDay(time, instant, context);
}

function formatRange(
  start: DateTime,
  end: DateTime,
  formatDigits: (dateTime: DateTime) => string,
): string {
  const [startMeridiem, endMeridiem] = [start.toFormat('a'), end.toFormat('a')];
  const isSameDay = start.hasSame(end, 'day');
  const startText =
    isSameDay && startMeridiem === endMeridiem
      ? formatDigits(start)
      : `${formatDigits(start)} ${startMeridiem}`;
  const endText = `${formatDigits(end)} ${endMeridiem}`;
  return (
    startText +
    RANGE_SEPARATOR +
    (isSameDay ? endText : i18next.t('time.nextDay', { time: endText }))
  );
}

/** "8:30 – 9:30 AM", "11:15 AM – 1:00 PM" or "11:00 PM – 1:00 AM next day" */
export function formatWindow(start: Instant, end: Instant, { timezone }: ZoneContext): string {
  return formatRange(toZonedDateTime(start, timezone), toZonedDateTime(end, timezone), (dateTime) =>
    dateTime.toFormat('h:mm'),
  );
}

/** "Today, 11:15 AM – 1:00 PM" */
export function formatDayWindow(start: Instant, end: Instant, context: TimeContext): string {
  return `${formatRelativeDay(start, context)}, ${formatWindow(start, end, context)}`;
}

function toWallClock(minuteOfDay: number): DateTime {
  return toZonedDateTime(0, 'utc').plus({ minutes: minuteOfDay });
}

/** "8:00 AM" for 480. Values from 1440 up wrap to the next day. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return toWallClock(minuteOfDay).toFormat(TIME_FORMAT);
}

/** An availability slot: "8 AM – 4 PM", "12 – 8:30 PM" or "10 PM – 6 AM next day" */
export function formatMinuteRange(startMinute: number, endMinute: number): string {
  return formatRange(toWallClock(startMinute), toWallClock(endMinute), (dateTime) =>
    dateTime.toFormat(dateTime.minute === 0 ? 'h' : 'h:mm'),
  );
}

/** "45 min", "1 h", "90 min" or "2 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  const minutes = roundedMinutes % MINUTES_PER_HOUR;
  if (hours > 0 && minutes === 0) {
    return i18next.t('time.hours', { hours });
  }
  return hours < 2
    ? i18next.t('time.minutes', { minutes: roundedMinutes })
    : i18next.t('time.hoursAndMinutes', { hours, minutes });
}

/** "New York" for America/New_York */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** "Eastern Time" or "London time". Hermes cannot name timezones, so the names are translations. */
export function formatTimezone(timezone: string): string {
  const names: Partial<Record<string, string>> = i18next.t('timezones', { returnObjects: true });
  return names[timezone] ?? i18next.t('time.cityTime', { city: getTimezoneCity(timezone) });
}
