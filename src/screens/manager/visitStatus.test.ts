import { createMonitorRow } from '../../../dev/InMemoryApi/fixtures/manager';
import { getBadgeStatus, getEtaStatus } from './visitStatus';

/** The window of `createMonitorRow` is 10:00 to 11:00 on this day. */
const toTimestamp = (time) => `2027-01-11T${time}:00-05:00`;

function getEtaStatusAt(time, overrides) {
  const context = { timezone: 'America/New_York', now: toTimestamp(time) };
  return getEtaStatus(createMonitorRow(overrides), context);
}

const enRoute = { status: 'en_route', enRouteAt: toTimestamp('09:40') };

describe('getEtaStatus', () => {
  it.each([
    ['Awaiting provider', '07:00', {}],
    ['Offered to 3', '07:00', { offeredCount: 3 }],
    ['Accepted', '07:00', { status: 'accepted' }],
    ['Not left · starts in 19 min', '09:41', { status: 'accepted', timeliness: 'at_risk' }],
    ['Not left · due by 11:00 AM', '10:15', { status: 'accepted', timeliness: 'at_risk' }],
    ['Not left · 11 min overdue', '11:11', { status: 'accepted', timeliness: 'late' }],
    ['En route since 9:40 AM', '09:45', enRoute],
    ['En route · 11 min overdue', '11:11', { ...enRoute, timeliness: 'late' }],
    ['Expected about 10:05 AM', '09:45', { ...enRoute, expectedArrivalAt: toTimestamp('10:05') }],
    [
      'Expected about 11:20 AM · 5 min overdue',
      '11:05',
      { ...enRoute, timeliness: 'late', expectedArrivalAt: toTimestamp('11:20') },
    ],
    ['Checked in 9:52 AM', '10:00', { status: 'checked_in', checkedInAt: toTimestamp('09:52') }],
    [
      'Checked in 11:12 AM · 12 min late',
      '11:15',
      { status: 'checked_in', timeliness: 'late', checkedInAt: toTimestamp('11:12') },
    ],
    [
      'Checked in 10:00 AM · running over',
      '11:30',
      { status: 'checked_in', timeliness: 'late', checkedInAt: toTimestamp('10:00') },
    ],
    ['Completed 10:47 AM', '12:00', { status: 'completed', completedAt: toTimestamp('10:47') }],
    ['Not filled in time', '12:00', { status: 'expired', timeliness: null }],
    ['Not home', '12:00', { status: 'cancelled', timeliness: null, missedReasonCode: 'not_home' }],
  ])('says "%s" at %s', (expectedText, time, overrides) => {
    expect(getEtaStatusAt(time, overrides).text).toBe(expectedText);
  });

  it('drops an estimate that has passed', () => {
    const overrides = { ...enRoute, expectedArrivalAt: toTimestamp('10:05') };

    expect(getEtaStatusAt('10:20', overrides).text).toBe('En route since 9:40 AM');
  });

  it('warns of an estimate after the window while the visit is still on time', () => {
    const overrides = { ...enRoute, expectedArrivalAt: toTimestamp('11:10') };

    expect(getEtaStatusAt('10:50', overrides)).toEqual({
      text: 'Expected about 11:10 AM, after the window',
      tone: 'warning',
    });
  });
});

describe('getBadgeStatus', () => {
  it.each([
    ['late', { status: 'completed', timeliness: 'late' }],
    ['expired', { status: 'expired', timeliness: null }],
    ['cancelled', { status: 'cancelled', timeliness: null }],
    ['missed', { status: 'cancelled', timeliness: null, missedReasonCode: 'refused' }],
  ])('returns %s for %j', (expectedStatus, overrides) => {
    expect(getBadgeStatus(createMonitorRow(overrides))).toBe(expectedStatus);
  });
});
