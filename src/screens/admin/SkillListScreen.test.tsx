import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createManagerAccount } from '../../../dev/InMemoryApi/fixtures/accounts';
import { fillFields, pressButton } from '../../../dev/jest/interactions';
import { renderScreen } from '../../../dev/jest/render';

const renderSkillList = () =>
  renderScreen('SkillList', undefined, {
    api: new InMemoryApi(createManagerAccount({ isAdmin: true })),
  });

describe('SkillListScreen', () => {
  it('keeps the first suggestion when a second is added before /me answers', async () => {
    const { api } = await renderSkillList();
    api.suspend('GET /me');
    await pressButton('Add Blood draw');
    await screen.findByRole('button', { name: 'Rename Blood draw' });

    await pressButton('Add Gait training');

    await screen.findByRole('button', { name: 'Rename Gait training' });
    expect(api.account.organisation.skills).toEqual([
      'Wound care',
      'IV therapy',
      'Blood draw',
      'Gait training',
    ]);
  });

  it('does not suggest a listed skill', async () => {
    await renderSkillList();

    expect(screen.queryByRole('button', { name: 'Add Wound care' })).toBeNull();
  });

  it('asks before leaving with a typed skill that is not added', async () => {
    await renderSkillList();
    await fillFields({ 'New skill': 'Ostomy care' });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  });

  it('sends a rename with the list that was edited', async () => {
    const { api } = await renderSkillList();
    await pressButton('Rename Wound care');
    await fillFields({ 'Skill name': ' Wound dressing ' });

    await pressButton('Save');

    await screen.findByText('Skill renamed');
    expect(api.getRequests('PUT /organisation/skills')[0].body).toEqual({
      skills: ['Wound dressing', 'IV therapy'],
      renames: [{ oldName: 'Wound care', newName: 'Wound dressing' }],
      previousSkills: ['Wound care', 'IV therapy'],
    });
  });
});
