import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createAssignedRequestDetail } from '../../../../dev/InMemoryApi/fixtures/manager';
import { pressButton } from '../../../../dev/jest/interactions';
import { createProviderApi } from '../../../../dev/jest/provider';
import { renderApp, renderScreen, setAppState, setOnline } from '../../../../dev/jest/render';

const POSITION = { lat: 38.93, lng: -76.98, accuracyM: 12 };
const POSITION_ROUTE = 'POST /requests/:id/position';
const COMPLETE_ROUTE = 'POST /requests/:id/complete';

/** By default the window opens in 15 minutes. */
async function renderVisit(overrides) {
  const visit = createAssignedRequestDetail({ windowStart: '2027-01-11T14:15:00Z', ...overrides });
  const app = await renderScreen(
    'Home',
    { list: 'visits' },
    { api: createProviderApi({ visits: [visit] }) },
  );
  await screen.findByText(visit.patientName);
  return app;
}

async function typeVisitNote(note) {
  await pressButton('Complete visit');
  fireEvent.changeText(screen.getByLabelText('Visit note'), note);
}

async function relaunch(app) {
  await setAppState('background');
  screen.unmount();
  await setAppState('active');
  await renderApp({ ...app, isSignedIn: false });
  fireEvent.press(await screen.findByRole('tab', { name: 'My visits' }));
}

describe('My visits', () => {
  it('leads from the empty state to the open requests', async () => {
    await renderScreen('Home', { list: 'visits' }, { api: createProviderApi() });

    await pressButton('See open requests');

    expect(await screen.findByRole('heading', { name: 'Open requests' })).toBeOnTheScreen();
  });

  it('shows the unit and the access notes', async () => {
    await renderVisit({ addressUnit: 'Apt 2' });

    expect(screen.getByTestId('visit')).toHaveTextContent(/Apt 2.*Side door/);
  });

  it.each([
    ['Directions', 'https://maps.apple.com/?daddr=9%20Hidden%20Ln%2020010'],
    ['Call patient', 'tel:+12025550142'],
  ])('opens "%s" in another app', async (label, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderVisit({ address: '9 Hidden Ln 20010', geocodePrecision: 'postcode' });

    await pressButton(label);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('shows the next step without waiting for the list to reload', async () => {
    const { api } = await renderVisit();
    api.suspend('GET /requests/assigned');

    await pressButton('Start travel');

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeEnabled();
  });

  it('asks before a check-in that is more than 30 minutes early', async () => {
    const { api } = await renderVisit({ status: 'en_route', windowStart: '2027-01-11T14:45:00Z' });

    await pressButton('Check in');

    expect(screen.getByText(/window opens in 45 min/)).toBeOnTheScreen();
    expect(api.getRequests('POST /requests/:id/check-in')).toEqual([]);
  });

  it.each([
    ['accepted', 'Start travel'],
    ['en_route', 'Check in'],
  ])('disables the step of an %s visit offline', async (status, label) => {
    await setOnline(await renderVisit({ status }), false);

    await waitFor(() => expect(screen.getByRole('button', { name: label })).toBeDisabled());
  });

  it('keeps Check in enabled when the device reports a false offline after resuming', async () => {
    const { services } = await renderVisit({ status: 'en_route' });
    await setAppState('background');
    services.networkStatus.emit(false);
    await setAppState('active');

    await pressButton('Check in');

    expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
  });

  it('withdraws with a reason', async () => {
    const { api } = await renderVisit({ windowStart: '2027-01-11T19:00:00Z' });

    await pressButton('Withdraw');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Car trouble');
    await pressButton('Withdraw from visit');

    await screen.findByText('No upcoming visits');
    expect(api.getRequests('POST /requests/:id/withdraw')[0].body).toEqual({
      reason: 'Car trouble',
    });
  });

  it.each([
    ['accepted', /Withdraw/, /Mark as missed/],
    ['en_route', /Mark as missed/, /Withdraw/],
    ['checked_in', /Mark as missed/, /Withdraw/],
  ])('offers a visit that is %s %s but not %s', async (status, offered, hidden) => {
    await renderVisit({ status });

    await pressButton(/^More for/);

    expect(screen.getByRole('button', { name: offered })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: hidden })).toBeNull();
  });
});

