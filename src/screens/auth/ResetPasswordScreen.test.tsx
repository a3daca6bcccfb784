import { act, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../../dev/InMemoryApi/fixtures/accounts';
import { fillFields, pressButton } from '../../../dev/jest/interactions';
import { renderScreen } from '../../../dev/jest/render';
import { navigationRef } from '../../navigation';

describe('ResetPasswordScreen', () => {
  it('signs in with a pasted code and a new password', async () => {
    await renderScreen('ResetPassword', undefined, { isSignedIn: false });
    await fillFields({ 'Reset code': 'c7', 'New password': TEST_PASSWORD });

    await pressButton('Save and sign in');

    expect(await screen.findByRole('heading', { name: 'Monitor' })).toBeOnTheScreen();
  });

  it('offers a new link when this one has expired', async () => {
    const { api } = await renderScreen(
      'ResetPassword',
      { resetToken: 'c7' },
      { isSignedIn: false },
    );
    api.refuse('POST /auth/reset-password', 404, {
      code: 'reset_token_invalid',
      message: 'This reset link has expired.',
    });
    await fillFields({ 'New password': TEST_PASSWORD });
    await pressButton('Save and sign in');
    await screen.findByText('This reset link has expired.');

    await pressButton('Ask for a new link');

    expect(await screen.findByRole('button', { name: 'Send reset link' })).toBeOnTheScreen();
  });

  it('keeps the typed password when the e-mailed link opens', async () => {
    const { api } = await renderScreen('ResetPassword', undefined, { isSignedIn: false });
    await fillFields({ 'Reset code': 'c', 'New password': TEST_PASSWORD });
    act(() => navigationRef.navigate('ResetPassword', { resetToken: 'c7' }));

    await pressButton('Save and sign in');

    await screen.findByRole('heading', { name: 'Monitor' });
    expect(api.getRequests('POST /auth/reset-password')[0].body).toEqual({
      resetToken: 'c7',
      newPassword: TEST_PASSWORD,
    });
  });
});
