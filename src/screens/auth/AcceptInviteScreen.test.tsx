import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { TEST_PASSWORD } from '../../../dev/InMemoryApi/fixtures/accounts';
import { fillFields, pressButton } from '../../../dev/jest/interactions';
import { renderScreen } from '../../../dev/jest/render';

const EXPIRED_REFUSAL = { code: 'invite_expired', message: 'This invite has expired.' };

const openInviteLink = (api) =>
  renderScreen('AcceptInvite', { inviteToken: 'a1b2' }, { api, isSignedIn: false });

describe('AcceptInviteScreen', () => {
  it('requires a role when the invite leaves it open', async () => {
    const api = new InMemoryApi();
    api.authData.invite.role = null;
    await openInviteLink(api);
    await fillFields({ 'Your name': 'Priya Nair', Password: TEST_PASSWORD });

    await pressButton('Join');

    expect(await screen.findByText('Choose your role.')).toBeOnTheScreen();
  });

  it('keeps a refused code in its field, with the reason', async () => {
    const { api } = await renderScreen('AcceptInvite', undefined, { isSignedIn: false });
    api.refuse('POST /auth/invite-preview', 409, EXPIRED_REFUSAL);
    await fillFields({ 'Invite code or link': 'a1b2' });

    await pressButton('Continue');

    expect(await screen.findByText('This invite has expired.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code or link')).toHaveDisplayValue('a1b2');
  });

  it('takes another code after an expired link', async () => {
    const api = new InMemoryApi();
    api.refuse('POST /auth/invite-preview', 409, EXPIRED_REFUSAL);
    await openInviteLink(api);

    await pressButton('Enter another code');

    expect(await screen.findByLabelText('Invite code or link')).toHaveDisplayValue('');
  });

  it('leads from a used link to Sign in', async () => {
    const api = new InMemoryApi();
    api.refuse('POST /auth/invite-preview', 409, { code: 'invite_used', message: 'Already used.' });
    await openInviteLink(api);

    await pressButton('Go to sign in');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('retries a lookup that timed out', async () => {
    const api = new InMemoryApi();
    api.timeOut('POST /auth/invite-preview');
    await openInviteLink(api);
    api.restore('POST /auth/invite-preview');

    await pressButton('Retry');

    expect(await screen.findByText('Join Lakeside Home Health')).toBeOnTheScreen();
  });
});
