import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../../dev/InMemoryApi/fixtures/accounts';
import { fillFields, pressButton } from '../../../dev/jest/interactions';
import { renderApp, setOnline } from '../../../dev/jest/render';

describe('SignInScreen', () => {
  it('asks for a missing password without calling the server', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    await fillFields({ 'E-mail': 'dana@example.com' });

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your password.')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/login')).toEqual([]);
  });

  it('keeps the typed address after a refusal', async () => {
    await renderApp({ isSignedIn: false });
    await fillFields({ 'E-mail': 'dana@example.com', Password: 'wrong' });

    await pressButton('Sign in');

    expect(await screen.findByText(/password is incorrect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('dana@example.com');
  });

  it('tells a deactivated user whom to ask', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.refuse('POST /auth/login', 401, { code: 'account_disabled', message: 'Account disabled' });
    await fillFields({ 'E-mail': 'dana@example.com', Password: TEST_PASSWORD });

    await pressButton('Sign in');

    expect(await screen.findByText(/Account disabled. Ask your admin/)).toBeOnTheScreen();
  });

  it('disables Sign in offline', async () => {
    await setOnline(await renderApp({ isSignedIn: false }), false);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('carries the typed address to Forgot password', async () => {
    await renderApp({ isSignedIn: false });
    await fillFields({ 'E-mail': ' dana@example.com ' });

    await pressButton('Forgot password?');
    await pressButton('Send reset link');

    expect(await screen.findByText(/If dana@example.com has an account/)).toBeOnTheScreen();
  });
});
