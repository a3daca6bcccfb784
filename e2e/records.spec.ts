import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openRequest } from './steps/monitor';
import { getPushBanners, openNotifications, reloadUntilLive } from './steps/notifications';
import { addPhotos, openRecord, requestRecords, sendReply } from './steps/records';
import {
  advanceVisit,
  createAgency,
  createProvider,
  createVisitRequest,
  expect,
  test,
} from './support';

const PNG_PHOTO = path.join(__dirname, 'photos/chart.png');
const HEIC_PHOTO_NAMED_JPG = path.join(__dirname, 'photos/heic-named.jpg');

async function createCompletedVisit(server: { url: string }) {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const request = await createVisitRequest(dana);
  await advanceVisit(priya, request, 'complete');
  return { dana, priya, request };
}

async function createPendingRecord(server: { url: string }) {
  const { dana, priya, request } = await createCompletedVisit(server);
  await dana.api.post('/records', {
    visitRequestId: request.id,
    recordTypes: ['vitals'],
    reason: 'Insurance claim',
    dueDate: '2026-01-14',
  });
  return { dana, priya };
}

test('Acceptance check 9: a record request is pushed to the provider, and a text reply fulfils it', async ({
  server,
  openApp,
}) => {
  const { dana, priya, request } = await createCompletedVisit(server);
  const managerPage = await openApp(dana);
  const providerPage = await openApp(priya);
  await reloadUntilLive(providerPage);
  const pushText = getPushBanners(providerPage).textContent();

  await openRequest(managerPage, request);
  await requestRecords(managerPage);

  expect(await pushText).toContain(`Records requested#${request.number}`);
  await expect(providerPage.getByRole('tab', { name: 'Records' })).toContainText('1');
  await openRecord(providerPage);
  await sendReply(providerPage, 'BP 128/82, pulse 72.');
  await expect(managerPage.getByText('BP 128/82, pulse 72.')).toBeVisible();
  await expect(managerPage.getByText('Fulfilled').filter({ visible: true })).toBeVisible();
});

test('a photo reply, with HEIC bytes named .jpg, opens in the case manager’s viewer', async ({
  server,
  openApp,
}) => {
  const { dana, priya } = await createPendingRecord(server);
  const providerPage = await openApp(priya);
  await openRecord(providerPage);

  await addPhotos(providerPage, [PNG_PHOTO, HEIC_PHOTO_NAMED_JPG]);
  await sendReply(providerPage);

  const managerPage = await openApp(dana);
  await openRecord(managerPage);
  await managerPage.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await managerPage.getByRole('button', { name: 'Next photo' }).click();
  const image = managerPage.getByRole('dialog').locator('img[alt="Photo 2 of 2"]');
  await expect(image).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(image).toHaveJSProperty('naturalWidth', 160);
});

test('retrying an upload whose response was lost adds no duplicate', async ({
  server,
  openApp,
}) => {
  const { priya } = await createPendingRecord(server);
  const page = await openApp(priya);
  await openRecord(page);
  await page.route(
    '**/attachments',
    async (route) => {
      const files = new FormData();
      files.append('files', new Blob([readFileSync(PNG_PHOTO)]), 'chart.png');
      const headers = { Authorization: `Bearer ${priya.account.token}` };
      await page.request.post(route.request().url(), { multipart: files, headers });
      await route.abort();
    },
    { times: 1 },
  );
  await addPhotos(page, PNG_PHOTO);

  await page.getByRole('button', { name: 'Retry upload' }).click();
  await sendReply(page);

  await expect(page.getByRole('button', { name: /^Photo \d/ })).toHaveAccessibleName(
    'Photo 1 of 1',
  );
});

test('a file that is no image is refused with the cause', async ({ server, openApp }) => {
  const { priya } = await createPendingRecord(server);
  const page = await openApp(priya);
  await openRecord(page);

  await addPhotos(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });

  await expect(page.getByText("A photo wasn’t added. This file isn't a photo")).toBeVisible();
});

test('a decline’s notification opens its reason', async ({ server, openApp }) => {
  const { dana, priya } = await createPendingRecord(server);
  const providerPage = await openApp(priya);
  await openRecord(providerPage);

  await providerPage.getByRole('button', { name: 'Decline', exact: true }).click();
  await providerPage.getByRole('textbox', { name: 'Reason' }).fill('No vitals were taken.');
  await providerPage.getByRole('button', { name: 'Decline request' }).click();
  await expect(providerPage.getByText('You declined')).toBeVisible();

  const managerPage = await openApp(dana);
  await openNotifications(managerPage);
  await managerPage.getByRole('button', { name: /^Records declined/ }).click();
  await expect(managerPage.getByText('Declined by Priya Nair')).toBeVisible();
  await expect(managerPage.getByText('No vitals were taken.')).toBeVisible();
});
