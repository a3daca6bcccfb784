import { expect, type Locator, type Page, type Route } from '@playwright/test';

import { fillField } from '../steps/auth';
import type { TestServer } from '../support/test-server';

export type Step = (page: Page, server: TestServer) => Promise<unknown>;

/** Requests that every state needs: the session, and the check of the connection. */
const SESSION_PATHS = ['/me', '/health'];
/** Reads that are sent as POST. */
const PREVIEW_PATHS = ['/matching/preview', '/auth/invite-preview'];

/** Loads the app, which starts on Home or Sign in. */
export const launchApp: Step = async (page) => {
  await page.goto('/');
  await page.getByRole('button').first().waitFor();
  // A font that is first used offline could not be fetched.
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
};

/** Scrolls every list and form by `offset` pixels. */
function scrollBy(offset: number) {
  return (page: Page) =>
    page.locator('div').evaluateAll((elements, top) => {
      elements
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .forEach((element) => element.scrollBy({ top }));
    }, offset);
}

export function scrollToHeading(name: string): Step {
  return (page) =>
    page.getByRole('heading', { name }).evaluate((heading) => {
      heading.style.scrollMarginTop = '14px';
      heading.scrollIntoView();
    });
}

export const scrollToEnd: Step = async (page) => {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await scrollBy(100_000)(page);
};

/** Clicks the topmost control, which is a sheet's if one is open. */
export function press(
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Step {
  return (page) => page.getByRole(role, { name, exact: true }).last().click();
}

/** Scrolls a virtualised list until it has rendered the row, and clicks it. */
function pressListRow(getRows: (page: Page) => Locator): Step {
  return async (page) => {
    const row = getRows(page).first();
    await expect(async () => {
      await row.waitFor({ timeout: 500 }).catch(() => scrollBy(400)(page));
      expect(await row.count()).toBe(1);
    }).toPass({ intervals: [0], timeout: 30_000 });
    await row.click();
  };
}

export function pressRow(text: string | RegExp): Step {
  return pressListRow((page) => page.getByRole('button').filter({ hasText: text }));
}

export function pressMonitorRow(text: string | RegExp): Step {
  return pressListRow((page) => page.getByTestId(/^request-/).filter({ hasText: text }));
}

export function selectTab(name: string): Step {
  return (page) => page.getByRole('tab', { name }).click();
}

export function openDropdown(label: string): Step {
  return (page) => page.getByTestId(label).click();
}

export function fill(label: string, text: string): Step {
  return (page) => fillField(page, label, text);
}

export function search(text: string): Step {
  return (page) => page.getByRole('searchbox').fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Allows for two attempts of 15 s: a live update can queue a refetch behind the first. */
export const waitForRequestTimeout: Step = (page) =>
  page.getByText('took too long').first().waitFor({ timeout: 45_000 });

export const waitForToastToHide: Step = (page) => expect(page.getByRole('alert')).toHaveCount(0);

export const goBack = press('Back');

export const closeSheet: Step = async (page) => {
  await page.mouse.click(160, 4);
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

export const goOffline: Step = (page) => page.context().setOffline(true);

function interceptRequests(kind: 'read' | 'write', handle: (route: Route) => unknown): Step {
  return (page, server) =>
    page.route(`${server.url}/**`, (route) => {
      const { pathname } = new URL(route.request().url());
      const isRead = route.request().method() === 'GET' || PREVIEW_PATHS.includes(pathname);
      const isIntercepted = kind === 'read' ? isRead && !SESSION_PATHS.includes(pathname) : !isRead;
      return isIntercepted ? handle(route) : route.fallback();
    });
}

export const stallReads = interceptRequests('read', () => undefined);

export const stallWrites = interceptRequests('write', () => undefined);

export const failReads = interceptRequests('read', (route) => route.fulfill({ status: 503 }));

/** The server handles the next new request, but the app receives no response. */
export const dropCreateResponse: Step = (page, server) =>
  page.route(
    `${server.url}/requests`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

export function refuseWrites(message: string, code = 'conflict'): Step {
  return interceptRequests('write', (route) =>
    route.fulfill({ status: 409, json: { message, code } }),
  );
}
