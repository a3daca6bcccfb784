import type { Page } from '@playwright/test';

import {
  createOpenVisit,
  getMonitorRow,
  getTimelineEntries,
  openRequest,
  selectMoreAction,
} from './steps/monitor';
import { acceptVisit, getOpenRequests, openMarkMissedSheet, openMyVisits } from './steps/provider';
import { pickDateTime } from './steps/request-form';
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

async function submitMissedSheet(page: Page, cause: string, note: string): Promise<void> {
  const sheet = page.getByRole('dialog', { name: 'Mark this visit as missed?' });
  await sheet.getByRole('radio', { name: cause }).click();
  await sheet.getByRole('textbox', { name: 'Note' }).fill(note);
  await sheet.getByRole('button', { name: 'Mark as missed' }).click();
}

async function releaseProvider(page: Page, reason: string): Promise<void> {
  await selectMoreAction(page, 'Release provider');
  const sheet = page.getByRole('dialog', { name: 'Release Priya Nair?' });
  await sheet.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await sheet.getByRole('button', { name: 'Release provider' }).click();
}

test('the patient is not home: the nurse marks the visit missed, and the case manager can book again', async ({
  server,
  openApp,
}) => {
  const { dana, priya, request } = await createOpenVisit(server);
  await advanceVisit(priya, request, 'en-route');
  const managerPage = await openApp(dana);
  const providerPage = await openApp(priya);

  await openMarkMissedSheet(providerPage);
  await submitMissedSheet(providerPage, 'Not home', 'Rang twice, no answer');

  await expect(providerPage.getByText('No upcoming visits')).toBeVisible();
  await expect(getMonitorRow(managerPage, request)).toContainText(/Missed.*Not home/);
  await openRequest(managerPage, request);
  await expect(getTimelineEntries(managerPage).last()).toContainText('Rang twice, no answer');
  await managerPage.getByRole('button', { name: 'Book again' }).click();
  await expect(managerPage.getByRole('textbox', { name: 'Patient name' })).toHaveValue(
    'June Whitaker',
  );
});

test('the patient is taken to hospital: the case manager marks the visit missed, and it leaves the nurse’s list', async ({
  server,
  openApp,
}) => {
  const { dana, priya, request } = await createOpenVisit(server);
  await advanceVisit(priya, request, 'en-route');
  const providerPage = await openApp(priya);
  await openMyVisits(providerPage);
  await expect(providerPage.getByText('June Whitaker')).toBeVisible();
  const managerPage = await openApp(dana);
  await openRequest(managerPage, request);

  await selectMoreAction(managerPage, 'Mark as missed');
  await submitMissedSheet(managerPage, 'Hospitalised', 'Her daughter called');

  await expect(managerPage.getByTestId('patient-card')).toContainText('Missed');
  await expect(providerPage.getByText('No upcoming visits')).toBeVisible();
});

test('a nurse calls in sick: the case manager releases her, and another nurse takes the visit', async ({
  server,
  openApp,
}) => {
  const { dana, priya, request } = await createOpenVisit(server);
  const grace = await createProvider(dana, { displayName: 'Grace Adeyemi' });
  await advanceVisit(priya, request, 'accept');
  const sickProviderPage = await openApp(priya);
  await openMyVisits(sickProviderPage);
  await expect(sickProviderPage.getByText('June Whitaker')).toBeVisible();
  const managerPage = await openApp(dana);
  await openRequest(managerPage, request);

  await releaseProvider(managerPage, 'Called in sick');
  await acceptVisit(await openApp(grace));

  await expect(sickProviderPage.getByText('No upcoming visits')).toBeVisible();
  await expect(getTimelineEntries(managerPage)).toHaveText([
    /Accepted.*Priya Nair/,
    /Provider released.*Called in sick/,
    /Accepted.*Grace Adeyemi/,
  ]);
});

