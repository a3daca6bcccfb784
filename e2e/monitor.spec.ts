import { createOpenVisit, getMonitorRow, getTimelineEntries, openRequest } from './steps/monitor';
import {
  advanceVisit,
  createAgency,
  createVisitRequest,
  expect,
  getMondayTime,
  test,
} from './support';

const OFFLINE_BANNER = /^Offline — last updated 07:0\d$/;

test('Acceptance check 6: an accepted visit that is not en route 25 minutes before its window is at risk', async ({
  server,
  openApp,
}) => {
  const { dana, priya, request } = await createOpenVisit(server);
  await advanceVisit(priya, request, 'accept');
  await server.setServerTime(getMondayTime('09:35'));

  const page = await openApp(dana);

  await expect(page.getByRole('heading', { name: 'At risk · 1' })).toBeVisible();
  await expect(getMonitorRow(page, request)).toContainText(
    /At risk.*Priya Nair.*Not left · starts in 25\smin/,
  );
});

test('Acceptance check 10: offline, the Monitor shows cached rows and the banner, and disables "+"', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const request = await createVisitRequest(dana);
  const page = await openApp(dana);
  await expect(getMonitorRow(page, request)).toBeVisible();

  await page.context().setOffline(true);

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getMonitorRow(page, request)).toBeVisible();
  await expect(page.getByRole('button', { name: 'New request' })).toBeDisabled();
});

test('Acceptance check 10: the same holds after a cold start with no network', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const request = await createVisitRequest(dana);
  const page = await openApp(dana);
  await expect(getMonitorRow(page, request)).toBeVisible();
  await expect
    .poll(() => page.localStorage.items())
    .toContainEqual(expect.objectContaining({ name: expect.stringContaining('queryCache') }));
  const appUrl = page.url();
  await page.goto('about:blank');
  // The preview's own files stay reachable, as an installed app's are.
  await page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket('**/live', (socket) => socket.close());
  // Until the server answers, the app has only the device's clock.
  await page.clock.install({ time: getMondayTime('07:30') });

  await page.goto(appUrl);

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getMonitorRow(page, request)).toBeVisible();
  await expect(page.getByRole('button', { name: 'New request' })).toBeDisabled();
});

test('search finds a request outside the scope by patient name and by number', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const todayRequest = await createVisitRequest(dana);
  const laterRequest = await createVisitRequest(dana, {
    patientName: 'José Álvarez',
    windowStart: getMondayTime('10:00', { weeks: 2 }),
    windowEnd: getMondayTime('11:00', { weeks: 2 }),
  });
  const page = await openApp(dana);
  await page.getByRole('button', { name: 'Search' }).click();

  await page.getByRole('searchbox').fill('jose alv');
  await expect(page.getByTestId(/^request-/)).toHaveText([new RegExp(`#${laterRequest.number}`)]);

  await page.getByRole('searchbox').fill(`#${todayRequest.number}`);
  await expect(page.getByTestId(/^request-/)).toHaveText([new RegExp(`#${todayRequest.number}`)]);
});

test('scrolling reaches the last row of a group that is longer than a page', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  await Promise.all(Array.from({ length: 51 }, () => createVisitRequest(dana)));
  const lastRequest = await createVisitRequest(dana);
  const page = await openApp(dana);
  await page.getByRole('button', { name: 'On time: 52' }).click();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getMonitorRow(page, lastRequest)).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('a case manager cancels a request with a reason', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const request = await createVisitRequest(dana);
  const page = await openApp(dana);
  await openRequest(page, request);

  await page.getByRole('button', { name: 'Cancel request' }).click();
  const sheet = page.getByRole('dialog', { name: 'Cancel this request?' });
  await sheet.getByLabel('Reason').fill('Admitted to hospital');
  await sheet.getByRole('button', { name: 'Cancel request' }).click();

  await expect(getTimelineEntries(page)).toHaveText([/Cancelled.*Dana Kessler.*Admitted/]);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Cancelled · 1' })).toBeVisible();
});
