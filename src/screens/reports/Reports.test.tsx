import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createDailyCounts, createReport } from '../../../dev/InMemoryApi/fixtures/reports';
import { pressRadio } from '../../../dev/jest/interactions';
import { relaunchOffline, renderApp, renderScreen, setOnline } from '../../../dev/jest/render';
import type { Report } from '../../api';

const COUNTS = { onTimeCount: 3, lateCount: 1 };

async function renderReport(overrides: Partial<Report> = {}) {
  const api = new InMemoryApi();
  api.reportsData.report = createReport(overrides);
  const app = await renderScreen('Home', { list: 'reports' }, { api });
  await screen.findByText('What these figures count');
  return app;
}

describe('Reports', () => {
  it('shows no rate for a period without visits', async () => {
    await renderReport();

    expect(screen.getByText('No finished visits in these 7 days')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).not.toBeOnTheScreen();
  });

  it.each([
    [0.91, '3 points up'],
    [0.95, '1 point down'],
    [0.941, 'No change'],
    [null, 'Nothing earlier to compare'],
  ])('compares 94%% with a previous rate of %s', async (previousOnTimeRate, expectedText) => {
    await renderReport({ onTimeRate: 0.94, previousOnTimeRate });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not round a rate with late visits up to 100%', async () => {
    await renderReport({ onTimeRate: 0.998 });

    expect(screen.getByText('99%')).toBeOnTheScreen();
  });

  it('shows the counts of a pressed day', async () => {
    await renderReport({ onTimeRate: 0.75, daily: createDailyCounts(7, COUNTS) });

    fireEvent.press(screen.getByRole('button', { name: 'Fri, Jan 8: 3 on time, 1 late' }));

    expect(screen.getByText('3 on time')).toBeOnTheScreen();
  });

  it('describes 90 days to a screen reader in five parts', async () => {
    const { api } = await renderReport();
    api.reportsData.report = createReport({
      onTimeRate: 0.75,
      daily: createDailyCounts(90, COUNTS),
    });

    fireEvent.press(screen.getByRole('radio', { name: '90 days' }));

    expect(await screen.findAllByRole('button', { name: /54 on time, 18 late/ })).toHaveLength(5);
  });

  it('reveals the rest of a long provider list on request', async () => {
    const providers = Array.from({ length: 9 }, (_provider, index) => ({
      providerId: `provider-${index}`,
      displayName: `Provider ${index}`,
      onTimeRate: 0.75,
      ...COUNTS,
    }));
    await renderReport({ providers });

    fireEvent.press(screen.getByRole('button', { name: 'Show more providers' }));

    expect(screen.getByText('Provider 8')).toBeOnTheScreen();
  });

  it('exports the selected period', async () => {
    const { services } = await renderReport();
    fireEvent.press(screen.getByRole('radio', { name: '30 days' }));

    fireEvent.press(screen.getByRole('button', { name: 'Export' }));

    await waitFor(() =>
      expect(services.fileSharing.shareDownload).toHaveBeenCalledWith(
        expect.objectContaining({ url: `${services.apiUrl}/reports/export?days=30` }),
      ),
    );
  });

  it('disables Export offline', async () => {
    const app = await renderReport();

    await setOnline(app, false);

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  it('opens every period after a cold start with no network', async () => {
    const api = new InMemoryApi();
    api.on('GET /reports', ({ query }) => createReport({ onTimeRate: Number(query.days) / 100 }));
    await relaunchOffline(await renderApp({ api }));
    fireEvent.press(await screen.findByRole('tab', { name: 'Reports' }));

    await pressRadio('90 days');

    expect(await screen.findByText('90%')).toBeOnTheScreen();
  });
});
