import { basename, join } from 'node:path';

import type { Page } from '@playwright/test';

import { expect, getMondayTime, signInUser, test as baseTest, type TestUser } from '../support';
import type { TestServer } from '../support/test-server';
import type { Step } from './steps';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const CAPTURE_TIME = getMondayTime('09:41');
/** Longer than the app's debounce delays. */
const LAYOUT_POLL_INTERVAL_MS = 450;
export const DEMO_PASSWORD = 'lakeside-demo';

export type UserFactory = (server: TestServer) => Promise<TestUser | undefined>;

export const signedOut: UserFactory = () => Promise.resolve(undefined);

/** A worker's captures share the demo agency, so their steps must not change it. */
export function signInAs(name: string): UserFactory {
  return (server) => signInUser(server, `${name}@lakeside.example`, DEMO_PASSWORD);
}

const test = baseTest.extend<object, { demo: undefined }>({
  demo: [
    async ({ workerServer }, use) => {
      await workerServer.setServerTime(CAPTURE_TIME);
      await workerServer.seedDemo();
      await workerServer.runJobs();
      await use(undefined);
    },
    { scope: 'worker', auto: true, timeout: 180_000 },
  ],
});

/** Resolves once no text has changed or moved for LAYOUT_POLL_INTERVAL_MS. */
async function waitForStableLayout(page: Page): Promise<void> {
  const getLayout = () =>
    page
      .locator('[dir=auto]')
      .evaluateAll((texts) =>
        texts.map((text) => `${text.textContent}@${text.getBoundingClientRect().top}`).join(),
      );
  await expect(async () => {
    const previousLayout = await getLayout();
    await page.waitForTimeout(LAYOUT_POLL_INTERVAL_MS);
    expect(await getLayout()).toBe(previousLayout);
  }).toPass({ intervals: [0], timeout: 20_000 });
}

/**
 * Runs each state's steps in order on one page, and saves the result as
 * screenshots/<viewport>/<area>/<state>.png. Skeletons are awaited unless the name ends in "loading".
 */
export function captureStates(createUser: UserFactory, stepsByState: Record<string, Step[]>): void {
  test(Object.keys(stepsByState).join(', '), async ({ server, openApp }, testInfo) => {
    const area = basename(testInfo.titlePath[0] as string, '.screenshots.ts');
    await server.setServerTime(CAPTURE_TIME);
    const page = await openApp(await createUser(server), 'about:blank');

    for (const [state, steps] of Object.entries(stepsByState)) {
      await test.step(state, async () => {
        for (const runStep of steps) {
          await runStep(page, server);
        }
        if (!state.endsWith('loading')) {
          const skeletons = page.getByRole('progressbar', { name: 'Loading' });
          await expect(skeletons).toHaveCount(0);
        }
        await waitForStableLayout(page);
        await page.screenshot({
          path: join(OUTPUT_DIRECTORY, testInfo.project.name, area, `${state}.png`),
        });
      });
    }
  });
}
