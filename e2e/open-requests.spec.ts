import type { Page } from '@playwright/test';

import type { Place } from '../src/api/generated';
import { getOpenRequests, openAcceptSheet, openMyVisits } from './steps/provider';
import { createRequestInApp, LISTED_ADDRESS } from './steps/request-form';
import {
  advanceVisit,
  createAgency,
  createProvider,
  createVisitRequest,
  expect,
  getCoordinatesAt,
  getMondayTime,
  test,
  type TestUser,
} from './support';

/** Creates the default nurse with her base `distanceKm` north of LISTED_ADDRESS. */
async function createProviderAtDistance(admin: TestUser, distanceKm: number): Promise<TestUser> {
  const [{ lat, lng }] = await admin.api.get<[Place]>(
    `/places?q=${encodeURIComponent(LISTED_ADDRESS)}`,
  );
  const latitudeOffset = getCoordinatesAt(distanceKm).lat - getCoordinatesAt(0).lat;
  return createProvider(admin, { baseLat: lat + latitudeOffset, baseLng: lng });
}

/** Holds each page's accept call until every page has made one, so that they race on the server. */
async function synchronizeAccepts(pages: Page[]): Promise<void> {
  const continuations: (() => Promise<void>)[] = [];
  for (const page of pages) {
    await page.route('**/accept', async (route) => {
      continuations.push(() => route.continue());
      if (continuations.length === pages.length) {
        await Promise.all(continuations.map((continueRequest) => continueRequest()));
      }
    });
  }
}

test('Acceptance check 3: a matching request 5 km away is listed with its distance', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProviderAtDistance(dana, 5);

  await createRequestInApp(await openApp(dana));

  await expect(getOpenRequests(await openApp(priya))).toHaveText([
    /Today, 10:00 – 11:00\sAM\s*5\skm.*Wound care/,
  ]);
});

test('Acceptance check 3: requests sort by urgency, then start, then distance', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const afternoon = { windowStart: getMondayTime('14:00'), windowEnd: getMondayTime('15:00') };
  await createVisitRequest(dana, { ...afternoon, ...getCoordinatesAt(1) });
  await createVisitRequest(dana, getCoordinatesAt(7));
  await createVisitRequest(dana, getCoordinatesAt(3));
  await createVisitRequest(dana, { ...afternoon, ...getCoordinatesAt(9), urgency: 'urgent' });

  const page = await openApp(priya);

  await expect(getOpenRequests(page)).toHaveText([/9\skm.*Urgent/, /3\skm/, /7\skm/, /1\skm/]);
});

test('Acceptance check 4: a request 20 km away is not listed', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const priya = await createProviderAtDistance(dana, 20);

  await createRequestInApp(await openApp(dana));

  await expect((await openApp(priya)).getByText('No matching requests')).toBeVisible();
});

test('Acceptance check 5: of two competing accepts, one succeeds and one sees "Already taken"', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const providers = [
    await createProvider(dana),
    await createProvider(dana, { displayName: 'Grace Liu' }),
  ];
  await createVisitRequest(dana);
  const pages = await Promise.all(providers.map((provider) => openApp(provider)));
  await synchronizeAccepts(pages);

  const outcomes = await Promise.all(
    pages.map(async (page) => {
      const sheet = await openAcceptSheet(page);
      await sheet.getByRole('button', { name: 'Accept visit' }).click();
      return page.getByText(/^(Visit accepted\..*|Already taken)$/).textContent();
    }),
  );

  expect(outcomes.sort()).toEqual(['Already taken', 'Visit accepted. It’s in My visits.']);
  for (const page of pages) {
    await expect(page.getByText('No matching requests')).toBeVisible();
  }
});

test('an accept whose response is lost still shows the visit as the provider’s', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  await createVisitRequest(dana);
  const page = await openApp(priya);
  await page.route('**/accept', async (route) => {
    await route.fetch();
    await route.abort();
  });
  const sheet = await openAcceptSheet(page);

  await sheet.getByRole('button', { name: 'Accept visit' }).click();
  await sheet.getByRole('button', { name: 'Open the visit' }).click();

  await expect(page.getByRole('button', { name: 'Start travel' })).toBeVisible();
});

test('a hint counts the requests beyond the radius and leads to widening it', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  await createVisitRequest(dana, getCoordinatesAt(20));
  const page = await openApp(priya);

  await page.getByRole('button', { name: '1 more within 25 km' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(getOpenRequests(page)).toHaveText([/20\skm/]);
});

test('the accept sheet confirms that a visit fits between two others', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  for (const [start, end] of [
    ['08:00', '09:00'],
    ['13:00', '14:00'],
  ] as const) {
    const window = { windowStart: getMondayTime(start), windowEnd: getMondayTime(end) };
    await advanceVisit(
      priya,
      await createVisitRequest(dana, { ...window, ...getCoordinatesAt(0) }),
      'accept',
    );
  }
  await createVisitRequest(dana);

  const sheet = await openAcceptSheet(await openApp(priya));

  await expect(sheet).toContainText(
    'Fits your day: about 10 min from your previous visit, and in time for the next.',
  );
});

test('the accept sheet warns of an unreachable visit and still allows it', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  await advanceVisit(priya, await createVisitRequest(dana, getCoordinatesAt(-9)), 'accept');
  await createVisitRequest(dana, {
    ...getCoordinatesAt(9),
    windowStart: getMondayTime('10:45'),
    windowEnd: getMondayTime('11:00'),
  });
  const page = await openApp(priya);

  const sheet = await openAcceptSheet(page);
  await expect(sheet).toContainText(
    'You may arrive late: it’s about 35 min from your previous visit.',
  );
  await sheet.getByRole('button', { name: 'Accept visit' }).click();

  await expect(sheet).toBeHidden();
  await openMyVisits(page);
  await expect(page.getByTestId('visit')).toHaveCount(2);
});
