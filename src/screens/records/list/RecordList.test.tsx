import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../../dev/InMemoryApi';
import { createProviderAccount } from '../../../../dev/InMemoryApi/fixtures/accounts';
import { createRecord } from '../../../../dev/InMemoryApi/fixtures/records';
import { navigateTo, relaunchOffline, renderApp, renderScreen } from '../../../../dev/jest/render';

function createApi(api = new InMemoryApi()) {
  api.recordsData.records = [
    createRecord({
      id: 'overdue',
      patientName: 'Rosa Medina',
      dueDate: '2027-01-09',
      isOverdue: true,
    }),
    createRecord({ id: 'pending', patientName: 'June Whitaker', dueDate: '2027-01-12' }),
    createRecord({ id: 'declined', patientName: 'Arthur Boone', status: 'declined' }),
  ];
  return api;
}

it('groups overdue, pending and answered record requests', async () => {
  await renderScreen('Home', { list: 'records' }, { api: createApi() });

  await screen.findByText('Overdue · 1');
  expect(
    screen.getAllByText(/ · 1$|^Answered$|overdue$|^Due /).map((text) => text.children[0]),
  ).toEqual(['Overdue · 1', '2 days overdue', 'Pending · 1', 'Due tomorrow', 'Answered']);
});

it('shows the pending count on the provider’s switch', async () => {
  await renderApp({ api: createApi(new InMemoryApi(createProviderAccount())) });

  expect(await screen.findByRole('tab', { name: /Records.*2/ })).toBeOnTheScreen();
});

it('says so when there is no record request', async () => {
  await renderScreen('Home', { list: 'records' });

  expect(await screen.findByText('No record requests yet')).toBeOnTheScreen();
});

it('says so when a filter matches nothing', async () => {
  await renderScreen('Home', { list: 'records' }, { api: createApi() });

  fireEvent.press(await screen.findByRole('radio', { name: 'Fulfilled' }));

  expect(await screen.findByText('Nothing has been fulfilled')).toBeOnTheScreen();
});

it('filters offline after a cold start, without an earlier visit', async () => {
  const app = await renderApp({ api: createApi(new InMemoryApi(createProviderAccount())) });
  await screen.findByRole('tab', { name: /Records.*2/ });
  await relaunchOffline(app);
  await navigateTo('Home', { list: 'records' });
  await screen.findByText(/^Offline — last updated/);

  fireEvent.press(screen.getByRole('radio', { name: 'Declined' }));

  expect(await screen.findByText('Arthur Boone')).toBeOnTheScreen();
  expect(screen.queryByText('June Whitaker')).toBeNull();
});
