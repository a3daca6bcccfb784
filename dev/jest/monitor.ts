import type { MonitorRow } from '../../src/api';
import { InMemoryApi } from '../InMemoryApi';
import { createManagerAccount } from '../InMemoryApi/fixtures/accounts';
import { buildMonitorPage } from '../InMemoryApi/routes/manager';

type UserOverrides = Parameters<typeof createManagerAccount>[0];

/** An API that lists `monitorRows` under every filter. */
export function createMonitorApi(
  monitorRows: MonitorRow[],
  userOverrides?: UserOverrides,
): InMemoryApi {
  const api = new InMemoryApi(createManagerAccount(userOverrides));
  api.managerData.monitorRows = monitorRows;
  return api;
}

/** An API whose rows depend on the query, for a case manager who owns some request. */
export function createFilteringMonitorApi(
  getRows: (query: Record<string, unknown>) => MonitorRow[],
  userOverrides?: UserOverrides,
): InMemoryApi {
  const api = createMonitorApi([], userOverrides);
  api.on('GET /requests', ({ query }) => ({
    ...buildMonitorPage({ ...api.managerData, monitorRows: getRows(query) }, query),
    hasAnyRequest: true,
  }));
  return api;
}
