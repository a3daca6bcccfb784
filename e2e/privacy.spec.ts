import type { Page } from '@playwright/test';

import { openRequest } from './steps/monitor';
import { openNewRequest } from './steps/request-form';
import {
  advanceVisit,
  createAgency,
  createProvider,
  createVisitRequest,
  expect,
  test,
} from './support';

const MARKER = 'Qzmarker';
const PHONE_DIGITS = '2025550163';

/** Everything that the app stores outside the keychain. */
function readPlainStorage(page: Page): Promise<string> {
  return page.evaluate(() =>
    JSON.stringify(Object.entries(localStorage).filter(([key]) => !key.startsWith('keychain:'))),
  );
}

/** Runs `action`, and waits until the app has written its result to storage. */
async function waitForStorageWrite(page: Page, action: () => Promise<void>): Promise<void> {
  const previousStorage = await readPlainStorage(page);
  await action();
  await expect.poll(() => readPlainStorage(page)).not.toBe(previousStorage);
}

test('an admin finds who saw a request, and what else that person did', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana, { displayName: 'Priya Nair' });
  const request = await createVisitRequest(dana);
  await advanceVisit(priya, request, 'accept');
  const page = await openApp(dana);
  const viewRow = page.getByRole('button', { name: `Viewed #${request.number} Priya Nair` });
  const signInRow = page.getByRole('button', { name: 'Signed in Priya Nair' });

  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByRole('button', { name: 'Access log' }).click();
  await expect(signInRow).toBeVisible();
  await page.getByRole('searchbox', { name: 'Request number or person' }).fill(`${request.number}`);
  await expect(signInRow).toBeHidden();

  await viewRow.click();
  await page.getByRole('button', { name: 'All entries for Priya Nair' }).click();
  await expect(signInRow).toBeVisible();
  await expect(viewRow).toBeVisible();
});

test('a cached request and a draft leave no patient data in plain storage', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const request = await createVisitRequest(dana, {
    patientName: `June ${MARKER}`,
    patientPhone: `+1${PHONE_DIGITS}`,
    accessNotes: MARKER,
  });
  const page = await openApp(dana);
  const nameField = page.getByRole('textbox', { name: 'Patient name' });
  await openRequest(page, request);
  await expect(page.getByText(`June ${MARKER}`).first()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openNewRequest(page);
  await waitForStorageWrite(page, () => nameField.fill(`Ruth ${MARKER}`));

  await page.reload();
  await openNewRequest(page);

  await expect(nameField).toHaveValue(`Ruth ${MARKER}`);
  expect(await readPlainStorage(page)).not.toMatch(new RegExp(`${MARKER}|${PHONE_DIGITS}`, 'i'));
});
