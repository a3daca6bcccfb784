import { screen } from '@testing-library/react-native';

import { createAssignedRequestDetail } from '../../../../dev/InMemoryApi/fixtures/manager';
import { createTimeOff } from '../../../../dev/InMemoryApi/fixtures/provider';
import { pressButton } from '../../../../dev/jest/interactions';
import { createProviderApi } from '../../../../dev/jest/provider';
import {
  navigateTo,
  pickDateTime,
  relaunchOffline,
  renderApp,
  renderScreen,
} from '../../../../dev/jest/render';

function renderTimeOff(data) {
  return renderScreen('TimeOff', undefined, { api: createProviderApi(data) });
}

async function addTimeOff(startDate, endDate) {
  await pressButton('Add time off');
  pickDateTime('First day', startDate);
  pickDateTime('Last day', endDate);
  await pressButton('Save time off');
}

describe('Time off', () => {
  it.each([
    ['2027-01-18', '2027-01-18', 'Mon, Jan 18', '1 day'],
    ['2027-03-13', '2027-03-15', 'Sat, Mar 13 – Mon, Mar 15', '3 days'],
  ])('lists %s to %s after saving', async (startDate, endDate, expectedDates, expectedLength) => {
    await renderTimeOff();

    await addTimeOff(startDate, endDate);

    await screen.findByText(expectedLength);
    expect(screen.getByText(expectedDates)).toBeOnTheScreen();
  });

  it('refuses a last day before the first day', async () => {
    await renderTimeOff();

    await addTimeOff('2027-01-22', '2027-01-18');

    expect(await screen.findByText(/can’t be before the first day/)).toBeOnTheScreen();
  });

  it('opens a colliding visit', async () => {
    const visit = createAssignedRequestDetail();
    await renderTimeOff({
      visits: [visit],
      timeOff: [createTimeOff({ collidingVisits: [visit] })],
    });

    await pressButton(/Brookland/);

    expect(await screen.findByRole('heading', { name: 'Visit #1042' })).toBeOnTheScreen();
  });

  it('opens offline after a cold start, without having been opened before', async () => {
    const app = await renderApp({ api: createProviderApi({ timeOff: [createTimeOff()] }) });
    await screen.findByText('No matching requests');
    await relaunchOffline(app);

    await navigateTo('TimeOff', undefined);

    expect(await screen.findByText('5 days')).toBeOnTheScreen();
  });

  it('removes a period after confirmation', async () => {
    await renderTimeOff({ timeOff: [createTimeOff()] });

    await pressButton(/^Remove Mon, Jan 18/);
    await pressButton('Remove time off');

    expect(await screen.findByText('No time off planned')).toBeOnTheScreen();
  });
});
