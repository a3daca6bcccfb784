import { getOpenRequests } from './steps/provider';
import { createAgency, createProvider, createVisitRequest, expect, test } from './support';

// At the tests' start time it is already Tuesday there.
test.use({ timezoneId: 'Pacific/Auckland' });

test('a phone in another timezone shows the organisation’s day and time, labelled', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const priya = await createProvider(dana);
  await createVisitRequest(dana);

  const page = await openApp(priya);

  await expect(getOpenRequests(page)).toHaveText([/Today, 10:00\s–\s11:00\sAM/]);
  await expect(page.getByText('Times are in Eastern Time')).toBeVisible();
});
