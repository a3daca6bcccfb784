import { expect, type FileChooser, type Page } from '@playwright/test';

export async function openRecords(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Records' }).click();
}

/** Starts on Home, and opens the first record request about `patientName`. */
export async function openRecord(page: Page, patientName = 'June Whitaker'): Promise<void> {
  await openRecords(page);
  await page.getByRole('button', { name: patientName }).first().click();
  await expect(page.getByRole('heading', { name: 'Record request', exact: true })).toBeVisible();
}

/** Starts on a completed visit's Request Detail, and ends on the new record request. */
export async function requestRecords(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Request records' }).click();
  await page.getByTestId('Record types').click();
  await page.getByRole('option', { name: 'Vitals' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Insurance claim');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Record request sent')).toBeVisible();
}

export async function addPhotos(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await fileChooser).setFiles(files);
}

export async function sendReply(page: Page, text = ''): Promise<void> {
  await page.getByRole('textbox', { name: 'Your reply' }).fill(text);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByText('Reply sent')).toBeVisible();
}
