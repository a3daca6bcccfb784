import type { Page } from '@playwright/test';

import type { NotificationPage } from '../src/api/generated';
import { createOpenVisit, getMonitorRow, getTimelineEntries, openRequest } from './steps/monitor';
import {
  acceptVisit,
  checkIn,
  completeVisit,
  getOpenRequests,
  startTravel,
} from './steps/provider';
import { advanceVisit, expect, getCoordinatesAt, getMondayTime, test } from './support';

/** How far north of the provider's base `createVisitRequest` puts the patient. */
const PATIENT_DISTANCE_KM = 5;

async function setPosition(page: Page, kmFromPatient: number, accuracy = 10): Promise<void> {
  const { lat, lng } = getCoordinatesAt(PATIENT_DISTANCE_KM + kmFromPatient);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

test('Acceptance check 7: a completed visit has four timeline entries and is on time', async ({
  server,
  openApp,
}) => {
  const { dana, priya, request } = await createOpenVisit(server);
  const providerPage = await openApp(priya);
  await acceptVisit(providerPage);
  await server.setServerTime(getMondayTime('09:40'));
  await startTravel(providerPage);
  await server.setServerTime(getMondayTime('10:04'));
  await checkIn(providerPage);
  await server.setServerTime(getMondayTime('10:47'));
  await completeVisit(providerPage, 'Dressing changed, healing well.');

  const managerPage = await openApp(dana);
  await openRequest(managerPage, request);

  await expect(getTimelineEntries(managerPage)).toHaveText([
    /Accepted.*7:00\sAM.*Priya Nair/,
    /En route.*9:40\sAM/,
    /Checked in.*10:04\sAM/,
    /Completed.*10:47\sAM.*Dressing changed, healing well\./,
  ]);
  await expect(managerPage.getByTestId('patient-card')).toContainText('On time');
});

test('Acceptance check 8: an open request expires when its window starts, and leaves providers’ lists', async ({
  server,
  openApp,
}) => {
  const { dana, priya, request } = await createOpenVisit(server);
  const managerPage = await openApp(dana);
  const providerPage = await openApp(priya);
  await expect(getMonitorRow(managerPage, request)).toContainText('Offered to 1');
  await expect(getOpenRequests(providerPage)).toHaveCount(1);

  await server.setServerTime(getMondayTime('10:01'));
  await server.runJobs();

  await expect(getMonitorRow(managerPage, request)).toContainText('Expired');
  await expect(providerPage.getByText('No matching requests')).toBeVisible();
});

test.describe('expected arrival', () => {
  test('is estimated from the base when the position is not shared', async ({
    server,
    openApp,
  }) => {
    const { dana, priya, request } = await createOpenVisit(server);
    await advanceVisit(priya, request, 'accept');
    await server.setServerTime(getMondayTime('09:55'));
    const managerPage = await openApp(dana);

    await startTravel(await openApp(priya));

    await expect(getMonitorRow(managerPage, request)).toContainText('Expected about 10:05 AM');
    await openRequest(managerPage, request);
    await expect(getTimelineEntries(managerPage).last()).toContainText('Expected about 10:05 AM');
  });

  test('after the window is flagged and alerts once, while the badge stays on time', async ({
    server,
    openApp,
  }) => {
    const { dana, priya, request } = await createOpenVisit(server);
    await advanceVisit(priya, request, 'accept');
    await server.setServerTime(getMondayTime('10:30'));
    const managerPage = await openApp(dana);
    const providerPage = await openApp(priya);
    await setPosition(providerPage, 20);

    await startTravel(providerPage);

    await expect(getMonitorRow(managerPage, request)).toContainText(
      /On time.*Expected about 11:10\sAM, after the window/,
    );
    await server.runJobs();
    await server.runJobs();
    const { items } = await dana.api.get<NotificationPage>('/notifications');
    expect(items.filter(({ kind }) => kind === 'arrival_delayed')).toHaveLength(1);
  });
});

test.describe('check-in location', () => {
  const cases = [
    { position: { distanceKm: 0.04, accuracyM: 10 }, expectedText: 'At the address (40 m)' },
    { position: { distanceKm: 1.2, accuracyM: 10 }, expectedText: '1.2 km away' },
    { position: { distanceKm: 0.6, accuracyM: 800 }, expectedText: 'Location inconclusive' },
    { position: null, expectedText: 'Location not shared' },
  ];
  for (const { position, expectedText } of cases) {
    test(`shows on the timeline as "${expectedText}"`, async ({ server, openApp }) => {
      const { dana, priya, request } = await createOpenVisit(server);
      await advanceVisit(priya, request, 'en-route');
      await server.setServerTime(getMondayTime('10:04'));
      const managerPage = await openApp(dana);
      await openRequest(managerPage, request);
      const providerPage = await openApp(priya);
      if (position) {
        await setPosition(providerPage, position.distanceKm, position.accuracyM);
      }

      await checkIn(providerPage);

      await expect(getTimelineEntries(managerPage).nth(2)).toContainText(
        `Checked in10:04 AM${expectedText}`,
      );
    });
  }
});
