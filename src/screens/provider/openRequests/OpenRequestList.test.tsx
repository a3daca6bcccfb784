import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAssignedRequestDetail } from '../../../../dev/InMemoryApi/fixtures/manager';
import {
  createMatchHints,
  createOpenRequest,
  createTravelFeasibility,
} from '../../../../dev/InMemoryApi/fixtures/provider';
import { pressButton } from '../../../../dev/jest/interactions';
import { createProviderApi } from '../../../../dev/jest/provider';
import { renderApp, renderScreen, setOnline } from '../../../../dev/jest/render';

const ACCEPT_ROUTE = 'POST /requests/:id/accept';
const SERIES_ROUTE = 'POST /requests/:id/accept-series';

function renderList(data) {
  return renderApp({ api: createProviderApi(data) });
}

async function openSheet(data) {
  const app = await renderList({ openRequests: [createOpenRequest()], ...data });
  fireEvent.press(await screen.findByTestId('open-request'));
  await screen.findByText(/about \d+ min/);
  return app;
}

describe('Open requests', () => {
  it('shows the window, distance, area, duration, urgency and skills', async () => {
    await renderList({ openRequests: [createOpenRequest({ urgency: 'urgent' })] });

    expect(await screen.findByTestId('open-request')).toHaveTextContent(
      /Today, 3:00 – 4:00 PM.*5 km.*Petworth · 45 min.*Urgent.*Wound care/,
    );
  });

  it.each([
    [{ isDirectOffer: true }, 'Asked for you'],
    [{ seriesSize: 12 }, '12 visits'],
  ])('marks a row with %j as "%s"', async (overrides, expectedBadge) => {
    await renderList({ openRequests: [createOpenRequest(overrides)] });

    expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
  });

  it('leads from the empty state to the profile', async () => {
    await renderList();

    await pressButton('Edit your profile');

    expect(await screen.findByRole('heading', { name: 'Your profile' })).toBeOnTheScreen();
  });

  it('enters the suggested radius in the profile', async () => {
    await renderList({
      hints: createMatchHints({ widerRadius: { radiusKm: 25, requestCount: 3 } }),
    });

    await pressButton(/3 more within 25 km/);

    expect(await screen.findByRole('radio', { name: '25 km' })).toBeChecked();
  });

  it.each([
    [
      { missingSkills: [{ skill: 'IV therapy', requestCount: 2, isInProfile: true }] },
      /2 need IV therapy, which is not verified yet/,
      'Your profile',
    ],
    [{ outsideAvailabilityCount: 1 }, /1 is outside your hours/, 'Your profile'],
    [{ timeOffCount: 2 }, /2 fall in your time off/, 'Time off'],
    [{ overlapCount: 1 }, /1 overlaps a visit/, 'My visits'],
  ])('links the hint %j to its remedy', async (hints, hintText, expectedHeading) => {
    await renderList({ hints: createMatchHints(hints) });

    await pressButton(hintText);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('Accept sheet', () => {
  it('opens for the request that a notification links to', async () => {
    const api = createProviderApi({ openRequests: [createOpenRequest()] });

    await renderScreen('Home', { list: 'open', previewRequestId: 'request-1' }, { api });

    expect(await screen.findByRole('button', { name: 'Accept visit' })).toBeOnTheScreen();
  });

  it('moves an accepted request to My visits', async () => {
    await openSheet();

    await pressButton('Accept visit');
    await screen.findByText('No matching requests');
    fireEvent.press(screen.getByRole('tab', { name: 'My visits' }));

    expect(await screen.findByText('June Whitaker')).toBeOnTheScreen();
  });

  it('shows "Already taken" and drops the row when another provider accepted first', async () => {
    const { api } = await openSheet();
    api.providerData.openRequests = [];

    await pressButton('Accept visit');

    expect(await screen.findByText('No matching requests')).toBeOnTheScreen();
    expect(screen.getByText('Already taken')).toBeOnTheScreen();
  });

  it('offers no Accept for a request that was taken before the sheet opened', async () => {
    const { api } = await renderList({ openRequests: [createOpenRequest()] });
    const row = await screen.findByTestId('open-request');
    api.providerData.openRequests = [];

    fireEvent.press(row);

    await screen.findByText(/no longer open to you/);
    expect(screen.queryByRole('button', { name: 'Accept visit' })).toBeNull();
  });

  it('stays open with Retry after a timeout', async () => {
    const { api } = await openSheet();
    api.timeOut(ACCEPT_ROUTE);

    await pressButton('Accept visit');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByRole('button', { name: 'Accept visit' })).toBeEnabled();
  });

  it('says that the visit is theirs when an accept that timed out succeeded', async () => {
    const { api } = await openSheet();
    api.timeOut(ACCEPT_ROUTE);
    api.providerData.openRequests = [];
    api.providerData.visits.push(createAssignedRequestDetail({ id: 'request-1' }));

    await pressButton('Accept visit');

    await screen.findByRole('button', { name: 'Open the visit' });
    expect(screen.queryByText(/Already taken/)).toBeNull();
  });

  it('disables Accept offline', async () => {
    await setOnline(await openSheet(), false);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Accept visit' })).toBeDisabled(),
    );
  });

  it.each([
    [{}, 'Fits your day: about 10 min from your base.'],
    [
      { origin: 'previous_visit', minutesToNextVisit: 15 },
      /previous visit, and in time for the next/,
    ],
    [{ isReachable: false }, /^You may arrive late/],
    [
      { isInTimeForNextVisit: false, minutesToNextVisit: 25 },
      /late for your next visit, about 25 min/,
    ],
  ])('describes the travel feasibility %j', async (overrides, expectedText) => {
    await openSheet({ travelFeasibility: createTravelFeasibility(overrides) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('accepts only the first visit of a series on request', async () => {
    const { api } = await openSheet({ openRequests: [createOpenRequest({ seriesSize: 3 })] });

    await pressButton('Accept the first only');

    await waitFor(() => expect(api.getRequests(ACCEPT_ROUTE)).toHaveLength(1));
  });

  it('names each visit of a series that did not fit', async () => {
    const { api } = await openSheet({ openRequests: [createOpenRequest({ seriesSize: 2 })] });
    const skipped = {
      id: 'request-3',
      windowStart: '2027-01-15T20:00:00Z',
      windowEnd: '2027-01-15T21:00:00Z',
      reason: 'time_off',
    };
    api.on(SERIES_ROUTE, () => ({ accepted: [{}, {}], skipped: [skipped] }));

    await pressButton('Accept all that fit');

    expect(await screen.findByLabelText('2 visits accepted')).toHaveTextContent(
      /Fri, Jan 15, 3:00 – 4:00 PM.*In your time off/,
    );
  });
});
