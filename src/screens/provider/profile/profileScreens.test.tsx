import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/jest/interactions';
import { createProviderApi } from '../../../../dev/jest/provider';
import { pickDateTime, renderApp, renderScreen, setAppState } from '../../../../dev/jest/render';

const SAVE_ROUTE = 'PUT /me/provider-profile';

async function renderProfile(params) {
  const app = await renderScreen('ProviderProfile', params, { api: createProviderApi() });
  await screen.findByRole('button', { name: 'Save profile' });
  return app;
}

async function renderSetup() {
  const api = createProviderApi();
  api.account = {
    ...api.account,
    user: { ...api.account.user, phone: null },
    hasProviderProfile: false,
  };
  await renderApp({ api });
  await screen.findByRole('heading', { name: 'Set up your profile' });
}

async function saveProfile(api) {
  await pressButton('Save profile');
  await screen.findByText('Profile saved');
  return api.getRequests(SAVE_ROUTE)[0].body;
}

async function refetchWithNewPhone(api) {
  api.providerData.profile.phone = '+12025550199';
  await setAppState('background');
  await setAppState('active');
  await screen.findByDisplayValue('(202) 555-0199');
}

async function selectProviderType(label) {
  fireEvent.press(screen.getByTestId('Provider type'));
  fireEvent.press(await screen.findByLabelText(label));
}

describe('Profile setup', () => {
  it('names every missing field at once', async () => {
    await renderSetup();

    await pressButton('Save profile');

    await screen.findByText('Choose your provider type.');
    expect(screen.getByText('Enter a valid phone number.')).toBeOnTheScreen();
    expect(screen.getByText(/choose it from the list/)).toBeOnTheScreen();
  });

  it('asks an "other" provider for their profession', async () => {
    await renderSetup();
    await selectProviderType('Other provider');

    await pressButton('Save profile');

    expect(await screen.findByText('Enter your profession.')).toBeOnTheScreen();
  });

  it('can be left by signing out', async () => {
    await renderSetup();

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('Your profile', () => {
  it('marks only the unverified skills', async () => {
    await renderProfile();

    expect(screen.getByText('Wound care')).toBeOnTheScreen();
    expect(screen.getByText('IV therapy · not verified yet')).toBeOnTheScreen();
  });

  it('warns that another provider type loses the verification', async () => {
    await renderProfile();

    await selectProviderType('Doctor');

    expect(screen.getByText(/removes your verification for Wound care/)).toBeOnTheScreen();
  });

  it('saves a typed phone number in E.164', async () => {
    const { api } = await renderProfile();

    fireEvent.changeText(screen.getByLabelText('Phone'), '202.555.0142');

    expect((await saveProfile(api)).phone).toBe('+12025550142');
  });

  it('refuses an edited address that was not chosen from the list', async () => {
    await renderProfile();

    fireEvent.changeText(screen.getByLabelText('Base address'), '12');
    await pressButton('Save profile');

    expect(await screen.findByText(/choose it from the list/)).toBeOnTheScreen();
  });

  it('saves an overnight slot', async () => {
    const { api } = await renderProfile();

    await pressButton(/^Monday/);
    pickDateTime('From', '22:00');
    pickDateTime('Until', '06:00');
    await pressButton('Set hours');

    expect((await saveProfile(api)).availability).toEqual([
      { weekday: 1, startMinute: 1320, endMinute: 1800 },
    ]);
  });

  it('copies several slots to another day', async () => {
    await renderProfile();

    await pressButton(/^Monday/);
    await pressButton('Add hours');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Sun' }));
    await pressButton('Set hours');

    expect(screen.getByLabelText('Sunday: 8 AM – 4 PM, 5 – 8 PM')).toBeOnTheScreen();
  });

  it('warns when the last slot is removed', async () => {
    await renderProfile();

    await pressButton(/^Monday/);
    await pressButton('Remove 8 AM – 4 PM');
    await pressButton('Set hours');

    expect(screen.getByText(/no request will match/)).toBeOnTheScreen();
  });

  it('saves a radius between the presets', async () => {
    const { api } = await renderProfile();

    fireEvent.press(screen.getByRole('radio', { name: '25 km' }));
    await pressButton('Decrease Travel up to');

    expect((await saveProfile(api)).radiusKm).toBe(24);
  });

  it('keeps the edited fields when the profile is refetched', async () => {
    const { api } = await renderProfile();
    await pressButton('Increase Travel up to');
    await pressButton(/^Monday/);
    await pressButton('Remove 8 AM – 4 PM');
    await pressButton('Set hours');

    await refetchWithNewPhone(api);

    expect(await saveProfile(api)).toMatchObject({ radiusKm: 16, availability: [] });
  });

  it('saves a suggested radius without reverting a newer phone number', async () => {
    const { api } = await renderProfile({ suggestedRadiusKm: 25 });

    await refetchWithNewPhone(api);

    expect(await saveProfile(api)).toMatchObject({ radiusKm: 25, phone: '+12025550199' });
  });

  it('asks before discarding an edit', async () => {
    await renderProfile();
    await pressButton('Increase Travel up to');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
