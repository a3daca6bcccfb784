import { expect, type Locator, type Page } from '@playwright/test';

import { createAgency, createProvider, createVisitRequest } from '../support';

type NumberedRequest = { number: number };

/** An agency with its admin, one nurse, and one open request that matches her. */
export async function createOpenVisit(server: { url: string }) {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  return { dana, priya, request: await createVisitRequest(dana) };
}

export function getMonitorRow(page: Page, request: NumberedRequest): Locator {
  return page.getByTestId(`request-${request.number}`);
}

/** Opens Request Detail from the Monitor. */
export async function openRequest(page: Page, request: NumberedRequest): Promise<void> {
  await getMonitorRow(page, request).click();
  await expect(page.getByRole('heading', { name: `Request #${request.number}` })).toBeVisible();
}

export function getTimelineEntries(page: Page): Locator {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
}

export async function selectMoreAction(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('dialog', { name: 'More' }).getByRole('button', { name: label }).click();
}
