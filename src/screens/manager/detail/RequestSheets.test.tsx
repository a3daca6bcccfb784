import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createAssignedRequestDetail,
  createColleague,
  createRequestDetail,
} from '../../../../dev/InMemoryApi/fixtures/manager';
import {
  fillFields,
  pressButton,
  pressRadio,
  pressSheetButton,
} from '../../../../dev/jest/interactions';
import { renderDetail } from '../../../../dev/jest/requestDetail';

async function selectMoreAction(name) {
  await pressButton('More');
  await pressButton(name);
}

function enterReason(reason) {
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
}

const getBodies = (api, route) => api.getRequests(route).map(({ body }) => body);

describe('Request Detail actions', () => {
  it('cancels with the reason', async () => {
    const { api } = await renderDetail(createRequestDetail());
    await pressButton('Cancel request');
    enterReason('Admitted');

    await pressSheetButton('Cancel this request?', 'Cancel request');

    await screen.findByText('Cancelled');
    expect(getBodies(api, 'POST /requests/:id/cancel')).toEqual([{ reason: 'Admitted' }]);
  });

  it('keeps the reason when cancelling is refused', async () => {
    const { api } = await renderDetail(createRequestDetail());
    api.refuse('POST /requests/:id/cancel', 409, { code: 'wrong_status', message: 'Too late.' });
    await pressButton('Cancel request');
    enterReason('Admitted');

    await pressSheetButton('Cancel this request?', 'Cancel request');

    await screen.findByText('Too late.');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Admitted');
  });

  it('cancels the remaining visits of a series', async () => {
    await renderDetail(
      createRequestDetail({ series: { position: 2, size: 12, remainingCount: 11 } }),
    );
    await selectMoreAction(/Cancel all remaining/);
    enterReason('Discharged');

    await pressButton('Cancel 11 visits');

    expect(await screen.findByText('11 visits cancelled')).toBeOnTheScreen();
  });

  it('reopens a withdrawn request in the same window', async () => {
    const request = createRequestDetail({ allowedActions: ['cancel', 'reopen'] });
    const { api } = await renderDetail(request);
    api.on('POST /requests/:id/reopen', () => request);

    await pressButton('Reopen');

    expect(await screen.findByText('Request reopened')).toBeOnTheScreen();
  });

  it('releases the provider with the reason and the version', async () => {
    const { api } = await renderDetail(createAssignedRequestDetail());
    await selectMoreAction(/Release provider/);
    enterReason('Sick');

    await pressButton('Release provider');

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

    await pressButton('Release provider');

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

    await pressButton('Mark as missed');

    expect(await screen.findByText('Choose what happened.')).toBeOnTheScreen();
  });

  it('transfers the request to the chosen colleague', async () => {
    const { api } = await renderDetail(createRequestDetail(), { colleagues: [createColleague()] });
    await selectMoreAction('Transfer to a colleague');
    await pressRadio(/Owen Fitzgerald/);

    await pressButton('Transfer');

    await screen.findByText('Transferred to Owen Fitzgerald');
    expect(getBodies(api, 'POST /requests/:id/transfer')).toEqual([{ ownerId: 'manager-2' }]);
  });

  it('does not offer the owner as a colleague', async () => {
    const colleagues = [createColleague({ id: 'manager-1' })];
    await renderDetail(createRequestDetail(), { colleagues });

    await selectMoreAction('Transfer to a colleague');

    expect(await screen.findByText(/^There is no other case manager/)).toBeOnTheScreen();
  });

  it('finds a colleague beyond the first five by search', async () => {
    const colleagues = ['Ana', 'Ben', 'Cy', 'Di', 'Ed', 'Zoe'].map((displayName) =>
      createColleague({ id: displayName, displayName }),
    );
    const { api } = await renderDetail(createRequestDetail());
    api.on('GET /colleagues', ({ query }) => ({
      items: colleagues.filter(({ displayName }) => displayName.startsWith(query.q ?? '')),
      nextCursor: null,
    }));
    await selectMoreAction('Transfer to a colleague');

    await fillFields({ 'Search case managers': ' Zo ' });

    expect(await screen.findByRole('radio', { name: /Zoe/ })).toBeOnTheScreen();
  });
});
