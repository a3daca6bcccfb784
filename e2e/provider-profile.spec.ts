import { getTimelineEntries, openRequest } from './steps/monitor';
import { confirmWithdrawal, getOpenRequests, setUpProfile } from './steps/provider';
import {
  advanceVisit,
  createAgency,
  createMember,
  createProvider,
  createVisitRequest,
  expect,
  getMondayTime,
  test,
} from './support';

test('a new provider sets up a profile and sees the requests that match it', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createMember(dana, 'provider', { displayName: 'Priya Nair' });
  await createVisitRequest(dana, { requiredSkills: [] });
  await createVisitRequest(dana);
  const page = await openApp(priya);

  await setUpProfile(page);

  await expect(getOpenRequests(page)).toHaveText([/No particular skill needed/]);
  await expect(page.getByText('1 needs Wound care, which is not verified yet')).toBeVisible();
});

test('a slot that ends at midnight saves and matches a visit at 23:00', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  await createVisitRequest(dana, {
    windowStart: getMondayTime('23:00'),
    windowEnd: getMondayTime('23:30'),
    durationMin: 60,
  });
  const page = await openApp(priya);

  await page.getByRole('button', { name: '1 is outside your hours' }).click();
  await page.getByRole('button', { name: /^Monday/ }).click();
  await page.getByRole('button', { name: 'Until' }).click();
  await page.getByLabel('Time', { exact: true }).fill('00:00');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Set hours' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(getOpenRequests(page)).toHaveText([/11:00 – 11:30\sPM/]);
});

test('the hint about hours opens the profile at the availability', async ({ server, openApp }) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana, { availability: [] });
  await createVisitRequest(dana);
  const page = await openApp(priya);

  await page.getByRole('button', { name: '1 is outside your hours' }).click();

  await expect(page.getByRole('button', { name: 'Sunday: Off' })).toBeInViewport();
});

test('time off hides its requests and lists the visit that collides with it', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const request = await createVisitRequest(dana);
  await advanceVisit(priya, request, 'accept');
  const page = await openApp(priya);

  await page.getByRole('button', { name: 'Edit your profile' }).click();
  await page.getByRole('button', { name: 'Time off' }).click();
  await page.getByRole('button', { name: 'Add time off' }).click();
  for (const [label, date] of [
    ['First day', '2026-01-12'],
    ['Last day', '2026-01-18'],
  ] as const) {
    await page.getByRole('button', { name: label }).click();
    await page.getByLabel('Date', { exact: true }).fill(date);
    await page.getByRole('button', { name: 'Done' }).click();
  }
  await page.getByRole('button', { name: 'Save time off' }).click();
  await expect(page.getByText('You still have 1 visit on these days.')).toBeVisible();

  await page.getByRole('button', { name: 'Today, 10:00 – 11:00 AM' }).click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await confirmWithdrawal(page, 'On leave');
  await expect(page.getByText('7 days')).toBeVisible();
  await expect(page.getByText('You still have')).toBeHidden();

  const relaunchedPage = await openApp(priya);
  await expect(relaunchedPage.getByText('1 falls in your time off')).toBeVisible();
  await expect(getOpenRequests(relaunchedPage)).toHaveCount(0);
  const managerPage = await openApp(dana);
  await openRequest(managerPage, request);
  await expect(getTimelineEntries(managerPage).last()).toContainText('On leave');
});
