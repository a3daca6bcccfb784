import { act, screen } from '@testing-library/react-native';

import { createMonitorRow } from '../../../../dev/InMemoryApi/fixtures/manager';
import { pressButton, pressRadio } from '../../../../dev/jest/interactions';
import { createFilteringMonitorApi, createMonitorApi } from '../../../../dev/jest/monitor';
import { relaunchOffline, renderApp, setOnline } from '../../../../dev/jest/render';
import { PREFETCH_INTERVAL_MS } from '../../../hooks/usePrefetchQueries';

const row = createMonitorRow();
const lateRow = createMonitorRow({ number: 1001, group: 'late', timeliness: 'late' });

async function renderEmptyToday(api) {
  const app = await renderApp({ api });
  await screen.findByText('No visits today');
  return app;
}

describe('Monitor offline', () => {
  it('disables "+" offline', async () => {
    const app = await renderApp({ api: createMonitorApi([lateRow]) });
    await screen.findByTestId('request-1001');

    await setOnline(app, false);

    expect(screen.getByRole('button', { name: 'New request' })).toBeDisabled();
  });

  it('filters the cached rows by group offline', async () => {
    const app = await renderApp({ api: createMonitorApi([lateRow, row]) });
    await screen.findByTestId('request-1001');
    await setOnline(app, false);

    await pressButton('On time: 1');

    expect(screen.getAllByTestId(/^request-/)).toEqual([screen.getByTestId('request-1042')]);
  });

  it.each([
    ['Week', 'week'],
    ['All', 'all'],
  ])('opens %s after a cold start without an earlier visit', async (label, storedScope) => {
    const api = createFilteringMonitorApi(({ scope }) => (scope === storedScope ? [row] : []));
    await relaunchOffline(await renderEmptyToday(api));

    await pressRadio(label);

    expect(await screen.findByTestId('request-1042')).toBeOnTheScreen();
  });

  it('opens Everyone for an admin after a cold start', async () => {
    const api = createFilteringMonitorApi(({ owner }) => (owner === 'everyone' ? [row] : []), {
      isAdmin: true,
    });
    await relaunchOffline(await renderEmptyToday(api));
    await pressButton('Whose requests: Mine');

    await pressRadio(/Everyone/);

    expect(await screen.findByTestId('request-1042')).toBeOnTheScreen();
  });

  it('refreshes the stored copy of a scope that is not shown', async () => {
    const weekRows = [];
    const app = await renderEmptyToday(
      createFilteringMonitorApi(({ scope }) => (scope === 'week' ? weekRows : [])),
    );
    weekRows.push(row);
    await act(() => jest.advanceTimersByTimeAsync(PREFETCH_INTERVAL_MS));
    await relaunchOffline(app);

    await pressRadio('Week');

    expect(await screen.findByTestId('request-1042')).toBeOnTheScreen();
  });
});
