import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { InMemoryApi } from '../../../../dev/InMemoryApi';
import {
  createAssignedRequestDetail,
  createColleague,
  createMatchingProvider,
  createRequestDetail,
} from '../../../../dev/InMemoryApi/fixtures/manager';
import { renderScreen, setOnline } from '../../../../dev/jest/render';

async function renderDetail(request, managerData = {}) {
  const api = new InMemoryApi();
  Object.assign(api.managerData, { requests: [request] }, managerData);
  const app = await renderScreen('RequestDetail', { requestId: request.id }, { api });
  await screen.findByText('June Whitaker');
  return app;
}

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function selectMoreAction(name) {
  await press('More');
  await press(name);
}

/** Presses the button in the sheet titled `sheetTitle`, since the footer can have its namesake. */
function confirm(sheetTitle, name) {
  fireEvent.press(within(screen.getByLabelText(sheetTitle)).getByRole('button', { name }));
}

function enterReason(reason) {
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
}

const getBodies = (api, route) => api.getRequests(route).map(({ body }) => body);

describe('Request Detail', () => {
  it('shows every field of the request', async () => {
    await renderDetail(createRequestDetail({ addressUnit: 'Apt 4', notes: 'Left heel' }));

    expect(screen.getByTestId('patient-card')).toHaveTextContent(
      /Nurse · Wound care · Routine.*Today, 10:00 – 11:00 AM · 45 min.*1418 Newton St.*Apt 4.*\(202\) 555-0142.*Side door.*Left heel/,
    );
  });

  it('says when the address is approximate', async () => {
    await renderDetail(createRequestDetail({ geocodePrecision: 'postcode' }));

    expect(screen.getByText(/^Approximate location/)).toBeOnTheScreen();
  });

  it('calls the provider, offline too', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await setOnline(await renderDetail(createAssignedRequestDetail()), false);

    await press('Call provider');

    expect(openUrl).toHaveBeenCalledWith('tel:+12025550177');
  });

  it('disables cancelling offline', async () => {
    await setOnline(await renderDetail(createRequestDetail()), false);

    expect(screen.getByRole('button', { name: 'Cancel request' })).toBeDisabled();
  });

  it('lists the record requests of a completed visit', async () => {
    const api = new InMemoryApi();
    api.managerData.requests.push(createAssignedRequestDetail({ status: 'completed' }));
    const record = {
      id: 'record-1',
      recordTypes: ['vitals'],
      dueDate: '2027-01-08',
      status: 'pending',
      isOverdue: true,
    };
    api.on('GET /records', ({ query }) => ({
      items: query.visitRequestId === 'request-1042' ? [record] : [],
      nextCursor: null,
    }));

    await renderScreen('RequestDetail', { requestId: 'request-1042' }, { api });

    expect(await screen.findByRole('button', { name: /Vitals/ })).toHaveTextContent(
      /3 days.*Overdue/,
    );
  });

  it('explains a request that the user may not see', async () => {
    await renderScreen('RequestDetail', { requestId: 'transferred-request' });

    expect(await screen.findByText('This request isn’t on your Monitor')).toBeOnTheScreen();
  });
});

