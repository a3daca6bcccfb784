import {
  advanceVisit,
  buildRequestInput,
  createAgency,
  createEmail,
  createMember,
  createProvider,
  createVisitRequest,
  getCoordinatesAt,
  getMondayTime,
} from '../support';
import type { TestServer } from '../support/test-server';
import type { UserFactory } from './capture-states';

/** 60 characters each. */
export const LONG_PATIENT_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre';
export const LONG_PROVIDER_NAME = 'Oluwadamilola Chukwuemeka Featherstonehaugh-Vanderhoeven Jr.';
const LONG_ORGANISATION_NAME = 'Greater Chesapeake Visiting Nurse and Hospice Association NW';

export const createNewAdmin: UserFactory = (server) => createAgency(server);

export const createNewProvider: UserFactory = async (server) =>
  createProvider(await createAgency(server));

export const createProviderWithoutProfile: UserFactory = async (server) =>
  createMember(await createAgency(server), 'provider', { displayName: 'Sam Rivera' });

/** One request matches this provider, and three each fail one criterion. */
export const createProviderWithNearMatches: UserFactory = async (server) => {
  const admin = await createAgency(server);
  const provider = await createProvider(admin);
  const evening = { windowStart: getMondayTime('18:00'), windowEnd: getMondayTime('19:00') };
  for (const overrides of [{}, getCoordinatesAt(14), { requiredSkills: ['IV therapy'] }, evening]) {
    await createVisitRequest(admin, overrides);
  }
  return provider;
};

/** Works on Mondays only, and is offered a series on Mondays and Tuesdays. */
export const createProviderWithPartialSeries: UserFactory = async (server) => {
  const admin = await createAgency(server);
  const provider = await createProvider(admin);
  await admin.api.post('/requests/series', {
    ...buildRequestInput(),
    weekdays: [1, 2],
    weekCount: 2,
  });
  return provider;
};

export const createAdminWithManyInvites: UserFactory = async (server) => {
  const admin = await createAgency(server);
  const emails = Array.from({ length: 60 }, createEmail).join();
  await admin.api.post('/invites/bulk', { emails, role: 'provider' });
  return admin;
};

/** An agency with one accepted visit, in which every name is long. */
export async function createLongNameAgency(server: TestServer) {
  const admin = await createAgency(server, { organisationName: LONG_ORGANISATION_NAME });
  const provider = await createProvider(admin, { displayName: LONG_PROVIDER_NAME });
  const request = await createVisitRequest(admin, {
    patientName: LONG_PATIENT_NAME,
    windowStart: getMondayTime('10:15'),
  });
  await advanceVisit(provider, request, 'accept');
  return { admin, provider };
}
