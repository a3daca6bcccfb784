import { openRequest, selectMoreAction } from './steps/monitor';
import { getOpenRequests, openAcceptSheet, openMyVisits } from './steps/provider';
import { fillRequestForm, openNewRequest, submitNewRequest } from './steps/request-form';
import {
  advanceVisit,
  createAgency,
  createProvider,
  createVisitRequest,
  expect,
  getMondayTime,
  test,
} from './support';

test('a series is created once, accepted where it fits, and cancelled together', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const availability = [1, 3, 5].map((weekday) => ({ weekday, startMinute: 480, endMinute: 960 }));
  const priya = await createProvider(dana, { availability });
  const [page, providerPage] = [await openApp(dana), await openApp(priya)];

  await test.step('the case manager creates 12 visits', async () => {
    await openNewRequest(page);
    await fillRequestForm(page);
    await page.getByRole('switch', { name: 'Repeat weekly' }).click();
    await page.getByRole('checkbox', { name: 'Wed' }).click();
    await page.getByRole('checkbox', { name: 'Fri' }).click();
    await expect(page.getByText('Fri, Feb 6')).toBeVisible();
    await page.getByRole('button', { name: 'Create 12 visits' }).click();
    await expect(page.getByText('12 visits created')).toBeVisible();
  });

  await test.step('the provider sees one row', async () => {
    await expect(getOpenRequests(providerPage)).toHaveText([/12 visits/]);
  });

  await test.step('the provider accepts all but the one in new time off', async () => {
    await priya.api.post('/me/time-off', { startDate: '2026-01-23', endDate: '2026-01-23' });
    const sheet = await openAcceptSheet(providerPage);
    await sheet.getByRole('button', { name: 'Accept all that fit' }).click();
    const result = providerPage.getByRole('dialog', { name: '11 visits accepted' });
    await expect(result).toContainText(/Jan 23.*In your time off/);
    await result.getByRole('button', { name: 'Done' }).click();
    await openMyVisits(providerPage);
    await expect(providerPage.getByTestId('visit').first()).toContainText('June Whitaker');
  });

  await test.step('the case manager cancels all remaining', async () => {
    await page.getByTestId(/^request-\d+$/).click();
    await selectMoreAction(page, 'Cancel all remaining');
    await page.getByRole('textbox', { name: 'Reason' }).fill('The wound has healed');
    await page.getByRole('button', { name: 'Cancel 12 visits' }).click();
    await expect(page.getByText('12 visits cancelled')).toBeVisible();
    await expect(providerPage.getByTestId('visit')).toHaveCount(0);
  });
});

test('Book again repeats a completed visit on the next day', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const availability = [1, 2].map((weekday) => ({ weekday, startMinute: 480, endMinute: 960 }));
  const priya = await createProvider(dana, { availability });
  const request = await createVisitRequest(dana, { addressUnit: 'Apt 2' });
  await advanceVisit(priya, request, 'complete');
  await server.setServerTime(getMondayTime('12:00'));
  const page = await openApp(dana);
  await openRequest(page, request);

  await page.getByRole('button', { name: 'Book again' }).click();
  const number = await submitNewRequest(page);

  await openRequest(page, { number });
  await expect(page.getByText(/4520 13th St NW.*Apt 2|Apt 2.*4520 13th St NW/)).toBeVisible();
  await expect(getOpenRequests(await openApp(priya))).toContainText(/Tomorrow.*10:00 – 11:00\sAM/);
});

test('typing a name offers an earlier patient, whose details fill the form', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  await createVisitRequest(dana);
  const page = await openApp(dana);
  await openNewRequest(page);

  await page.getByRole('textbox', { name: 'Patient name' }).fill('whit');
  await page.getByRole('button', { name: /June Whitaker/ }).click();
  const number = await submitNewRequest(page);

  await openRequest(page, { number });
  await expect(page.getByText('4520 13th St NW, Washington, DC 20011')).toBeVisible();
  await expect(page.getByText('Side door. Ring twice.')).toBeVisible();
});
