import {
  formatDate,
  formatDateTime,
  formatDayWindow,
  formatDuration,
  formatMinuteOfDay,
  formatMinuteRange,
  formatRelativeDay,
  formatTime,
  formatTimestamp,
  formatTimezone,
  formatUpdateTime,
  formatWindow,
} from './time';

// Monday 11 January 2027, 09:00 in New York.
const context = { timezone: 'America/New_York', now: '2027-01-11T14:00:00Z' };

describe('formatTime', () => {
  it.each([
    ['2027-01-11T14:40:00Z'],
    [Date.UTC(2027, 0, 11, 14, 40)],
    [new Date('2027-01-11T14:40:00Z')],
  ])('shows %p in the given timezone', (instant) => {
    expect(formatTime(instant, context)).toBe('9:40 AM');
  });

  it('throws a RangeError that names an unknown timezone', () => {
    expect(() => formatTime(context.now, { timezone: 'Mars/Olympus' })).toThrow(
      /timezone=Mars\/Olympus/,
    );
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-10T17:00:00Z', 'Yesterday'],
    ['2027-01-11T17:00:00Z', 'Today'],
    ['2027-01-12T17:00:00Z', 'Tomorrow'],
    ['2027-01-13T17:00:00Z', 'Wed, Jan 13'],
  ])('names %s as %s', (instant, expected) => {
    expect(formatRelativeDay(instant, context)).toBe(expected);
  });

  it('keeps a local evening in today when UTC is already tomorrow', () => {
    expect(formatDateTime('2027-01-12T02:00:00Z', context)).toBe('Today, 9:00 PM');
  });

  it('counts a 23-hour daylight-saving day as one day', () => {
    expect(
      formatRelativeDay('2027-03-15T04:10:00Z', { ...context, now: '2027-03-14T06:00:00Z' }),
    ).toBe('Tomorrow');
  });
});

describe('formatDate', () => {
  it('does not shift a date without a time', () => {
    expect(formatDate('2027-01-15', context)).toBe('Jan 15');
  });

  it('adds the year when it is not the current one', () => {
    expect(formatDate('2026-12-30', context)).toBe('Dec 30, 2026');
  });
});

describe('formatTimestamp', () => {
  it('omits the date for today', () => {
    expect(formatTimestamp('2027-01-11T12:28:00Z', context)).toBe('7:28 AM');
  });

  it('includes the date for another day', () => {
    expect(formatTimestamp('2027-01-08T20:06:00Z', context)).toBe('Jan 8, 3:06 PM');
  });
});

describe('formatUpdateTime', () => {
  it.each([
    ['2027-01-11T12:28:00Z', '07:28'],
    ['2027-01-08T20:06:00Z', 'Jan 8, 15:06'],
  ])('shows %s as %s', (instant, expected) => {
    expect(formatUpdateTime(instant, context)).toBe(expected);
  });
});

describe('formatWindow', () => {
  it.each([
    ['2027-01-11T13:30:00Z', '2027-01-11T14:30:00Z', '8:30 – 9:30 AM'],
    ['2027-01-11T16:15:00Z', '2027-01-11T18:00:00Z', '11:15 AM – 1:00 PM'],
    ['2027-01-12T04:00:00Z', '2027-01-12T06:00:00Z', '11:00 PM – 1:00 AM next day'],
    ['2027-01-12T03:00:00Z', '2027-01-12T05:00:00Z', '10:00 PM – 12:00 AM next day'],
  ])('shows %s to %s as %s', (start, end, expected) => {
    expect(formatWindow(start, end, context)).toBe(expected);
  });

  it('names a window across midnight by the day of its start', () => {
    expect(formatDayWindow('2027-01-12T04:00:00Z', '2027-01-12T06:00:00Z', context)).toBe(
      'Today, 11:00 PM – 1:00 AM next day',
    );
  });
});

it.each([
  [0, '12:00 AM'],
  [750, '12:30 PM'],
  [1800, '6:00 AM'],
])('formatMinuteOfDay shows %i as %s', (minute, expected) => {
  expect(formatMinuteOfDay(minute)).toBe(expected);
});

it.each([
  [480, 960, '8 AM – 4 PM'],
  [720, 1230, '12 – 8:30 PM'],
  [1320, 1800, '10 PM – 6 AM next day'],
  [480, 1920, '8 AM – 8 AM next day'],
])('formatMinuteRange shows %i to %i as %s', (start, end, expected) => {
  expect(formatMinuteRange(start, end)).toBe(expected);
});

it.each([
  [0, '0 min'],
  [45, '45 min'],
  [59.7, '1 h'],
  [90, '90 min'],
  [150, '2 h 30 min'],
  [480, '8 h'],
])('formatDuration shows %p minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['America/New_York', 'Eastern Time'],
  ['Europe/London', 'London time'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
])('formatTimezone names %s as %s', (timezone, expected) => {
  expect(formatTimezone(timezone)).toBe(expected);
});
