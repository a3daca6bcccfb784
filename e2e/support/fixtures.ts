import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import type { Account } from '../../src/api/generated';
import { startApiProcess } from './api-process';
import type { TestUser } from './factories';
import { createTestServer, type TestServer } from './test-server';
import { START_TIME } from './time';

interface TestFixtures {
  /** The worker's API, with its clock reset to START_TIME. */
  server: TestServer;
  /** Opens the preview in a new browser context: signed in as `user`, or else signed out. */
  openApp: (user?: TestUser, path?: string) => Promise<Page>;
}

interface WorkerFixtures {
  /** How many API processes share the database. `openApp` connects to each in turn. */
  apiProcessCount: number;
  workerServer: TestServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  apiProcessCount: [1, { scope: 'worker', option: true }],

  workerServer: [
    async ({ apiProcessCount }, use) => {
      const databaseOwner = await startApiProcess();
      const otherProcesses = await Promise.all(
        Array.from({ length: apiProcessCount - 1 }, () =>
          startApiProcess(databaseOwner.databaseUrl),
        ),
      );
      await use(createTestServer([databaseOwner, ...otherProcesses]));
      await Promise.all(otherProcesses.map(({ stop }) => stop()));
      await databaseOwner.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  server: async ({ workerServer }, use) => {
    await workerServer.setServerTime(START_TIME);
    await use(workerServer);
  },

  openApp: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (user, path = '/') => {
      const context = await browser.newContext({ baseURL: process.env.PREVIEW_URL });
      const apiUrl = server.urls[contexts.length % server.urls.length];
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await context.addInitScript((globals) => Object.assign(window, globals), {
        HOMEROUNDS_API_URL: apiUrl,
        HOMEROUNDS_ACCOUNT: user && { ...user.account, ...(await user.api.get<Account>('/me')) },
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
