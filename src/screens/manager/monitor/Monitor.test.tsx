import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InMemoryApi } from '../../../../dev/InMemoryApi';
import { createManagerAccount } from '../../../../dev/InMemoryApi/fixtures/accounts';
import {
  createMonitorRow,
  createMonitorRows,
  createRequestDetail,
} from '../../../../dev/InMemoryApi/fixtures/manager';
import { renderApp, setOnline } from '../../../../dev/jest/render';

const lateRow = createMonitorRow({
  number: 1001,
  group: 'late',
  timeliness: 'late',
  status: 'accepted',
});

function createApi(monitorRows, userOverrides = {}) {
  const api = new InMemoryApi(createManagerAccount(userOverrides));
  api.managerData.monitorRows = monitorRows;
  return api;
}

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function waitForQuery(api, expectedQuery) {
  return waitFor(() =>
    expect(api.getRequests('GET /requests').at(-1).query).toMatchObject(expectedQuery),
  );
}

describe('Monitor rows', () => {
  it('shows the initials, care, window, badge, provider and ETA status of a visit', async () => {
    const row = createMonitorRow({ status: 'accepted', providerName: 'Priya Nair' });

    await renderApp({ api: createApi([row]) });

    expect(await screen.findByTestId('request-1042')).toHaveTextContent(
      /JW.*Nurse · Wound care.*10:00 – 11:00 AM · 45 min.*On time.*Priya Nair.*Accepted/,
    );
  });

  it('names the day of a visit that is not today', async () => {
    const window = { windowStart: '2027-01-12T15:00:00Z', windowEnd: '2027-01-12T16:00:00Z' };

    await renderApp({ api: createApi([createMonitorRow(window)]) });

    expect(await screen.findByText('Tomorrow 10:00 – 11:00 AM · 45 min')).toBeOnTheScreen();
  });

  it('marks an urgent request', async () => {
    await renderApp({ api: createApi([createMonitorRow({ urgency: 'urgent' })]) });

    expect(await screen.findByText('Urgent')).toBeOnTheScreen();
  });

  it('opens Request Detail from a row', async () => {
    const api = createApi([createMonitorRow()]);
    api.managerData.requests.push(createRequestDetail());
    await renderApp({ api });

    fireEvent.press(await screen.findByTestId('request-1042'));

    expect(await screen.findByText('June Whitaker')).toBeOnTheScreen();
  });

  it('refreshes after 30 seconds', async () => {
    const { api } = await renderApp({ api: createApi([createMonitorRow()]) });
    await screen.findByText('Awaiting provider');
    api.managerData.monitorRows[0].offeredCount = 3;

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(await screen.findByText('Offered to 3')).toBeOnTheScreen();
  });
});

describe('Monitor filters', () => {
  it('requests the selected scope', async () => {
    const { api } = await renderApp({ api: createApi([lateRow]) });

    await press('Week', 'radio');

    await waitForQuery(api, { scope: 'week' });
  });

  it('shows only the group of the pressed tile', async () => {
    await renderApp({ api: createApi([lateRow, createMonitorRow()]) });

    await press('Late: 1');

    expect(screen.getAllByTestId(/^request-/)).toEqual([screen.getByTestId('request-1001')]);
  });

  it('shows every group again when the filter is cleared', async () => {
    await renderApp({ api: createApi([lateRow, createMonitorRow()]) });
    await press('Late: 1');

    await press('Clear filter');

    expect(screen.getAllByTestId(/^request-/)).toHaveLength(2);
  });

  it('loads the next page when the end of a group is in view', async () => {
    const api = createApi(createMonitorRows(3, 1));
    api.managerData.pageSize = 2;
    await renderApp({ api });

    await press('Show all 3 on time');

    expect(await screen.findByTestId('request-3')).toBeOnTheScreen();
  });

  it('searches all dates for the trimmed text', async () => {
    const { api } = await renderApp({ api: createApi([lateRow]) });
    await press('Search');

    fireEvent.changeText(screen.getByLabelText('Patient name or request number'), ' june ');

    await waitForQuery(api, { scope: 'all', q: 'june' });
  });

  it('lets an admin switch to everyone’s requests', async () => {
    const { api } = await renderApp({ api: createApi([lateRow], { isAdmin: true }) });
    await screen.findByTestId('request-1001');
    await press('Whose requests: Mine');

    await press(/Everyone/, 'radio');

    await waitForQuery(api, { owner: 'everyone' });
  });

  it('offers no owner filter to a case manager who is not an admin', async () => {
    await renderApp({ api: createApi([lateRow]) });
    await screen.findByTestId('request-1001');

    expect(screen.queryByRole('button', { name: /Whose requests/ })).toBeNull();
  });
});

describe('Monitor states', () => {
  it('prompts for the first request', async () => {
    await renderApp({ api: createApi([]) });

    expect(await screen.findByText('No requests yet — create your first')).toBeOnTheScreen();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isAdmin=%s shows %d invite rows', async (isAdmin, expectedCount) => {
    await renderApp({ api: createApi([], { isAdmin }) });
    await screen.findByText('No requests yet — create your first');

    expect(screen.queryAllByText('Invite your providers')).toHaveLength(expectedCount);
  });

  it('offers the week when only today is empty', async () => {
    const api = createApi([]);
    api.managerData.requests.push(createRequestDetail());
    await renderApp({ api });

    await press('Show this week');

    expect(await screen.findByText('No visits this week')).toBeOnTheScreen();
  });

  it('says that the selected group is empty', async () => {
    await renderApp({ api: createApi([lateRow]) });

    await press('At risk: 0');

    expect(screen.getByText('No at risk visits')).toBeOnTheScreen();
  });

  it('loads the rows on Retry after a timeout', async () => {
    const api = createApi([lateRow]);
    api.timeOut('GET /requests');
    await renderApp({ api });
    await screen.findByText('The server took too long to answer.');
    api.restore('GET /requests');

    await press('Retry');

    expect(await screen.findByTestId('request-1001')).toBeOnTheScreen();
  });

  it('disables "+" offline', async () => {
    const app = await renderApp({ api: createApi([lateRow]) });
    await screen.findByTestId('request-1001');

    await setOnline(app, false);

    expect(screen.getByRole('button', { name: 'New request' })).toBeDisabled();
  });

  it('filters the cached rows by group offline', async () => {
    const app = await renderApp({ api: createApi([lateRow, createMonitorRow()]) });
    await screen.findByTestId('request-1001');
    await setOnline(app, false);

    await press('On time: 1');

    expect(screen.getAllByTestId(/^request-/)).toEqual([screen.getByTestId('request-1042')]);
  });
});
