import { getNarrowestScope } from './scopes';

// 21:00 on the Saturday before daylight saving time starts, which is already Sunday in UTC.
const context = { timezone: 'America/New_York', now: '2027-03-13T21:00:00-05:00' };

describe('getNarrowestScope', () => {
  it.each([
    ['2027-03-13T23:59:00-05:00', 'today'],
    ['2027-03-14T00:00:00-05:00', 'week'],
    ['2027-03-19T23:59:00-04:00', 'week'],
    ['2027-03-20T00:00:00-04:00', 'all'],
  ])('lists a start of %s under %s', (windowStart, expectedScope) => {
    expect(getNarrowestScope(windowStart, context)).toBe(expectedScope);
  });
});
