import { screen, waitFor } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createManagerAccount } from '../../../dev/InMemoryApi/fixtures/accounts';
import { createInvite, createTeamMember } from '../../../dev/InMemoryApi/fixtures/team';
import { fillFields, pressButton } from '../../../dev/jest/interactions';
import { renderScreen, setOnline } from '../../../dev/jest/render';

function createAdminApi({ members = [], invites = [] }) {
  const api = new InMemoryApi(createManagerAccount({ isAdmin: true }));
  Object.assign(api.adminData, { members, invites });
  return api;
}

const renderTeam = (api) => renderScreen('Home', { list: 'team' }, { api });

const createProviders = (count) =>
  Array.from({ length: count }, (_value, index) =>
    createTeamMember({
      id: `provider-${index}`,
      displayName: `Nurse ${index}`,
      section: 'providers',
    }),
  );

describe('TeamList', () => {
  it('names the skills that await verification', async () => {
    await renderTeam(createAdminApi({ members: [createTeamMember()] }));

    expect(await screen.findByText('Nurse · IV therapy')).toBeOnTheScreen();
  });

  it('opens the rest of a long group from Show all', async () => {
    await renderTeam(createAdminApi({ members: createProviders(6) }));
    await screen.findByText('Nurse 4');
    expect(screen.queryByText('Nurse 5')).toBeNull();

    await pressButton('Show all 6');

    expect(await screen.findByText('Nurse 5')).toBeOnTheScreen();
  });

  it('says when a search matches nobody', async () => {
    await renderTeam(createAdminApi({ members: createProviders(2) }));

    await fillFields({ 'Search 2 people': 'Zed' });

    expect(await screen.findByText('Nobody matches “Zed”')).toBeOnTheScreen();
  });

  it('offers Retry when one group fails to load', async () => {
    const api = createAdminApi({ members: [createTeamMember()] });
    api.timeOut('GET /invites');
    await renderTeam(api);
    await screen.findByText('The server took too long to answer.');
    api.restore('GET /invites');

    await pressButton('Retry');

    expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
  });

  it('opens a long group offline before its first visit', async () => {
    const app = await renderTeam(createAdminApi({ members: createProviders(6) }));
    await screen.findByText('Nurse 4');
    await setOnline(app, false);

    await pressButton('Show all 6');

    expect(await screen.findByText('Nurse 5')).toBeOnTheScreen();
  });

  it('disables Invite offline', async () => {
    const app = await renderTeam(createAdminApi({ members: [createTeamMember()] }));

    await setOnline(app, false);

    expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
  });

  it('shows when an invite expires', async () => {
    await renderTeam(createAdminApi({ invites: [createInvite()] }));

    expect(await screen.findByText('Provider · expires in 6 days')).toBeOnTheScreen();
  });

  it("shares an invite's link", async () => {
    const { services } = await renderTeam(createAdminApi({ invites: [createInvite()] }));

    await pressButton(/sam@example.com/);
    await pressButton(/Share link/);

    await waitFor(() =>
      expect(services.externalApps.shareText).toHaveBeenCalledWith(
        'Join Lakeside Home Health on HomeRounds: https://api.homerounds.test/invite#a1b2',
      ),
    );
  });
});
