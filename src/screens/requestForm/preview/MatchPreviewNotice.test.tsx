import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createMatchPreview } from '../../../../dev/InMemoryApi/fixtures/requestForm';
import { pressButton } from '../../../../dev/jest/interactions';
import { createApiWithRequest, renderFilledForm } from '../../../../dev/jest/requestForm';

function renderPreview(...overrides: Parameters<typeof createMatchPreview>) {
  const api = createApiWithRequest();
  api.requestFormData.matchPreview = createMatchPreview(...overrides);
  return renderFilledForm(api);
}

describe('the match preview', () => {
  beforeEach(() => {
    jest.mocked(useKeyboardState).mockReturnValue(false);
  });

  it('counts the matching providers', async () => {
    await renderPreview({ matchCount: 2 });

    expect(await screen.findByText(/2 providers can take this visit/)).toBeOnTheScreen();
  });

  it.each([
    [
      { skills: 4, distance: 1, timeOff: 1, overlap: 1 },
      /4 lack a verified skill, 1 is too far, 2 are not free then\./,
    ],
    [{ availability: 3 }, /3 providers are in range with the right skills, but none is free/],
    [{ providerType: 5 }, /Your team has no nurses/],
  ])('explains the exclusions %j', async (exclusionCounts, expectedText) => {
    await renderPreview({ exclusionCounts });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('moves the window to a suggested start', async () => {
    await renderPreview({
      suggestedStarts: [{ windowStart: '2027-01-12T21:30:00Z', freeCount: 2 }],
    });

    await pressButton('4:30 PM · 2 free');

    expect(await screen.findByText('Tue, Jan 12, 5:30 PM')).toBeOnTheScreen();
  });

  it('does not block saving when it fails', async () => {
    const api = createApiWithRequest();
    api.timeOut('POST /matching/preview');
    await renderFilledForm(api);
    await screen.findByText(/You can still save/);

    await pressButton('Create request');

    expect(await screen.findByText(/Request #1042 created/)).toBeOnTheScreen();
  });

  it('is hidden while the keyboard is open', async () => {
    jest.mocked(useKeyboardState).mockReturnValue(true);

    await renderPreview({ matchCount: 2 });

    expect(screen.queryByText(/can take this/)).not.toBeOnTheScreen();
  });
});
