import { fireEvent, screen } from '@testing-library/react-native';

import { createRequestDetail } from '../../../dev/InMemoryApi/fixtures/manager';
import { renderScreen } from '../../../dev/jest/render';
import { pressButton } from '../../../dev/jest/interactions';
import { createApiWithRequest, REQUEST_ID } from '../../../dev/jest/requestForm';

async function editNotes(api = createApiWithRequest()) {
  await renderScreen('EditRequest', { requestId: REQUEST_ID }, { api });
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Bring gauze');
  return api;
}

describe('Edit Request', () => {
  it('saves the change with the version that it started from', async () => {
    const api = await editNotes(createApiWithRequest({ version: 3 }));

    await pressButton('Save changes');

    await screen.findByText('Request #1042 updated');
    expect(api.getRequests('PATCH /requests/:id')[0]?.body).toMatchObject({
      notes: 'Bring gauze',
      version: 3,
    });
  });

  it('merges the typed changes into a newer version', async () => {
    const api = await editNotes();
    api.managerData.requests = [createRequestDetail({ version: 2, addressUnit: 'Apt 4' })];
    api.refuse('PATCH /requests/:id', 409, { code: 'stale_version', message: 'Just changed.' });
    await pressButton('Save changes');
    await screen.findByText(/changed while you were editing/);
    api.restore('PATCH /requests/:id');

    await pressButton('Save changes');

    await screen.findByText('Request #1042 updated');
    expect(api.getRequests('PATCH /requests/:id')[1]?.body).toMatchObject({
      notes: 'Bring gauze',
      addressUnit: 'Apt 4',
      version: 2,
    });
  });

  it('keeps the typed text when a provider accepted first', async () => {
    const api = await editNotes();
    api.managerData.requests = [createRequestDetail({ status: 'accepted', canEdit: false })];
    api.refuse('PATCH /requests/:id', 409, { code: 'wrong_status', message: 'Not open.' });

    await pressButton('Save changes');

    expect(await screen.findByText(/can’t be edited any more/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring gauze');
  });

  it('asks before leaving with unsaved changes', async () => {
    await editNotes();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  });

  it('offers Retry when the request does not load', async () => {
    const api = createApiWithRequest();
    api.timeOut('GET /requests/:id');

    await renderScreen('EditRequest', { requestId: REQUEST_ID }, { api });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
