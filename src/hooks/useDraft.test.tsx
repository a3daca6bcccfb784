import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button, TextInput } from 'react-native';

import { renderComponent } from '../../dev/jest/render';
import { flushPromises } from '../../dev/jest/store';
import { useDraft } from '.';

function NoteForm() {
  const { draft, saveDraft, clearDraft } = useDraft('visitNote');
  return (
    <>
      <TextInput
        aria-label="Note"
        value={draft?.note ?? ''}
        onChangeText={(note) => saveDraft({ note })}
      />
      <Button title="Clear" onPress={clearDraft} />
    </>
  );
}

async function renderWithDraft() {
  const app = await renderComponent(<NoteForm />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Dressing changed');
  return app;
}

async function relaunch(app) {
  await act(flushPromises);
  screen.unmount();
  await renderComponent(<NoteForm />, { ...app, isSignedIn: false });
}

describe('useDraft', () => {
  it('restores a draft after a restart', async () => {
    await relaunch(await renderWithDraft());

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dressing changed');
  });

  it('does not restore a cleared draft', async () => {
    const app = await renderWithDraft();
    fireEvent.press(screen.getByText('Clear'));

    await relaunch(app);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });
});
