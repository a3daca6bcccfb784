import { screen } from '@testing-library/react-native';

import { pickDateTime, renderScreen } from '../../../dev/jest/render';
import { pressButton } from '../../../dev/jest/interactions';
import { createApiWithRequest, REQUEST_ID } from '../../../dev/jest/requestForm';

async function renderReopenForm() {
  const api = createApiWithRequest({
    status: 'expired',
    windowStart: '2027-01-11T13:00:00Z',
    windowEnd: '2027-01-11T13:30:00Z',
  });
  await renderScreen('ReopenRequest', { requestId: REQUEST_ID }, { api });
  await screen.findByText('Previous window');
  return api;
}

describe('Reopen Request', () => {
  it('proposes a future window of the previous length', async () => {
    const api = await renderReopenForm();

    await pressButton('Reopen request');

    await screen.findByText('Request #1042 is open again');
    expect(api.getRequests('POST /requests/:id/reopen')[0]?.body).toEqual({
      windowStart: '2027-01-11T17:00:00Z',
      windowEnd: '2027-01-11T17:30:00Z',
    });
  });

  it('refuses a start inside the lead time', async () => {
    await renderReopenForm();
    pickDateTime('Arrive from', '2027-01-11T09:10');

    await pressButton('Reopen request');

    expect(await screen.findByText(/at least 15 minutes from now/)).toBeOnTheScreen();
  });
});
