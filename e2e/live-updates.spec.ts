import type { SignedInAccount } from '../src/api/generated';
import { confirmSheet, pressButton } from './steps/auth';
import { getMonitorRow, getTimelineEntries } from './steps/monitor';
import { getPushBanners, openNotifications, reloadUntilLive } from './steps/notifications';
import { acceptVisit, getOpenRequests } from './steps/provider';
import {
  advanceVisit,
  createAgency,
  createProvider,
  createVisitRequest,
  expect,
  getMondayTime,
  PASSWORD,
  test,
} from './support';

/** Well under the 30 s polling interval, so that only the socket can satisfy it. */
const LIVE_TIMEOUT = { timeout: 10_000 };

test.use({ apiProcessCount: 2 });

test('an accept on one server process shows on the Monitor of another', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const request = await createVisitRequest(dana);
  const managerPage = await openApp(dana);
  const providerPage = await openApp(priya);
  await reloadUntilLive(managerPage);
  await expect(getMonitorRow(managerPage, request)).toContainText('Offered to 1');

  await acceptVisit(providerPage);

  await expect(getMonitorRow(managerPage, request)).toContainText('Priya Nair', LIVE_TIMEOUT);
});

test('a taken request leaves another provider’s list', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const grace = await createProvider(dana, { displayName: 'Grace Lin' });
  await createVisitRequest(dana);
  const priyaPage = await openApp(priya);
  const gracePage = await openApp(grace);
  await reloadUntilLive(gracePage);
  await expect(getOpenRequests(gracePage)).toHaveCount(1);

  await acceptVisit(priyaPage);

  await expect(gracePage.getByText('No matching requests')).toBeVisible(LIVE_TIMEOUT);
});

test('one expiry gives one event and one notification', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  await createVisitRequest(dana);
  const page = await openApp(dana);
  await reloadUntilLive(page);
  await openNotifications(page);
  await expect(page.getByText('No notifications yet')).toBeVisible();

  await server.setServerTime(getMondayTime('10:01'));
  await server.runJobs();

  const expiryNotifications = page.getByRole('button', { name: /^Request expired/ });
  await expect(expiryNotifications).toHaveCount(1, LIVE_TIMEOUT);
  await expiryNotifications.click();
  await expect(getTimelineEntries(page)).toHaveText([/Expired/]);
});

test('a pressed push opens the offered request', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const page = await openApp(await createProvider(dana));
  await reloadUntilLive(page);
  await createVisitRequest(dana);

  await getPushBanners(page).getByRole('link', { name: 'New request' }).click();

  await expect(page.getByRole('button', { name: 'Accept visit' })).toBeVisible();
});

test('deactivation returns an idle app to sign-in with the reason', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const page = await openApp(priya);
  await reloadUntilLive(page);

  await dana.api.post(`/team/${priya.id}/deactivate`, {});

  await expect(page.getByText('Account disabled')).toBeVisible(LIVE_TIMEOUT);
});

test('nothing reaches a phone after sign-out', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const request = await createVisitRequest(dana);
  await advanceVisit(priya, request, 'complete');
  const signedOutPage = await openApp(priya);
  const socket = await reloadUntilLive(signedOutPage);
  // A second phone stays signed in, and shows when the push has been delivered.
  const account = await priya.api.post<SignedInAccount>('/auth/login', {
    email: priya.email,
    password: PASSWORD,
  });
  const signedInPage = await openApp({ ...priya, account });
  await reloadUntilLive(signedInPage);
  await pressButton(signedOutPage, 'Settings');
  await pressButton(signedOutPage, 'Sign out');
  await confirmSheet(signedOutPage, 'Sign out');
  await expect(signedOutPage.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await dana.api.post('/records', {
    visitRequestId: request.id,
    recordTypes: ['vitals'],
    reason: 'Insurance claim',
    dueDate: '2026-01-14',
  });

  await expect(getPushBanners(signedInPage)).toContainText('Records requested');
  expect(await getPushBanners(signedOutPage).count()).toBe(0);
  expect(socket.isClosed()).toBe(true);
});
