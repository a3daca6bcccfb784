import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createManagerAccount } from '../../../dev/InMemoryApi/fixtures/accounts';
import { fillFields, pressButton } from '../../../dev/jest/interactions';
import { renderScreen } from '../../../dev/jest/render';

const renderInvitePeople = () =>
  renderScreen('InvitePeople', undefined, {
    api: new InMemoryApi(createManagerAccount({ isAdmin: true })),
  });

async function sendInvites(emails) {
  await fillFields({ 'E-mail addresses': emails });
  await pressButton('Send invites');
}

async function sendPartlyInvalidList() {
  const { api } = await renderInvitePeople();
  api.on('POST /invites/bulk', () => ({
    items: [
      { email: 'sam@example.com', status: 'invited', inviteId: 'invite-1' },
      { email: 'lee@example', status: 'invalid' },
    ],
  }));
  await sendInvites('sam@example.com; lee@example');
}

describe('InvitePeopleScreen', () => {
  it('invites an admin as a case manager with the admin flag', async () => {
    const { api } = await renderInvitePeople();
    fireEvent.press(screen.getByRole('radio', { name: /^Admin/ }));

    await sendInvites('sam@example.com');

    await screen.findByText('1 invite sent.');
    expect(api.adminData.invites).toMatchObject([{ role: 'case_manager', isAdmin: true }]);
  });

  it('returns only the invalid addresses to the form', async () => {
    await sendPartlyInvalidList();

    await pressButton('Fix addresses');

    expect(await screen.findByLabelText('E-mail addresses')).toHaveDisplayValue('lee@example');
  });

  it('asks before leaving with addresses that are still to fix', async () => {
    await sendPartlyInvalidList();
    await pressButton('Fix addresses');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  });

  it('marks a result whose invite is revoked', async () => {
    await renderInvitePeople();
    await sendInvites('sam@example.com');

    await pressButton(/sam@example.com/);
    await pressButton('Revoke invite');
    await pressButton('Revoke');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });
});
