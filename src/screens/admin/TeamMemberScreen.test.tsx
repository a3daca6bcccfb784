import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createManagerAccount } from '../../../dev/InMemoryApi/fixtures/accounts';
import {
  createDeactivationPreview,
  createTeamManager,
  createTeamMember,
} from '../../../dev/InMemoryApi/fixtures/team';
import { pressButton, pressSheetButton } from '../../../dev/jest/interactions';
import { renderScreen } from '../../../dev/jest/render';

function renderMember(member, deactivationPreview = createDeactivationPreview()) {
  const api = new InMemoryApi(createManagerAccount({ isAdmin: true }));
  Object.assign(api.adminData, { members: [member], deactivationPreview });
  return renderScreen('TeamMember', { userId: member.id }, { api });
}

describe('TeamMemberScreen', () => {
  it('saves exactly the checked skills', async () => {
    const { api } = await renderMember(createTeamMember());
    fireEvent.press(await screen.findByRole('checkbox', { name: /IV therapy/ }));
    fireEvent.press(screen.getByRole('checkbox', { name: /Wound care/ }));

    await pressButton('Save verified skills');

    await screen.findByText('Verified skills saved');
    expect(api.adminData.members[0].verifiedSkills).toEqual(['IV therapy']);
  });

  it('keeps the checked skills after a refused save', async () => {
    const { api } = await renderMember(createTeamMember());
    api.refuse('PUT /team/:id/verified-skills', 503, {
      code: 'unavailable',
      message: 'Try later.',
    });
    fireEvent.press(await screen.findByRole('checkbox', { name: /IV therapy/ }));

    await pressButton('Save verified skills');

    await screen.findByText('Try later.');
    expect(screen.getByRole('checkbox', { name: /IV therapy/ })).toBeChecked();
  });

  it('groups the weekdays that have the same hours', async () => {
    const availability = [0, 1].map((weekday) => ({ weekday, startMinute: 480, endMinute: 960 }));

    await renderMember(createTeamMember({ availability }));

    expect(await screen.findByText('Mon, Sun')).toBeOnTheScreen();
  });

  it('offers Reactivate after a deactivation', async () => {
    await renderMember(createTeamMember());

    await pressButton('Deactivate');
    await pressSheetButton('Deactivate Priya Nair?', 'Deactivate');

    expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
  });

  it('does not deactivate a case manager with unfinished requests until a successor is chosen', async () => {
    const preview = createDeactivationPreview({
      requiresSuccessor: true,
      unfinishedRequestCount: 3,
    });
    await renderMember(createTeamManager(), preview);

    await pressButton('Deactivate');

    await screen.findByText('3 unfinished requests move to a colleague.');
    expect(screen.getByRole('button', { name: 'Deactivate', disabled: true })).toBeOnTheScreen();
  });

  it("has no Deactivate on the admin's own page", async () => {
    await renderMember(createTeamManager({ id: 'manager-1', isAdmin: true }));

    await screen.findByText('Remove admin rights');
    expect(screen.queryByRole('button', { name: 'Deactivate' })).toBeNull();
  });
});
