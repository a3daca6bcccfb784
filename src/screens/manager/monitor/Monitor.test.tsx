import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createMonitorRow,
  createMonitorRows,
  createRequestDetail,
} from '../../../../dev/InMemoryApi/fixtures/manager';
import { pressButton, pressRadio } from '../../../../dev/jest/interactions';
import { createFilteringMonitorApi, createMonitorApi } from '../../../../dev/jest/monitor';
import { renderApp } from '../../../../dev/jest/render';

const lateRow = createMonitorRow({
  number: 1001,
  group: 'late',
  timeliness: 'late',
  status: 'accepted',
});

describe('Monitor rows', () => {
  it('shows the initials, care, window, badge, provider and ETA status of a visit', async () => {
    const row = createMonitorRow({ status: 'accepted', providerName: 'Priya Nair' });

    await renderApp({ api: createMonitorApi([row]) });

    expect(await screen.findByTestId('request-1042')).toHaveTextContent(
      /JW.*Nurse · Wound care.*10:00 – 11:00 AM · 45 min.*On time.*Priya Nair.*Accepted/,
    );
  });

  it('names the day of a visit that is not today', async () => {
    const window = { windowStart: '2027-01-12T15:00:00Z', windowEnd: '2027-01-12T16:00:00Z' };

    await renderApp({ api: createMonitorApi([createMonitorRow(window)]) });

    expect(await screen.findByText('Tomorrow 10:00 – 11:00 AM · 45 min')).toBeOnTheScreen();
  });

  it('marks an urgent request', async () => {
    await renderApp({ api: createMonitorApi([createMonitorRow({ urgency: 'urgent' })]) });

    expect(await screen.findByText('Urgent')).toBeOnTheScreen();
  });

  it('opens Request Detail from a row', async () => {
    const api = createMonitorApi([createMonitorRow()]);
    api.managerData.requests.push(createRequestDetail());
    await renderApp({ api });

    fireEvent.press(await screen.findByTestId('request-1042'));

    expect(await screen.findByText('June Whitaker')).toBeOnTheScreen();
  });

  it('refreshes after 30 seconds', async () => {
    const { api } = await renderApp({ api: createMonitorApi([createMonitorRow()]) });
    await screen.findByText('Awaiting provider');
    api.managerData.monitorRows[0].offeredCount = 3;

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(await screen.findByText('Offered to 3')).toBeOnTheScreen();
  });
});

describe('Monitor filters', () => {
  it('lists the rows of the selected scope', async () => {
    await renderApp({
      api: createFilteringMonitorApi(({ scope }) => (scope === 'week' ? [lateRow] : [])),
    });

    await pressRadio('Week');

    expect(await screen.findByTestId('request-1001')).toBeOnTheScreen();
  });

  it('shows only the group of the pressed tile', async () => {
    await renderApp({ api: createMonitorApi([lateRow, createMonitorRow()]) });

    await pressButton('Late: 1');

    expect(screen.getAllByTestId(/^request-/)).toEqual([screen.getByTestId('request-1001')]);
  });

  it('shows every group again when the filter is cleared', async () => {
    await renderApp({ api: createMonitorApi([lateRow, createMonitorRow()]) });
    await pressButton('Late: 1');

    await pressButton('Clear filter');

    expect(screen.getAllByTestId(/^request-/)).toHaveLength(2);
  });

  it('loads the next page when the end of a group is in view', async () => {
    const api = createMonitorApi(createMonitorRows(3, 1));
    api.managerData.pageSize = 2;
    await renderApp({ api });

    await pressButton('Show all 3 on time');

    expect(await screen.findByTestId('request-3')).toBeOnTheScreen();
  });

  it('retries a failed page on Load more', async () => {
    const api = createMonitorApi(createMonitorRows(3, 1));
    api.managerData.pageSize = 2;
    await renderApp({ api });
    await screen.findByTestId('request-1');
    api.timeOut('GET /requests/group');
    await pressButton('Show all 3 on time');
    await screen.findByRole('button', { name: 'Load more' });
    api.restore('GET /requests/group');

    await pressButton('Load more');

    expect(await screen.findByTestId('request-3')).toBeOnTheScreen();
  });

  it('searches all dates for the trimmed text', async () => {
    const { api } = await renderApp({ api: createMonitorApi([lateRow]) });
    await pressButton('Search');

    fireEvent.changeText(screen.getByLabelText('Patient name or request number'), ' june ');

    await waitFor(() =>
      expect(api.getRequests('GET /requests').at(-1).query).toMatchObject({
        scope: 'all',
        q: 'june',
      }),
    );
  });

  it('lets an admin switch to everyone’s requests', async () => {
    const api = createFilteringMonitorApi(({ owner }) => (owner === 'everyone' ? [lateRow] : []), {
      isAdmin: true,
    });
    await renderApp({ api });
    await screen.findByText('No visits today');
    await pressButton('Whose requests: Mine');

    await pressRadio(/Everyone/);

    expect(await screen.findByTestId('request-1001')).toBeOnTheScreen();
  });

  it('offers no owner filter to a case manager who is not an admin', async () => {
    await renderApp({ api: createMonitorApi([lateRow]) });
    await screen.findByTestId('request-1001');

    expect(screen.queryByRole('button', { name: /Whose requests/ })).toBeNull();
  });
});

describe('Monitor states', () => {
  it('prompts for the first request', async () => {
    await renderApp({ api: createMonitorApi([]) });

    expect(await screen.findByText('No requests yet — create your first')).toBeOnTheScreen();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isAdmin=%s shows %d invite rows', async (isAdmin, expectedCount) => {
    await renderApp({ api: createMonitorApi([], { isAdmin }) });
    await screen.findByText('No requests yet — create your first');

    expect(screen.queryAllByText('Invite your providers')).toHaveLength(expectedCount);
  });

  it('offers the week when only today is empty', async () => {
    const api = createMonitorApi([]);
    api.managerData.requests.push(createRequestDetail());
    await renderApp({ api });

    await pressButton('Show this week');

    expect(await screen.findByText('No visits this week')).toBeOnTheScreen();
  });

  it('says that the selected group is empty', async () => {
    await renderApp({ api: createMonitorApi([lateRow]) });

    await pressButton('At risk: 0');

    expect(screen.getByText('No at risk visits')).toBeOnTheScreen();
  });

  it('loads the rows on Retry after a timeout', async () => {
    const api = createMonitorApi([lateRow]);
    api.timeOut('GET /requests');
    await renderApp({ api });
    await screen.findByText('The server took too long to answer.');
    api.restore('GET /requests');

    await pressButton('Retry');

    expect(await screen.findByTestId('request-1001')).toBeOnTheScreen();
  });
});
