import type { MonitorPage } from '../src/api/generated';
import { getMonitorRow, openRequest } from './steps/monitor';
import { acceptVisit, getOpenRequests, startTravel } from './steps/provider';
import {
  createRequestInApp,
  fillRequestForm,
  LISTED_ADDRESS,
  openNewRequest,
  pickDateTime,
  submitNewRequest,
} from './steps/request-form';
import {
  createAgency,
  createProvider,
  createVisitRequest,
  expect,
  getMondayTime,
  test,
} from './support';

test('Acceptance check 2: a window that ends before it starts shows an error and saves nothing', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const page = await openApp(dana);
  await openNewRequest(page);
  await fillRequestForm(page, { windowStart: '2026-01-12T10:00', windowEnd: '2026-01-12T09:00' });

  await page.getByRole('button', { name: 'Create request' }).click();

  await expect(page.getByText('The window must end after it starts.')).toBeInViewport();
  expect((await dana.api.get<MonitorPage>('/requests?scope=all')).items).toEqual([]);
});

test('a new request appears on the Monitor with what was entered', async ({ server, openApp }) => {
  const page = await openApp(await createAgency(server));

  const number = await createRequestInApp(page);

  await expect(getMonitorRow(page, { number })).toContainText('10:00 – 11:00 AM');
  await openRequest(page, { number });
  await expect(page.getByText(LISTED_ADDRESS)).toBeVisible();
  await expect(page.getByText('(202) 555-0142')).toBeVisible();
});

test('an edit reaches Request Detail and the provider', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const request = await createVisitRequest(dana);
  const page = await openApp(dana);
  await openRequest(page, request);

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await pickDateTime(page, 'Arrive from', '2026-01-12T13:00');
  await page.getByRole('textbox', { name: 'Notes', exact: true }).fill('Bring gauze');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('heading', { name: `Request #${request.number}` })).toBeVisible();
  await expect(page.getByText('Bring gauze')).toBeVisible();
  await expect(getOpenRequests(await openApp(priya))).toContainText('1:00 – 2:00 PM');
});

test('an edit of a request that changed meanwhile keeps both changes', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const request = await createVisitRequest(dana);
  const page = await openApp(dana);
  await openRequest(page, request);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Notes', exact: true }).fill('Bring gauze');
  await dana.api.patch(`/requests/${request.id}`, { version: request.version, addressUnit: '4B' });

  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('textbox', { name: 'Apartment or unit' })).toHaveValue('4B');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText(`Request #${request.number} updated`)).toBeVisible();
  expect(await dana.api.get(`/requests/${request.id}`)).toMatchObject({
    notes: 'Bring gauze',
    addressUnit: '4B',
  });
});

test('an expired request is offered again with a new window', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const request = await createVisitRequest(dana);
  await server.setServerTime(getMondayTime('10:05'));
  await server.runJobs();
  const page = await openApp(dana);
  await openRequest(page, request);

  await page.getByRole('button', { name: 'Reopen', exact: true }).click();
  await pickDateTime(page, 'Arrive from', '2026-01-12T14:00');
  await page.getByRole('button', { name: 'Reopen request' }).click();

  await expect(page.getByText(`Request #${request.number} is open again`)).toBeVisible();
  await expect(getOpenRequests(await openApp(priya))).toContainText('2:00 – 3:00 PM');
});

test('a draft finished offline survives a restart', async ({ server, openApp }) => {
  const page = await openApp(await createAgency(server));
  await openNewRequest(page);
  await fillRequestForm(page);
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Create request' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Access notes' }).fill('Gate code 4471');

  await page.context().setOffline(false);
  await page.goto('/');
  await openNewRequest(page);

  await expect(page.getByText('Draft restored.')).toBeVisible();
  await openRequest(page, { number: await submitNewRequest(page) });
  await expect(page.getByText('Gate code 4471')).toBeVisible();
});

test('changes made after a lost response are saved as an edit', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const page = await openApp(dana);
  await openNewRequest(page);
  await fillRequestForm(page);
  await page.route(
    `${server.url}/requests`,
    async (route) => route.fulfill({ response: await route.fetch(), status: 502, body: '' }),
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Create request' }).click();
  await page.getByRole('textbox', { name: 'Patient name' }).fill('June Abbott');

  await page.getByRole('button', { name: 'Create request' }).click();
  await page.getByRole('button', { name: /^Save changes to #/ }).click();

  await expect(page.getByRole('heading', { name: 'Monitor' })).toBeVisible();
  const { items } = await dana.api.get<MonitorPage>('/requests?scope=all');
  expect(items).toMatchObject([{ patientInitials: 'JA' }]);
});

test('an unlisted address with a unit reaches My Visits', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const page = await openApp(dana);
  await openNewRequest(page);
  await fillRequestForm(page, { address: '77 Hidden Lane, Washington, DC 20011' });
  await expect(page.getByText('Distances are approximate')).toBeVisible();
  await page.getByRole('textbox', { name: 'Apartment or unit' }).fill('Apt 4B');
  await submitNewRequest(page);

  const providerPage = await openApp(priya);
  await acceptVisit(providerPage);
  await startTravel(providerPage);

  await expect(providerPage.getByTestId('visit')).toContainText('77 Hidden Lane');
  await expect(providerPage.getByTestId('visit')).toContainText('Apt 4B');
});

test('the match preview says why no one matches, and a suggested start fixes it', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  await createProvider(dana);
  await createProvider(dana, { displayName: 'Grace Adeyemi', verifiedSkills: [] });
  await createProvider(dana, { displayName: 'Noor Haddad', radiusKm: 1 });
  const page = await openApp(dana);
  await openNewRequest(page);
  await fillRequestForm(page, { windowStart: '2026-01-12T17:00', windowEnd: '2026-01-12T18:00' });
  await expect(
    page.getByText('1 lacks a verified skill, 1 is too far, 1 is not free then.'),
  ).toBeVisible();

  await page
    .getByRole('button', { name: /· 1 free$/ })
    .first()
    .click();

  await expect(page.getByText('1 provider can take this visit.')).toBeVisible();
  const number = await submitNewRequest(page);
  await expect(getMonitorRow(page, { number })).toContainText('Offered to 1');
});
