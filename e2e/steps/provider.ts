import { expect, type Locator, type Page } from '@playwright/test';

export function getOpenRequests(page: Page): Locator {
  return page.getByTestId('open-request');
}

/** Opens the first open request's sheet. */
export async function openAcceptSheet(page: Page): Promise<Locator> {
  await page.getByRole('tab', { name: 'Open', exact: true }).click();
  await getOpenRequests(page).first().click();
  return page.getByRole('dialog');
}

export async function acceptVisit(page: Page): Promise<void> {
  const sheet = await openAcceptSheet(page);
  await sheet.getByRole('button', { name: 'Accept visit' }).click();
  await expect(page.getByText('Visit accepted.')).toBeVisible();
}

export async function openMyVisits(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'My visits' }).click();
}

export async function startTravel(page: Page): Promise<void> {
  await openMyVisits(page);
  await page.getByRole('button', { name: 'Start travel' }).first().click();
  await expect(page.getByRole('button', { name: 'Check in' })).toBeVisible();
}

/** `isEarly` confirms the question asked more than 30 minutes before the window. */
export async function checkIn(page: Page, { isEarly = false } = {}): Promise<void> {
  await openMyVisits(page);
  await page.getByRole('button', { name: 'Check in' }).click();
  if (isEarly) {
    await page.getByRole('button', { name: 'Check in now' }).click();
  }
  await expect(page.getByRole('button', { name: 'Complete visit' })).toBeVisible();
}

export async function completeVisit(page: Page, note = 'Dressing changed.'): Promise<void> {
  await openMyVisits(page);
  await page.getByRole('button', { name: 'Complete visit' }).click();
  await page.getByRole('textbox', { name: 'Visit note' }).fill(note);
  await page.getByRole('button', { name: 'Save note and complete' }).click();
  await expect(page.getByText('Visit completed')).toBeVisible();
}

/** Withdraws through the visit's own screen, which every card leads to. */
export async function withdrawFromVisit(
  page: Page,
  reason: string,
  patientName = 'June Whitaker',
): Promise<void> {
  await openMyVisits(page);
  await page.getByTestId('visit').getByText(patientName).click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await confirmWithdrawal(page, reason);
}

export async function confirmWithdrawal(page: Page, reason: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await page.getByRole('button', { name: 'Withdraw from visit' }).click();
  await expect(page.getByText('You’ve withdrawn.')).toBeVisible();
}

/** Opens the mark-missed sheet of the visit in progress. */
export async function openMarkMissedSheet(page: Page): Promise<void> {
  await openMyVisits(page);
  await page.getByRole('button', { name: /^More for/ }).click();
  await page.getByRole('button', { name: 'Mark as missed' }).click();
}

/** Fills in Profile setup: a wound-care nurse in the ZIP code 20005, on Mondays from 08:00 to 16:00. */
export async function setUpProfile(page: Page): Promise<void> {
  await page.getByTestId('Provider type').click();
  await page.getByRole('option', { name: 'Nurse' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('(202) 555-0177');
  await page.getByTestId('Skills').click();
  await page.getByRole('option', { name: 'Wound care' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('textbox', { name: 'Base address' }).fill('1100 Hidden Ln 20005');
  await page.getByRole('button', { name: /Use as typed/ }).click();
  await page.getByRole('button', { name: 'Monday: Off' }).click();
  await page.getByRole('button', { name: 'Add hours' }).click();
  await page.getByRole('button', { name: 'Set hours' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByRole('heading', { name: 'Open requests' })).toBeVisible();
}