describe('Request Detail actions', () => {
  it('cancels with the reason', async () => {
    const { api } = await renderDetail(createRequestDetail());
    await press('Cancel request');
    enterReason('Admitted');

    confirm('Cancel this request?', 'Cancel request');

    await screen.findByText('Cancelled');
    expect(getBodies(api, 'POST /requests/:id/cancel')).toEqual([{ reason: 'Admitted' }]);
  });

  it('keeps the reason when cancelling is refused', async () => {
    const { api } = await renderDetail(createRequestDetail());
    api.refuse('POST /requests/:id/cancel', 409, { code: 'wrong_status', message: 'Too late.' });
    await press('Cancel request');
    enterReason('Admitted');

    confirm('Cancel this request?', 'Cancel request');

    await screen.findByText('Too late.');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Admitted');
  });

  it('cancels the remaining visits of a series', async () => {
    await renderDetail(
      createRequestDetail({ series: { position: 2, size: 12, remainingCount: 11 } }),
    );
    await selectMoreAction(/Cancel all remaining/);
    enterReason('Discharged');

    await press('Cancel 11 visits');

    expect(await screen.findByText('11 visits cancelled')).toBeOnTheScreen();
  });

  it('reopens a withdrawn request in the same window', async () => {
    const request = createRequestDetail({ allowedActions: ['cancel', 'reopen'] });
    const { api } = await renderDetail(request);
    api.on('POST /requests/:id/reopen', () => request);

    await press('Reopen');

    expect(await screen.findByText('Request reopened')).toBeOnTheScreen();
  });

  it('releases the provider with the reason and the version', async () => {
    const { api } = await renderDetail(createAssignedRequestDetail());
    await selectMoreAction(/Release provider/);
    enterReason('Sick');

    await press('Release provider');

    await screen.findByText(/^Provider released/);
    expect(getBodies(api, 'POST /requests/:id/release')).toEqual([{ reason: 'Sick', version: 2 }]);
  });

  it('sends the old version when another provider accepts while the release sheet is open', async () => {
    const { api } = await renderDetail(createAssignedRequestDetail());
    await selectMoreAction(/Release provider/);
    enterReason('Sick');
    api.managerData.requests = [
      createAssignedRequestDetail({
        assignedProviderId: 'provider-2',
        providerName: 'Grace Adeyemi',
        version: 4,
      }),
    ];
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await screen.findByText('Grace Adeyemi');

    await press('Release provider');

    await waitFor(() =>
      expect(getBodies(api, 'POST /requests/:id/release')).toMatchObject([{ version: 2 }]),
    );
  });

  it('warns that a release expires a request whose window has started', async () => {
    await renderDetail(createAssignedRequestDetail({ windowStart: '2027-01-11T13:30:00Z' }));

    await selectMoreAction(/Release provider/);

    expect(screen.getByText(/The window has started, so the request expires/)).toBeOnTheScreen();
  });

  it('requires a cause to mark a visit as missed', async () => {
    await renderDetail(createAssignedRequestDetail({ allowedActions: ['mark_missed'] }));
    await selectMoreAction(/Mark as missed/);

    await press('Mark as missed');

    expect(await screen.findByText('Choose what happened.')).toBeOnTheScreen();
  });

  it('transfers the request to the chosen colleague', async () => {
    const { api } = await renderDetail(createRequestDetail(), { colleagues: [createColleague()] });
    await selectMoreAction('Transfer to a colleague');
    await press(/Owen Fitzgerald/, 'radio');

    await press('Transfer');

    await screen.findByText('Transferred to Owen Fitzgerald');
    expect(getBodies(api, 'POST /requests/:id/transfer')).toEqual([{ ownerId: 'manager-2' }]);
  });

  it('does not offer the owner as a colleague', async () => {
    const colleagues = [createColleague({ id: 'manager-1' })];
    await renderDetail(createRequestDetail(), { colleagues });

    await selectMoreAction('Transfer to a colleague');

    expect(await screen.findByText(/^There is no other case manager/)).toBeOnTheScreen();
  });
});

describe('Request Detail candidates', () => {
  function renderCandidates(matchingProviders, unmatchedProviders = []) {
    return renderDetail(createRequestDetail(), {
      candidates: { matchingProviders, unmatchedProviders },
    });
  }

  it('marks a provider as asked', async () => {
    await renderCandidates([createMatchingProvider()]);

    await press('Ask Priya Nair');

    expect(await screen.findByText('Asked')).toBeOnTheScreen();
  });

  it('calls a candidate', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderCandidates([createMatchingProvider({ phone: '+12025550188' })]);

    await press('Call Priya Nair');

    expect(openUrl).toHaveBeenCalledWith('tel:+12025550188');
  });

  it('marks a provider who has visited the patient', async () => {
    await renderCandidates([createMatchingProvider({ hasVisitedPatient: true })]);

    expect(await screen.findByText('Has visited this patient')).toBeOnTheScreen();
  });

  it('names the criterion that excludes a provider', async () => {
    await renderCandidates([], [{ ...createMatchingProvider(), failedCriterion: 'time_off' }]);

    expect(await screen.findByText('On time off')).toBeOnTheScreen();
  });

  it('reveals the providers after the nearest three', async () => {
    await renderCandidates(['1', '2', '3', '4'].map((id) => createMatchingProvider({ id })));

    await press('Show 1 more');

    expect(screen.getAllByTestId(/^candidate-/)).toHaveLength(4);
  });
});
