import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { InMemoryApi } from '../../dev/InMemoryApi';
import { renderComponent, setAppState, setOnline } from '../../dev/jest/render';
import { api as rtkApi } from '../api';
import { navigationRef } from '../navigation';
import { QueryView } from '../screens/common';
import { useCachedQuery } from '.';
import { POLLING_INTERVAL_MS } from './useQueryState';

function OrganisationName({ options }) {
  const query = useCachedQuery(rtkApi.endpoints.getAccount, undefined, options);
  return (
    <QueryView query={query}>{(account) => <Text>{account.organisation.name}</Text>}</QueryView>
  );
}

async function renderLoaded(options) {
  const app = await renderComponent(<OrganisationName options={options} />);
  await screen.findByText('Lakeside Home Health');
  return app;
}

async function relaunchOffline(app) {
  screen.unmount();
  app.api.isOffline = true;
  await renderComponent(<OrganisationName />, { ...app, isSignedIn: false });
}

const advancePollingInterval = () =>
  act(() => jest.advanceTimersByTimeAsync(POLLING_INTERVAL_MS + 1000));

describe('useCachedQuery with QueryView', () => {
  it('shows a skeleton during the first load', async () => {
    const api = new InMemoryApi();
    api.suspend('GET /me');

    await renderComponent(<OrganisationName />, { api });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after a timeout', async () => {
    const api = new InMemoryApi();
    api.timeOut('GET /me');
    await renderComponent(<OrganisationName />, { api });
    await screen.findByText('The server took too long to answer.');
    api.restore('GET /me');

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Lakeside Home Health')).toBeOnTheScreen();
  });

  it('keeps the error and Retry on screen during a background refetch', async () => {
    const api = new InMemoryApi();
    api.timeOut('GET /me');
    await renderComponent(<OrganisationName />, { api });
    await screen.findByText('The server took too long to answer.');
    api.suspend('GET /me');

    await advancePollingInterval();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows the stored response and its server time after an offline cold start', async () => {
    await relaunchOffline(await renderLoaded());

    expect(await screen.findByText(/^Offline — last updated .*09:00$/)).toBeOnTheScreen();
    expect(screen.getByText('Lakeside Home Health')).toBeOnTheScreen();
  });

  it('keeps the time of a response when the device clock changes later', async () => {
    const app = await renderLoaded();
    jest.setSystemTime(Date.now() - 3 * 3_600_000);
    app.api.refuse('GET /me', 503, { code: 'unavailable', message: 'Try again.' });

    await advancePollingInterval();

    expect(await screen.findByText('Couldn’t refresh. Last updated 09:00.')).toBeOnTheScreen();
  });

  it('stores nothing when isPersisted is false', async () => {
    await relaunchOffline(await renderLoaded({ isPersisted: false }));

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  });

  it('keeps the data and says so when a refresh fails', async () => {
    const { api } = await renderLoaded();
    api.timeOut('GET /me');

    await advancePollingInterval();

    expect(await screen.findByText('Couldn’t refresh. Last updated 09:00.')).toBeOnTheScreen();
    expect(screen.getByText('Lakeside Home Health')).toBeOnTheScreen();
  });

  it('erases the stored response when access to it ends', async () => {
    const app = await renderLoaded();
    app.api.refuse('GET /me', 404, { code: 'not_found', message: 'That is gone.' });
    await advancePollingInterval();
    await screen.findByText('That is gone.');

    await relaunchOffline(app);

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  });

  it('keeps a response hidden when the phone goes offline after access to it ended', async () => {
    const app = await renderLoaded();
    app.api.refuse('GET /me', 404, { code: 'not_found', message: 'That is gone.' });
    await advancePollingInterval();
    await screen.findByText('That is gone.');

    app.api.isOffline = true;
    await advancePollingInterval();

    expect(screen.queryByText('Lakeside Home Health')).toBeNull();
  });

  it('shows a response again when access to it returns', async () => {
    const { api } = await renderLoaded();
    api.refuse('GET /me', 404, { code: 'not_found', message: 'That is gone.' });
    await advancePollingInterval();
    await screen.findByText('That is gone.');

    api.restore('GET /me');
    await advancePollingInterval();

    expect(await screen.findByText('Lakeside Home Health')).toBeOnTheScreen();
  });

  it('does not poll in the background', async () => {
    const { api } = await renderLoaded();
    await setAppState('background');

    await advancePollingInterval();

    expect(api.getRequests('GET /me')).toHaveLength(1);
  });

  it('does not poll under another screen', async () => {
    const { api } = await renderLoaded();
    await act(async () => navigationRef.navigate('Previous'));

    await advancePollingInterval();

    expect(api.getRequests('GET /me')).toHaveLength(1);
  });

  it('refetches when its screen regains focus', async () => {
    const { api } = await renderLoaded();
    await act(async () => navigationRef.navigate('Previous'));

    await act(async () => navigationRef.goBack());

    await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(2));
  });

  it('refetches when the app returns to the foreground', async () => {
    const { api } = await renderLoaded();
    await setAppState('background');
    api.account.organisation.name = 'Renamed';

    await setAppState('active');

    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  });

  it('refetches when the server comes back without a network change', async () => {
    const app = await renderLoaded();
    await setOnline(app, false);
    await screen.findByText(/^Offline/);
    app.api.account.organisation.name = 'Renamed';

    app.api.isOffline = false;

    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  it('stays online when the device reports no network but the server answers', async () => {
    const { api, services } = await renderLoaded();

    await act(async () => services.networkStatus.emit(false));

    expect(api.getRequests('GET /health')).toHaveLength(1);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});
