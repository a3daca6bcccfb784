import type { VisitDetail } from '../src/api/generated';
import {
  advanceVisit,
  createAgency,
  createEmail,
  createProvider,
  createVisitRequest,
  expect,
  getMondayTime,
  test,
} from './support';

test.use({ apiProcessCount: 2 });

test('two server processes send an invite by SMTP once', async ({ server }) => {
  const admin = await createAgency(server);
  const email = createEmail();

  await admin.api.post('/auth/invite', { email, role: 'provider', isAdmin: false });

  expect(await server.readMail(email)).toHaveLength(1);
});

test('two server processes expire only the unaccepted request, once', async ({ server }) => {
  const admin = await createAgency(server);
  const accepted = await createVisitRequest(admin);
  const unaccepted = await createVisitRequest(admin);
  await advanceVisit(await createProvider(admin), accepted, 'accept');
  await server.setServerTime(getMondayTime('10:01'));

  await server.runJobs();

  async function listEventStatuses({ id }: VisitDetail) {
    const { events } = await admin.api.get<VisitDetail>(`/requests/${id}`);
    return events.map(({ toStatus }) => toStatus);
  }
  await expect
    .poll(() => Promise.all([accepted, unaccepted].map(listEventStatuses)))
    .toEqual([['accepted'], ['expired']]);
});
