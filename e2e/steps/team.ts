import { expect, type Page } from '@playwright/test';

import { expectHeading, fillField, pressButton } from './auth';

export async function openTeam(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Team' }).click();
}

export async function openMember(page: Page, displayName: string): Promise<void> {
  await openTeam(page);
  await page.getByRole('button', { name: displayName }).click();
  await expectHeading(page, 'Team member');
}

/** Ends on the results. `emails` is the text to paste. */
export async function sendInvites(page: Page, emails: string, role = 'Provider'): Promise<void> {
  await openTeam(page);
  await pressButton(page, 'Invite');
  await fillField(page, 'E-mail addresses', emails);
  await page.getByRole('radio', { name: new RegExp(`^${role}`) }).click();
  await pressButton(page, 'Send invites');
  await expect(page.getByText(/invites? sent/)).toBeVisible();
}

export async function openSkillList(page: Page): Promise<void> {
  await openTeam(page);
  await page.getByRole('button', { name: 'Skill list' }).click();
}

export async function addSuggestedSkill(page: Page, skill: string): Promise<void> {
  await pressButton(page, `Add ${skill}`);
  await expect(page.getByRole('button', { name: `Rename ${skill}` })).toBeVisible();
}

/** Starts and ends on Home. */
export async function verifySkill(page: Page, displayName: string, skill: string): Promise<void> {
  await openMember(page, displayName);
  await page.getByRole('checkbox', { name: skill }).click();
  await pressButton(page, 'Save verified skills');
  await expect(page.getByText('Verified skills saved')).toBeVisible();
  await pressButton(page, 'Back');
}
