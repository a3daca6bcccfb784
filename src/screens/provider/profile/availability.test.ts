import {
  createRange,
  formatRange,
  getCoveredRanges,
  parseClockTime,
  replaceDayRanges,
  toClockTime,
} from './availability';

describe('createRange', () => {
  it.each([
    ['08:00', '16:00', 960, '8 AM – 4 PM'],
    ['18:00', '00:00', 1440, '6:00 PM – midnight'],
    ['22:00', '06:00', 1800, '10 PM – 6 AM next day'],
    ['00:00', '00:00', 1440, 'All day'],
    ['07:00', '07:00', 1860, '7 AM – 7 AM next day'],
  ])('ends %s–%s at minute %i', (start, end, expectedEndMinute, expectedLabel) => {
    const range = createRange(parseClockTime(start), parseClockTime(end));

    expect([range.endMinute, formatRange(range)]).toEqual([expectedEndMinute, expectedLabel]);
  });

  it('stops being overnight when the start moves before the end', () => {
    expect(createRange(120, 1800)).toEqual({ startMinute: 120, endMinute: 360 });
  });
});

describe('toClockTime', () => {
  it.each([
    [485, '08:05'],
    [1380, '23:00'],
    [1440, '00:00'],
    [1800, '06:00'],
  ])('formats minute %i as %s', (minute, expected) => {
    expect(toClockTime(minute)).toBe(expected);
  });
});

describe('getCoveredRanges', () => {
  it('carries Saturday night into Sunday', () => {
    const slots = [{ weekday: 6, startMinute: 1320, endMinute: 1800 }];

    expect(getCoveredRanges(slots, 0)).toEqual([{ startMinute: 0, endMinute: 360 }]);
  });
});

describe('replaceDayRanges', () => {
  it('replaces the given days and keeps the others', () => {
    const morning = { startMinute: 480, endMinute: 720 };
    const evening = { startMinute: 1080, endMinute: 1260 };
    const slots = [1, 2].map((weekday) => ({ weekday, ...morning }));

    expect(replaceDayRanges(slots, [3, 1], [evening])).toEqual([
      { weekday: 1, ...evening },
      { weekday: 2, ...morning },
      { weekday: 3, ...evening },
    ]);
  });
});
