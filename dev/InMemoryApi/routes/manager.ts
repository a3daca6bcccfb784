import type {
  Colleague,
  ColleaguePage,
  DirectOfferInput,
  GroupCounts,
  MonitorGroup,
  MonitorGroupPage,
  MonitorPage,
  MonitorRow,
  RequestCandidates,
  VisitDetail,
} from '../../../src/api';
import { getById } from '../getById';
import type { RegisterRoutes } from '../SessionRouter';

interface ManagerData {
  monitorRows: MonitorRow[];
  /** Rows per group in one response. */
  pageSize: number;
  requests: VisitDetail[];
  candidates: RequestCandidates;
  colleagues: Colleague[];
}

const ZERO_COUNTS: GroupCounts = {
  late: 0,
  at_risk: 0,
  unfilled: 0,
  expired: 0,
  on_time: 0,
  completed: 0,
  cancelled: 0,
};

/** Groups and pages the rows, ignoring scope, owner and search. A cursor is a row offset. */
export function buildMonitorPage(data: ManagerData, query: Record<string, unknown>): MonitorPage {
  const start = Number(query.cursor ?? 0);
  const end = start + data.pageSize;
  const page: MonitorPage = {
    items: [],
    nextCursor: null,
    groupCounts: { ...ZERO_COUNTS },
    groupCursors: [],
    hasAnyRequest: data.monitorRows.length + data.requests.length > 0,
  };
  for (const group of Object.keys(ZERO_COUNTS) as MonitorGroup[]) {
    const rows = data.monitorRows.filter((row) => row.group === group);
    page.groupCounts[group] = rows.length;
    if (rows.length > data.pageSize) {
      page.groupCursors.push({ group, cursor: String(data.pageSize) });
    }
    if ((query.group ?? group) === group) {
      page.items.push(...rows.slice(start, end));
    }
    if (query.group === group && end < rows.length) {
      page.nextCursor = String(end);
    }
  }
  return page;
}

export const registerManagerRoutes: RegisterRoutes<ManagerData> = (router) => {
  const data: ManagerData = {
    monitorRows: [],
    pageSize: 50,
    requests: [],
    candidates: { matchingProviders: [], unmatchedProviders: [] },
    colleagues: [],
  };

  router.on<MonitorPage>('GET /requests', ({ query }) => buildMonitorPage(data, query));
  router.on<MonitorGroupPage>('GET /requests/group', ({ query }) => {
    const { items, nextCursor } = buildMonitorPage(data, query);
    return { items, nextCursor };
  });
  router.on<VisitDetail>('GET /requests/:id', ({ pathParams }) =>
    getById(data.requests, pathParams.id),
  );
  router.on<VisitDetail>('POST /requests/:id/cancel', ({ pathParams }) =>
    Object.assign(getById(data.requests, pathParams.id), {
      status: 'cancelled',
      timeliness: null,
      allowedActions: [],
      canEdit: false,
    }),
  );
  router.on('POST /requests/:id/release', ({ pathParams }) =>
    getById(data.requests, pathParams.id),
  );
  router.on('POST /requests/:id/cancel-series', ({ pathParams }) => ({
    cancelledCount: getById(data.requests, pathParams.id).series?.remainingCount,
  }));
  router.on('POST /requests/:id/transfer', () => undefined);
  router.on<RequestCandidates>('GET /requests/:id/candidates', () => data.candidates);
  router.on<unknown, DirectOfferInput>('POST /requests/:id/ask', ({ body }) => {
    for (const provider of data.candidates.matchingProviders) {
      provider.isAsked ||= provider.id === body.providerId;
    }
  });
  router.on<ColleaguePage>('GET /colleagues', () => ({ items: data.colleagues, nextCursor: null }));
  return data;
};
