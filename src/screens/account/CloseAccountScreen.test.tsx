import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createManagerAccount } from '../../../dev/InMemoryApi/fixtures/accounts';
import { createDeactivationPreview } from '../../../dev/InMemoryApi/fixtures/team';
import { fillFields, pressButton } from '../../../dev/jest/interactions';
import { renderScreen } from '../../../dev/jest/render';

describe('CloseAccountScreen', () => {
  it('sends the last admin to Team', async () => {
    const api = new InMemoryApi(createManagerAccount({ isAdmin: true }));
    api.accountData.closurePreview = createDeactivationPreview({ isLastAdmin: true });
    await renderScreen('CloseAccount', undefined, { api });

    await pressButton('Open Team');

    expect(await screen.findByRole('heading', { name: 'Team' })).toBeOnTheScreen();
  });

  it('returns to the password field when the password is wrong', async () => {
    const { api } = await renderScreen('CloseAccount', undefined);
    const message = 'That isn’t your current password.';
    api.refuse('POST /me/close', 422, {
      code: 'invalid',
      message,
      fieldErrors: { password: message },
    });
    await fillFields({ Password: 'wrong' });

    await pressButton('Continue');
    await pressButton('Close my account');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Close your account?')).toBeNull();
  });
});
