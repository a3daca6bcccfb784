import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createAccessLogItem } from '../../../dev/InMemoryApi/fixtures/accessLog';
import { createManagerAccount } from '../../../dev/InMemoryApi/fixtures/accounts';
import { renderScreen, setOnline } from '../../../dev/jest/render';
import type { AccessLogItem } from '../../api';
import { formatEntryDetail, formatEntryTitle } from './entryText';

const ROUTE = 'GET /access-log';

function createApi(...entries: AccessLogItem[]) {
  const api = new InMemoryApi(createManagerAccount({ isAdmin: true }));
  api.accessLogData.entries.push(...entries);
  return api;
}

function renderLog(api: InMemoryApi) {
  return renderScreen('AccessLog', undefined, { api });
}

async function expectLastQuery(api: InMemoryApi, query: object) {
  await waitFor(() => expect(api.getRequests(ROUTE).at(-1)?.query).toMatchObject(query));
}

describe('AccessLogScreen', () => {
  it('shows who did what, and when', async () => {
    await renderLog(createApi(createAccessLogItem()));

    expect(await screen.findByRole('button', { name: /Viewed #1042/ })).toHaveTextContent(
      /Priya Nair.*8:40.AM/,
    );
  });

  it("heads each of the organisation's days once", async () => {
    const times = ['2027-01-11T13:40:00Z', '2027-01-11T12:00:00Z', '2027-01-11T02:00:00Z'];
    await renderLog(createApi(...times.map((at, id) => createAccessLogItem({ id, at }))));

    expect(await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  });

  it('searches for what is typed', async () => {
    const api = createApi();
    await renderLog(api);

    fireEvent.changeText(screen.getByRole('searchbox'), ' priya ');

    await expectLastQuery(api, { q: 'priya' });
  });

  it('filters by category', async () => {
    const api = createApi();
    await renderLog(api);

    fireEvent.press(screen.getByRole('radio', { name: 'Sign-ins' }));

    await expectLastQuery(api, { category: 'sign_in' });
  });

  it('leads from an entry to any of its requests', async () => {
    const api = createApi(createAccessLogItem({ requestNumbers: [1042, 1050], requestCount: 2 }));
    await renderLog(api);

    fireEvent.press(await screen.findByText('Viewed #1042 and 1 more'));
    fireEvent.press(await screen.findByText('All entries for #1050'));

    await expectLastQuery(api, { q: '#1050' });
  });

  it('clears a filter that matches nothing', async () => {
    await renderLog(createApi());
    fireEvent.press(screen.getByRole('radio', { name: 'Admin' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Show all entries' }));

    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    const api = createApi();
    api.suspend(ROUTE);

    await renderLog(api);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('retries after a failure', async () => {
    const api = createApi(createAccessLogItem());
    api.timeOut(ROUTE);
    await renderLog(api);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.restore(ROUTE);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Viewed #1042')).toBeOnTheScreen();
  });

  it('keeps its entries offline', async () => {
    const app = await renderLog(createApi(createAccessLogItem()));
    await screen.findByText('Viewed #1042');

    await setOnline(app, false);

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText('Viewed #1042')).toBeOnTheScreen();
  });
});

describe('entry text', () => {
  it.each<[Partial<AccessLogItem>, string]>([
    [{ action: 'visits_exported', requestCount: 1201 }, 'Exported #1042 and 1,200 more'],
    [{ action: 'visits_exported', requestNumbers: [], requestCount: 0 }, 'Exported no visits'],
    [{ action: 'admin_granted', subjectName: 'Owen Park' }, 'Made Owen Park an admin'],
  ])('titles %j', (fields, expectedTitle) => {
    expect(formatEntryTitle(createAccessLogItem(fields))).toBe(expectedTitle);
  });

  it.each<[Partial<AccessLogItem>, RegExp]>([
    [{ action: 'check_in_radius_changed', detail: '250' }, /^250.m$/],
    [{ action: 'skills_verified' }, /^No skills$/],
  ])('details %j', (fields, expectedDetail) => {
    expect(formatEntryDetail(createAccessLogItem(fields))).toMatch(expectedDetail);
  });
});
