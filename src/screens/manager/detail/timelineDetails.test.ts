import {
  createRequestDetail,
  createTimelineEvent,
} from '../../../../dev/InMemoryApi/fixtures/manager';
import { getTimelineDetails } from './timelineDetails';

const context = { timezone: 'America/New_York', now: '2027-01-11T14:00:00Z' };

function getLines(eventOverrides, requestOverrides = {}) {
  const event = createTimelineEvent(eventOverrides);
  const details = getTimelineDetails(event, createRequestDetail(requestOverrides), context);
  return details.map(({ text }) => text).filter(Boolean);
}

describe('getTimelineDetails', () => {
  it.each([
    ['At the address (40 m)', { locationVerdict: 'at_address', distanceM: 40 }],
    ['1.2 km away', { locationVerdict: 'away', distanceM: 1200 }],
    [
      'Location inconclusive: accurate only to 800 m',
      { locationVerdict: 'inconclusive', distanceM: 600, accuracyM: 800 },
    ],
    ['Location not shared', { locationVerdict: 'not_shared' }],
  ])('describes a check-in as "%s"', (expectedLine, location) => {
    expect(getLines({ action: 'check_in', ...location })).toEqual([expectedLine]);
  });

  it('attributes an inconclusive location to an approximate address', () => {
    const event = { action: 'check_in', locationVerdict: 'inconclusive', accuracyM: 10 };

    expect(getLines(event, { geocodePrecision: 'postcode' })).toEqual([
      'Location inconclusive: the address is approximate',
    ]);
  });

  it('gives the visit note with the completion', () => {
    expect(getLines({ action: 'complete' }, { visitNote: 'Healing.' })).toContain('Healing.');
  });

  it('gives the provider and the reason of a withdrawal', () => {
    expect(getLines({ action: 'withdraw', reason: 'Flat tyre' })).toEqual([
      'Priya Nair',
      'Flat tyre',
    ]);
  });

  it('gives the cause and the note of a missed visit', () => {
    const event = { action: 'mark_missed', reason: 'Rang twice' };

    expect(getLines(event, { missedReasonCode: 'not_home' })).toEqual([
      'Not home · Priya Nair',
      'Rang twice',
    ]);
  });
});
