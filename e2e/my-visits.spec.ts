import { getMonitorRow } from './steps/monitor';
import {
  acceptVisit,
  checkIn,
  openMyVisits,
  startTravel,
  withdrawFromVisit,
} from './steps/provider';
import {
  advanceVisit,
  createAgency,
  createProvider,
  createVisitRequest,
  expect,
  test,
} from './support';

test('Acceptance check 11: a withdrawal reopens the request and notifies the case manager', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const request = await createVisitRequest(dana);
  const providerPage = await openApp(priya);
  await acceptVisit(providerPage);

  await withdrawFromVisit(providerPage, 'Car trouble');

  await expect(providerPage.getByText('No upcoming visits')).toBeVisible();
  const managerPage = await openApp(dana);
  await expect(getMonitorRow(managerPage, request)).toContainText(/Awaiting provider|Offered to/);
  await managerPage.getByRole('button', { name: /^Notifications, \d+ unread/ }).click();
  await managerPage.getByRole('button', { name: /Provider withdrew.*#\d+/ }).click();
  await expect(managerPage.getByText('Car trouble').first()).toBeVisible();
});

test('a half-written visit note survives a restart', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  await advanceVisit(priya, await createVisitRequest(dana), 'accept');
  const page = await openApp(priya);
  await startTravel(page);
  await checkIn(page, { isEarly: true });
  await page.getByRole('button', { name: 'Complete visit' }).click();
  await page.getByRole('textbox', { name: 'Visit note' }).fill('Dressing chan');
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await openMyVisits(page);
  await page.getByRole('button', { name: 'Complete visit' }).click();

  await expect(page.getByRole('textbox', { name: 'Visit note' })).toHaveValue('Dressing chan');
});
