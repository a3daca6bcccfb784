import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { TEST_PASSWORD } from '../../../dev/InMemoryApi/fixtures/accounts';
import { fillFields, pressButton } from '../../../dev/jest/interactions';
import { renderScreen } from '../../../dev/jest/render';

const FIELDS = {
  'Your name': 'Dana Kim',
  'E-mail': 'dana@example.com',
  Password: TEST_PASSWORD,
  'Organisation name': 'Lakeside Home Health',
};

const renderSignUp = (api = new InMemoryApi()) =>
  renderScreen('SignUp', undefined, { api, isSignedIn: false });

async function submitSignUp(api) {
  await fillFields(FIELDS);
  await pressButton('Create organisation');
  await screen.findByRole('heading', { name: 'Monitor' });
  return api.getRequests('POST /auth/signup')[0].body;
}

describe('SignUpScreen', () => {
  it("sends the device's timezone and region by default", async () => {
    const { api } = await renderSignUp();

    expect(await submitSignUp(api)).toMatchObject({
      timezone: 'America/New_York',
      phoneRegion: 'US',
    });
  });

  it('sends the chosen country', async () => {
    const { api } = await renderSignUp();

    fireEvent.press(screen.getByTestId('Country'));
    fireEvent.press(await screen.findByLabelText('United Kingdom'));

    expect(await submitSignUp(api)).toMatchObject({ phoneRegion: 'GB' });
  });

  it("signs up with the device's values when the lists fail to load", async () => {
    const api = new InMemoryApi();
    api.timeOut('GET /auth/sign-up-options');
    await renderSignUp(api);
    await screen.findByText('The other time zones and countries didn’t load.');

    expect(await submitSignUp(api)).toMatchObject({ timezone: 'America/New_York' });
  });

  it('refuses a password of nine characters', async () => {
    await renderSignUp();
    await fillFields({ ...FIELDS, Password: '123456789' });

    await pressButton('Create organisation');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  it('asks a provider for an invite, and opens it', async () => {
    await renderSignUp();

    fireEvent.press(screen.getByRole('radio', { name: /^Provider/ }));
    await fillFields({ 'Invite code or link': 'a1b2' });
    await pressButton('Continue');

    expect(await screen.findByText('Join Lakeside Home Health')).toBeOnTheScreen();
  });
});
