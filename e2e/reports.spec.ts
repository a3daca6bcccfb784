import { text } from 'node:stream/consumers';

import {
  advanceVisit,
  createAgency,
  createProvider,
  createVisitRequest,
  expect,
  getMondayTime,
  test,
  type TestUser,
} from './support';
import type { TestServer } from './support/test-server';

function getWindow(hour: string) {
  return { windowStart: getMondayTime(`${hour}:00`), windowEnd: getMondayTime(`${hour}:30`) };
}

/** One visit on time, one late and one expired. Both accepted visits waited 10 minutes. */
async function arrangeOutcomes(server: TestServer): Promise<TestUser> {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  const onTime = await createVisitRequest(dana, getWindow('08'));
  const late = await createVisitRequest(dana, { ...getWindow('10'), patientName: 'Ruth Mbeki' });
  await createVisitRequest(dana, { ...getWindow('12'), patientName: '=1+1' });
  await server.setServerTime(getMondayTime('07:10'));
  await advanceVisit(priya, onTime, 'complete');
  await advanceVisit(priya, late, 'accept');
  await server.setServerTime(getMondayTime('13:00'));
  await server.runJobs();
  return dana;
}

test('Reports shows the figures of the period', async ({ server, openApp }) => {
  const page = await openApp(await arrangeOutcomes(server));

  await page.getByRole('tab', { name: 'Reports' }).click();

  await expect(page.getByRole('button', { name: 'Mon, Jan 12: 1 on time, 1 late' })).toBeVisible();
  await expect(page.getByLabel('Filled: 67%')).toBeVisible();
  await expect(page.getByLabel('To accept: 10 min')).toBeVisible();
  await expect(page.getByLabel('Missed: 0')).toBeVisible();
  await expect(page.getByRole('list', { name: 'On time by provider' })).toHaveText(
    /Priya Nair.*1 of 2 visits.*50%/,
  );
});

test('Export shares a CSV with one row a visit and no formula', async ({ server, openApp }) => {
  const page = await openApp(await arrangeOutcomes(server));
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('radio', { name: '30 days' }).click();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();

  const download = await downloadPromise;
  const rows = (await text(await download.createReadStream())).trim().split('\n').slice(1);
  expect(download.suggestedFilename()).toBe('homerounds-visits-30-days-to-2026-01-12.csv');
  expect(rows).toEqual([
    expect.stringContaining('June Whitaker'),
    expect.stringContaining('Ruth Mbeki'),
    expect.stringContaining("'=1+1"),
  ]);
});
