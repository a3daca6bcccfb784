import { act, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../../dev/InMemoryApi';
import { createMonitorRows } from '../../../../dev/InMemoryApi/fixtures/manager';
import { renderApp } from '../../../../dev/jest/render';
import { Card } from '../../../components/Card';

// Each render of a row calls Card once, with the row's testID.
jest.mock('../../../components/Card', () => ({
  Card: jest.fn(jest.requireActual('../../../components/Card').Card),
}));

const ROW_COUNT = 2000;
const POLLING_INTERVAL_MS = 30_000;

async function renderLongMonitor() {
  const api = new InMemoryApi();
  api.managerData.pageSize = ROW_COUNT;
  api.managerData.monitorRows = createMonitorRows(ROW_COUNT, 1);
  await renderApp({ api });
  await screen.findByText('On time · 2,000');
  // FlashList mounts its first rows over several frames.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return api;
}

async function getRowIdsRenderedByRefetch(api) {
  const requestCount = api.getRequests('GET /requests').length;
  Card.mockClear();
  await act(() => jest.advanceTimersByTimeAsync(POLLING_INTERVAL_MS));
  expect(api.getRequests('GET /requests').length).toBeGreaterThan(requestCount);
  return Card.mock.calls.map(([props]) => props.testID);
}

describe('Monitor with 2,000 rows', () => {
  it('mounts only the rows in and near the viewport', async () => {
    await renderLongMonitor();

    expect(screen.getAllByTestId(/^request-/).length).toBeLessThan(20);
  });

  it('renders one row again when one visit changes', async () => {
    const api = await renderLongMonitor();
    api.managerData.monitorRows[2].offeredCount = 3;

    expect(await getRowIdsRenderedByRefetch(api)).toEqual(['request-3']);
  });

  it('renders no row again when a refetch changes nothing', async () => {
    const api = await renderLongMonitor();

    expect(await getRowIdsRenderedByRefetch(api)).toEqual([]);
  });
});
