import { createAssignedRequestDetail } from '../../../../dev/InMemoryApi/fixtures/manager';
import { buildVisitListItems, isEarlyCheckIn } from './visitSchedule';

const context = { timezone: 'America/New_York', now: '2027-01-11T09:00-05:00' };

function createVisit(id, localStart, status = 'accepted') {
  return createAssignedRequestDetail({ id, windowStart: `${localStart}-05:00`, status });
}

function listKeys(...visits) {
  return buildVisitListItems(visits, context).map(({ key }) => key);
}

describe('buildVisitListItems', () => {
  it('groups visits by the day in the organisation’s timezone', () => {
    const keys = listKeys(
      createVisit('overdue', '2027-01-10T17:00'),
      createVisit('soon', '2027-01-11T10:00'),
      createVisit('evening', '2027-01-11T21:00'),
      createVisit('tuesday', '2027-01-12T09:00'),
      createVisit('friday', '2027-01-15T09:00'),
    );

    expect(keys).toEqual([
      'Now',
      'overdue',
      'soon',
      'Later today',
      'evening',
      'Tomorrow',
      'tuesday',
      'Fri, Jan 15',
      'friday',
    ]);
  });

  it('lists a visit in progress first, whatever its window', () => {
    const keys = listKeys(
      createVisit('noon', '2027-01-11T12:00'),
      createVisit('started', '2027-01-11T15:00', 'en_route'),
    );

    expect(keys).toEqual(['Now', 'started', 'Later today', 'noon']);
  });
});

describe('isEarlyCheckIn', () => {
  it.each([
    ['09:30', false],
    ['09:31', true],
  ])('at 09:00 for a window that opens at %s is %s', (time, expected) => {
    expect(isEarlyCheckIn(createVisit('visit', `2027-01-11T${time}`), context)).toBe(expected);
  });
});
