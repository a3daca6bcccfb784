import { getDefaultWindow, getNextOccurrence, moveWindow } from './visitWindow';

const timezone = 'America/New_York';
const TEN_TO_ELEVEN = { windowStart: '2027-01-11T15:00:00Z', windowEnd: '2027-01-11T16:00:00Z' };

describe('getDefaultWindow', () => {
  it.each([
    ['on a full hour over two hours ahead', '2027-01-11T09:20-05:00', '2027-01-11T17:00:00Z'],
    ['at 9:00 when it is early morning', '2027-01-11T02:00-05:00', '2027-01-11T14:00:00Z'],
    ['at 9:00 tomorrow when it is afternoon', '2027-01-11T15:00-05:00', '2027-01-12T14:00:00Z'],
    ['at 9:00 tomorrow when it is late evening', '2027-01-11T23:00-05:00', '2027-01-12T14:00:00Z'],
  ])('starts %s', (_description, now, expectedStart) => {
    expect(getDefaultWindow({ timezone, now }).windowStart).toBe(expectedStart);
  });
});

describe('moveWindow', () => {
  const inverted = { windowStart: '2027-01-11T18:00:00Z', windowEnd: '2027-01-11T16:00:00Z' };

  it('keeps the length of a valid window', () => {
    expect(moveWindow(TEN_TO_ELEVEN, '2027-01-12T19:00:00Z').windowEnd).toBe(
      '2027-01-12T20:00:00Z',
    );
  });

  it('keeps the end of an invalid window when the new start corrects it', () => {
    expect(moveWindow(inverted, TEN_TO_ELEVEN.windowStart)).toEqual(TEN_TO_ELEVEN);
  });

  it('gives a window that stays invalid the default length', () => {
    expect(moveWindow(inverted, '2027-01-11T19:00:00Z').windowEnd).toBe('2027-01-11T21:00:00Z');
  });
});

describe('getNextOccurrence', () => {
  it.each([
    ['the day after an upcoming visit', '2027-01-10T09:00-05:00', '2027-01-12T15:00:00Z'],
    ['today while its time is ahead', '2027-01-20T09:00-05:00', '2027-01-20T15:00:00Z'],
    ['tomorrow inside the lead time', '2027-01-20T09:50-05:00', '2027-01-21T15:00:00Z'],
    ['the same local time in daylight saving', '2027-03-15T09:00-04:00', '2027-03-15T14:00:00Z'],
  ])('returns %s', (_description, now, expectedStart) => {
    expect(getNextOccurrence(TEN_TO_ELEVEN, { timezone, now }).windowStart).toBe(expectedStart);
  });
});
