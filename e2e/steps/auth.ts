import { expect, type Page } from '@playwright/test';

import { PASSWORD } from '../support';
import type { TestServer } from '../support/test-server';

const LINK_TOKEN_PATTERN = /#([0-9a-f]{32})/;

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function confirmSheet(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Returns the token in the newest e-mailed link that `email` has received. */
export async function readLinkToken(server: TestServer, email: string): Promise<string> {
  const mails = await server.readMail(email);
  const token = mails.flatMap(({ text }) => LINK_TOKEN_PATTERN.exec(text)?.[1] ?? []).at(-1);
  if (token === undefined) {
    throw new Error(`No e-mail to ${email} has a link token`);
  }
  return token;
}

export async function signIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Starts on Sign in and ends on the Monitor of a new organisation in New York. */
export async function signUp(page: Page, email: string): Promise<void> {
  await pressButton(page, 'Create an organisation');
  await fillField(page, 'Your name', 'Dana Kessler');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', PASSWORD);
  await fillField(page, 'Organisation name', 'Lakeside Home Health');
  await page.getByTestId('Time zone').click();
  await page.getByRole('searchbox').fill('new york');
  await page.getByRole('option', { name: 'Eastern Time · New York' }).click();
  await pressButton(page, 'Create organisation');
  await expectHeading(page, 'Monitor');
}

/** Starts on Sign in. */
export async function enterInviteCode(page: Page, code: string): Promise<void> {
  await pressButton(page, 'I have an invite');
  await fillField(page, 'Invite code or link', code);
  await pressButton(page, 'Continue');
}

export async function joinOrganisation(page: Page, displayName: string): Promise<void> {
  await fillField(page, 'Your name', displayName);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Join');
}

/** Starts on Home and presses one row of Settings. */
export async function selectSetting(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name }).click();
}
