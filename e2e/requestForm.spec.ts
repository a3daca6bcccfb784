import type { MonitorPage } from '../src/api/generated';
import { getMonitorRow, openRequest } from './steps/monitor';
import {
  createRequestInApp,
  fillRequestForm,
  LISTED_ADDRESS,
  openNewRequest,
} from './steps/requestForm';
import { createAgency, expect, test } from './support';

test('Acceptance check 2: a window that ends before it starts shows an error and saves nothing', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const page = await openApp(dana);
  await openNewRequest(page);
  await fillRequestForm(page, { windowStart: '2026-01-12T10:00', windowEnd: '2026-01-12T09:00' });

  await page.getByRole('button', { name: 'Create request' }).click();

  await expect(page.getByText('The window must end after it starts.')).toBeInViewport();
  expect((await dana.api.get<MonitorPage>('/requests?scope=all')).items).toEqual([]);
});

test('a new request appears on the Monitor with what was entered', async ({ server, openApp }) => {
  const page = await openApp(await createAgency(server));

  const number = await createRequestInApp(page);

  await expect(getMonitorRow(page, { number })).toContainText('10:00 – 11:00 AM');
  await openRequest(page, { number });
  await expect(page.getByText(LISTED_ADDRESS)).toBeVisible();
  await expect(page.getByText('(202) 555-0142')).toBeVisible();
});
