import { expect, type Page } from '@playwright/test';

/** In the bundled data, and within the radius of `createProvider`'s default base. */
export const LISTED_ADDRESS = '1707 6th Street Northwest, Washington, DC 20001';

interface RequestFields {
  patientName?: string;
  phone?: string;
  /** Typed into the field; the first suggestion is chosen. */
  address?: string;
  skills?: string[];
  /** Wall-clock time in the organisation's timezone, such as `2026-01-12T10:00`. */
  windowStart?: string;
  windowEnd?: string;
}

export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  await page.getByLabel('Date and time').fill(value);
  await page.getByRole('button', { name: 'Done' }).click();
}

async function chooseAddress(page: Page, address: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Address' }).fill(address);
  const houseNumber = address.split(' ')[0];
  await page
    .getByRole('button', { name: new RegExp(`^${houseNumber} `) })
    .first()
    .click();
}

async function chooseSkills(page: Page, skills: string[]): Promise<void> {
  await page.getByTestId('Required skills').click();
  for (const skill of skills) {
    await page.getByRole('option', { name: skill }).click();
  }
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Starts on the Monitor. */
export async function openNewRequest(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'New request' }).click();
  await expect(page.getByRole('heading', { name: 'New request' })).toBeVisible();
}

/** By default a nurse's wound-care visit to June Whitaker, on Monday between 10:00 and 11:00. */
export async function fillRequestForm(
  page: Page,
  {
    patientName = 'June Whitaker',
    phone = '(202) 555-0142',
    address = LISTED_ADDRESS,
    skills = ['Wound care'],
    windowStart = '2026-01-12T10:00',
    windowEnd = '2026-01-12T11:00',
  }: RequestFields = {},
): Promise<void> {
  await page.getByRole('textbox', { name: 'Patient name' }).fill(patientName);
  await page.getByRole('textbox', { name: 'Phone' }).fill(phone);
  await chooseAddress(page, address);
  if (skills.length > 0) {
    await chooseSkills(page, skills);
  }
  await pickDateTime(page, 'Arrive from', windowStart);
  await pickDateTime(page, 'Arrive by', windowEnd);
}

/** Returns the new request's number, once the Monitor is showing again. */
export async function submitNewRequest(page: Page): Promise<number> {
  await page.getByRole('button', { name: 'Create request' }).click();
  const confirmation = await page.getByText(/Request #\d+ created/).textContent();
  await expect(page.getByRole('heading', { name: 'Monitor' })).toBeVisible();
  return Number(confirmation?.match(/#(\d+)/)?.[1]);
}

/** Starts and ends on the Monitor. Returns the new request's number. */
export async function createRequestInApp(page: Page, fields?: RequestFields): Promise<number> {
  await openNewRequest(page);
  await fillRequestForm(page, fields);
  return submitNewRequest(page);
}
