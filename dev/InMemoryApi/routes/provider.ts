import type {
  AcceptInput,
  MatchHints,
  OpenRequest,
  OpenRequestDetail,
  OpenRequestPage,
  ProviderProfileInput,
  ProviderProfileOutput,
  Status,
  TimeOffInput,
  TimeOffOutput,
  TimeOffPage,
  TravelFeasibility,
  Visit,
  VisitPage,
} from '../../../src/api';
import { createAssignedRequestDetail } from '../fixtures/manager';
import {
  createMatchHints,
  createProviderProfile,
  createTimeOff,
  createTravelFeasibility,
} from '../fixtures/provider';
import { getById } from '../getById';
import { RefusalError } from '../Router';
import type { RegisterRoutes, SessionRouter } from '../SessionRouter';

interface ProviderData {
  openRequests: OpenRequest[];
  travelFeasibility: TravelFeasibility;
  hints: MatchHints;
  visits: Visit[];
  profile: ProviderProfileOutput;
  timeOff: TimeOffOutput[];
}

const STATUSES_BY_STEP: Record<string, Status> = {
  'en-route': 'en_route',
  'check-in': 'checked_in',
  complete: 'completed',
  withdraw: 'open',
  'mark-missed': 'cancelled',
};
const ASSIGNED_STATUSES: Status[] = ['accepted', 'en_route', 'checked_in'];

function registerOpenRequestRoutes(router: SessionRouter, data: ProviderData): void {
  router.on<OpenRequestPage>('GET /requests/open', () => ({
    items: data.openRequests,
    nextCursor: null,
    totalCount: data.openRequests.length,
  }));
  router.on<OpenRequestDetail>('GET /requests/open/:id', ({ pathParams }) => ({
    ...getById(data.openRequests, pathParams.id),
    travelFeasibility: data.travelFeasibility,
  }));
  router.on<MatchHints>('GET /matching/hints', () => data.hints);
  router.on<Visit, AcceptInput>('POST /requests/:id/accept', ({ pathParams, body }) => {
    const request = data.openRequests.find(({ id }) => id === pathParams.id);
    if (request?.version !== body.version) {
      throw new RefusalError(409, { code: 'already_taken', message: 'Already taken' });
    }
    const visit = createAssignedRequestDetail({ ...request, version: request.version + 1 });
    data.openRequests = data.openRequests.filter(({ id }) => id !== request.id);
    data.visits.push(visit);
    return visit;
  });
}

function registerVisitRoutes(router: SessionRouter, data: ProviderData): void {
  router.on<VisitPage>('GET /requests/assigned', () => ({
    items: data.visits.filter(({ status }) => ASSIGNED_STATUSES.includes(status)),
    nextCursor: null,
  }));
  for (const [step, status] of Object.entries(STATUSES_BY_STEP)) {
    router.on<Visit | undefined>(`POST /requests/:id/${step}`, ({ pathParams }) => {
      // A case manager's tests mark a visit as missed without arranging `visits`.
      const visit = data.visits.find(({ id }) => id === pathParams.id);
      return visit && Object.assign(visit, { status });
    });
  }
  router.on<Visit>('POST /requests/:id/position', ({ pathParams }) =>
    getById(data.visits, pathParams.id),
  );
}

function registerProfileRoutes(router: SessionRouter, data: ProviderData): void {
  router.on<ProviderProfileOutput>('GET /me/provider-profile', () => data.profile);
  router.on<ProviderProfileOutput, ProviderProfileInput>('PUT /me/provider-profile', ({ body }) => {
    router.account = { ...router.account, hasProviderProfile: true };
    return Object.assign(data.profile, body);
  });
  router.on<TimeOffPage>('GET /me/time-off', () => ({ items: data.timeOff, nextCursor: null }));
  router.on<TimeOffOutput, TimeOffInput>('POST /me/time-off', ({ body }) => {
    const period = createTimeOff({ ...body, id: `time-off-${body.startDate}` });
    data.timeOff.push(period);
    return period;
  });
  router.on('DELETE /me/time-off/:id', ({ pathParams }) => {
    data.timeOff = data.timeOff.filter(({ id }) => id !== pathParams.id);
  });
}

export const registerProviderRoutes: RegisterRoutes<ProviderData> = (router) => {
  const data: ProviderData = {
    openRequests: [],
    travelFeasibility: createTravelFeasibility(),
    hints: createMatchHints(),
    visits: [],
    profile: createProviderProfile(),
    timeOff: [],
  };
  registerOpenRequestRoutes(router, data);
  registerVisitRoutes(router, data);
  registerProfileRoutes(router, data);
  return data;
};