test('a nurse calls in sick after the window starts: the request expires and is reopened in a new window', async ({
  server,
  openApp,
}) => {
  const { dana, priya, request } = await createOpenVisit(server);
  const grace = await createProvider(dana, { displayName: 'Grace Adeyemi' });
  await advanceVisit(priya, request, 'accept');
  await server.setServerTime(getMondayTime('10:15'));
  const managerPage = await openApp(dana);
  await openRequest(managerPage, request);

  await releaseProvider(managerPage, 'Called in sick');
  await expect(managerPage.getByTestId('patient-card')).toContainText('Expired');
  await managerPage.getByRole('button', { name: 'Reopen', exact: true }).click();
  await pickDateTime(managerPage, 'Arrive from', '2026-01-12T13:00');
  await pickDateTime(managerPage, 'Arrive by', '2026-01-12T14:00');
  await managerPage.getByRole('button', { name: 'Reopen request' }).click();

  await expect(getOpenRequests(await openApp(grace))).toContainText('1:00 – 2:00 PM');
});

test('a case manager goes on leave: he transfers a request, and his colleague follows it', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const owen = await createMember(dana, 'case_manager');
  const nora = await createMember(dana, 'case_manager', { displayName: 'Nora Quinn' });
  const request = await createVisitRequest(owen);
  const colleaguePage = await openApp(nora);
  const ownerPage = await openApp(owen);
  await openRequest(ownerPage, request);

  await selectMoreAction(ownerPage, 'Transfer to a colleague');
  await ownerPage.getByRole('radio', { name: 'Nora Quinn' }).click();
  await ownerPage.getByRole('button', { name: 'Transfer', exact: true }).click();

  await expect(ownerPage.getByText('No requests yet — create your first')).toBeVisible();
  await advanceVisit(priya, await nora.api.get(`/requests/${request.id}`), 'accept');
  await expect(getMonitorRow(colleaguePage, request)).toContainText('Priya Nair');
  await openRequest(colleaguePage, request);
  await releaseProvider(colleaguePage, 'The patient asked for another nurse');
  await expect(getTimelineEntries(colleaguePage).last()).toContainText('Nora Quinn');
});

test('a case manager is away: an admin finds his request under Everyone and takes it over', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const owen = await createMember(dana, 'case_manager');
  const request = await createVisitRequest(owen);
  const ownerPage = await openApp(owen);
  await expect(getMonitorRow(ownerPage, request)).toBeVisible();
  const adminPage = await openApp(dana);
  await adminPage.getByRole('button', { name: 'See everyone’s requests' }).click();
  await expect(getMonitorRow(adminPage, request)).toContainText('Owen Fitzgerald');
  await openRequest(adminPage, request);

  await adminPage.getByRole('button', { name: 'Take over' }).click();
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Take over' }).click();

  await expect(adminPage.getByRole('button', { name: 'Edit' })).toBeVisible();
  await expect(ownerPage.getByText('No requests yet — create your first')).toBeVisible();
});

test('an unfilled request: the case manager sees who could go and asks a nurse, who accepts', async ({
  server,
  openApp,
}) => {
  const { dana, priya, request } = await createOpenVisit(server);
  const grace = await createProvider(dana, { displayName: 'Grace Adeyemi', radiusKm: 2 });
  await server.setServerTime(getMondayTime('08:30'));
  const providerPage = await openApp(priya);
  const managerPage = await openApp(dana);
  await expect(getMonitorRow(managerPage, request)).toContainText('Unfilled');
  await openRequest(managerPage, request);
  await expect(managerPage.getByTestId(`candidate-${grace.id}`)).toContainText(
    'Outside their service radius',
  );
  await expect(managerPage.getByRole('button', { name: 'Call Grace Adeyemi' })).toBeVisible();

  await managerPage.getByRole('button', { name: 'Ask Priya Nair' }).click();

  await expect(managerPage.getByTestId(`candidate-${priya.id}`)).toContainText('Asked');
  await expect(getOpenRequests(providerPage)).toContainText('Asked for you');
  await acceptVisit(providerPage);
  await expect(getTimelineEntries(managerPage)).toHaveText([/Accepted.*Priya Nair/]);
});
