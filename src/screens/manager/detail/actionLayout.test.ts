import {
  createAssignedRequestDetail,
  createRequestDetail,
} from '../../../../dev/InMemoryApi/fixtures/manager';
import { getActionLayout } from './actionLayout';

const OWNER_ID = 'manager-1';
const finished = { allowedActions: [], canEdit: false };

describe('getActionLayout', () => {
  it.each([
    ['an open request', createRequestDetail(), ['cancel', 'edit']],
    [
      'a withdrawn request',
      createRequestDetail({ allowedActions: ['cancel', 'reopen'] }),
      ['edit', 'reopen'],
    ],
    ['an accepted visit', createAssignedRequestDetail(), ['callPatient', 'callProvider']],
    [
      'a completed visit',
      createRequestDetail({ ...finished, status: 'completed' }),
      ['bookAgain', 'requestRecords'],
    ],
    [
      'an expired request',
      createRequestDetail({ ...finished, status: 'expired', allowedActions: ['reopen'] }),
      ['bookAgain', 'reopen'],
    ],
    [
      'a cancelled request',
      createRequestDetail({ ...finished, status: 'cancelled' }),
      ['callPatient', 'bookAgain'],
    ],
  ])('fills the footer of %s', (_description, request, expectedNames) => {
    expect(getActionLayout(request, OWNER_ID).footerNames).toEqual(expectedNames);
  });

  it('puts the other allowed actions in the More sheet', () => {
    const { moreNames } = getActionLayout(createAssignedRequestDetail(), OWNER_ID);

    expect(moreNames).toEqual(['bookAgain', 'transfer', 'release', 'cancel']);
  });

  it('offers no record request on a colleague’s visit', () => {
    const request = createRequestDetail({ ...finished, status: 'completed', canTakeOver: true });

    expect(Object.values(getActionLayout(request, 'admin-1')).flat()).not.toContain(
      'requestRecords',
    );
  });

  it.each([
    [1, false],
    [2, true],
  ])('with remainingCount=%d offers cancelling the series: %s', (remainingCount, isExpected) => {
    const request = createRequestDetail({ series: { position: 1, size: 3, remainingCount } });

    expect(getActionLayout(request, OWNER_ID).moreNames.includes('cancelSeries')).toBe(isExpected);
  });
});