describe('Position', () => {
  it.each([
    ['accepted', 'Start travel', 'start_travel'],
    ['en_route', 'Check in', 'check_in'],
  ])('is reported once when an %s visit advances', async (status, label, action) => {
    const { api, services } = await renderVisit({ status });
    services.geolocation.getPosition.mockResolvedValue(POSITION);

    await pressButton(label);

    await waitFor(() =>
      expect(api.getRequests(POSITION_ROUTE).map(({ body }) => body)).toEqual([
        { ...POSITION, action },
      ]),
    );
  });

  it('is reported after completion, when the card has left the list', async () => {
    const { api, services } = await renderVisit({ status: 'checked_in' });
    let resolvePosition;
    services.geolocation.getPosition.mockReturnValue(
      new Promise((resolve) => (resolvePosition = resolve)),
    );
    await typeVisitNote('Healing well.');
    await pressButton('Save note and complete');
    await screen.findByText('No upcoming visits');

    resolvePosition(POSITION);

    await waitFor(() => expect(api.getRequests(POSITION_ROUTE)[0]?.body.action).toBe('complete'));
  });

  it.each([
    ['never arrives', () => new Promise(() => undefined)],
    ['is refused', async () => null],
  ])('does not hold up a check-in when it %s', async (_name, getPosition) => {
    const { api, services } = await renderVisit({ status: 'en_route' });
    services.geolocation.getPosition.mockImplementation(getPosition);

    await pressButton('Check in');

    await screen.findByRole('button', { name: 'Complete visit' });
    expect(api.getRequests(POSITION_ROUTE)).toEqual([]);
  });
});

describe('Visit note', () => {
  it('is required', async () => {
    await renderVisit({ status: 'checked_in' });

    await typeVisitNote('  ');
    await pressButton('Save note and complete');

    expect(await screen.findByText('Write a visit note.')).toBeOnTheScreen();
  });

  it('is kept when the server refuses', async () => {
    const { api } = await renderVisit({ status: 'checked_in' });
    api.refuse(COMPLETE_ROUTE, 500, { code: 'server_error', message: 'Try again.' });

    await typeVisitNote('Healing well.');
    await pressButton('Save note and complete');

    await screen.findByText('Try again.');
    expect(screen.getByLabelText('Visit note')).toHaveDisplayValue('Healing well.');
  });

  it('survives a relaunch', async () => {
    const app = await renderVisit({ status: 'checked_in' });
    await typeVisitNote('Half writ');

    await relaunch(app);
    await pressButton('Complete visit');

    expect(screen.getByLabelText('Visit note')).toHaveDisplayValue('Half writ');
  });
});

describe('Visit detail', () => {
  it('opens offline after a cold start, without having been opened before', async () => {
    const app = await renderVisit({ notes: 'Left heel.' });
    app.api.isOffline = true;

    await relaunch(app);
    await pressButton(/^JW.*June Whitaker|^June Whitaker/);

    expect(await screen.findByText('Left heel.')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline — last updated/)).toBeOnTheScreen();
  });

  it('asks before starting travel to a visit on a later day', async () => {
    const { api } = await renderVisit({
      windowStart: '2027-01-12T15:00:00Z',
      windowEnd: '2027-01-12T16:00:00Z',
    });
    fireEvent.press(screen.getByTestId('visit'));

    await pressButton('Start travel');

    expect(screen.getByText(/isn’t today: Tomorrow, 10:00 – 11:00 AM/)).toBeOnTheScreen();
    expect(api.getRequests('POST /requests/:id/en-route')).toEqual([]);
  });

  it('starts travel to a visit on a later day once confirmed', async () => {
    await renderVisit({ windowStart: '2027-01-12T15:00:00Z' });
    fireEvent.press(screen.getByTestId('visit'));
    await pressButton('Start travel');

    await pressButton('Start travel now');

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  it('explains that a visit has left the list', async () => {
    await renderScreen('VisitDetail', { requestId: 'request-9' }, { api: createProviderApi() });

    expect(await screen.findByText(/no longer on your list/)).toBeOnTheScreen();
  });
});
