import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { InMemoryApi } from '../../../dev/InMemoryApi';
import { renderScreen, setOnline } from '../../../dev/jest/render';
import { pressButton } from '../../../dev/jest/interactions';
import { createApiWithRequest, renderFilledForm, REQUEST_ID } from '../../../dev/jest/requestForm';
import type { RequestInput } from '../../api';
import { navigationRef, type RootParamList } from '../../navigation';

const COPY_PARAMS = { copyFromRequestId: REQUEST_ID };

async function reopenForm(params?: RootParamList['NewRequest']): Promise<void> {
  act(() => navigationRef.reset({ routes: [{ name: 'Home' }] }));
  act(() => navigationRef.navigate('NewRequest', params));
  await screen.findByLabelText('Patient name');
}

function getDraftIds(api: InMemoryApi) {
  return api.getRequests('POST /requests').map(({ body }) => (body as RequestInput).draftId);
}

describe('a request draft', () => {
  it('keeps what was typed offline', async () => {
    const app = await renderScreen('NewRequest', undefined);
    await setOnline(app, false);
    fireEvent.changeText(screen.getByLabelText('Patient name'), 'Ruth Mbeki');

    await reopenForm();

    expect(screen.getByLabelText('Patient name')).toHaveDisplayValue('Ruth Mbeki');
  });

  it('is erased when discarded', async () => {
    await renderScreen('NewRequest', undefined);
    fireEvent.changeText(screen.getByLabelText('Patient name'), 'Ruth Mbeki');

    await pressButton('Discard draft');
    await pressButton('Discard');

    await reopenForm();
    expect(screen.getByLabelText('Patient name')).toHaveDisplayValue('');
  });

  it('is erased once the request is created', async () => {
    await renderFilledForm();

    await pressButton('Create request');

    await screen.findByText(/Request #1042 created/);
    await reopenForm(COPY_PARAMS);
    expect(screen.queryByText(/Draft restored/)).not.toBeOnTheScreen();
  });

  it('is not replaced by Book again', async () => {
    await renderScreen('NewRequest', undefined, { api: createApiWithRequest() });
    fireEvent.changeText(screen.getByLabelText('Patient name'), 'Ruth Mbeki');

    await reopenForm(COPY_PARAMS);
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Bring gauze');

    await reopenForm();
    expect(screen.getByLabelText('Patient name')).toHaveDisplayValue('Ruth Mbeki');
  });

  it('is sent with the same draftId after a timeout', async () => {
    const { api } = await renderFilledForm();
    api.timeOut('POST /requests');
    await pressButton('Create request');
    await screen.findByRole('button', { name: 'Retry' });
    api.restore('POST /requests');
    await reopenForm(COPY_PARAMS);

    await pressButton('Create request');

    await screen.findByText(/Request #1042 created/);
    const [firstId, secondId] = getDraftIds(api);
    expect(secondId).toEqual(expect.any(String));
    expect(secondId).toBe(firstId);
  });
});

describe('a draft that was already submitted', () => {
  async function submitConflictingDraft(api = createApiWithRequest()) {
    api.refuse('POST /requests', 409, {
      code: 'draft_already_submitted',
      message: 'This was already saved as request #1042, before your latest changes.',
      requestId: REQUEST_ID,
    });
    await renderFilledForm(api);
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Bring gauze');
    await pressButton('Create request');
    await screen.findByText('June Whitaker');
    return api;
  }

  it('can be saved as an edit', async () => {
    const api = await submitConflictingDraft();

    await pressButton('Save changes to #1042');

    await screen.findByText('Request #1042 updated');
    expect(api.getRequests('PATCH /requests/:id')).toMatchObject([
      { pathParams: { id: REQUEST_ID }, body: { notes: 'Bring gauze', version: 1 } },
    ]);
  });

  it('offers no edit once a provider has accepted', async () => {
    await submitConflictingDraft(createApiWithRequest({ canEdit: false }));

    expect(screen.queryByRole('button', { name: /Save changes/ })).not.toBeOnTheScreen();
  });

  it('can be created separately, under a new draftId', async () => {
    const api = await submitConflictingDraft();
    api.restore('POST /requests');

    await pressButton('Create a separate request');

    await waitFor(() => expect(new Set(getDraftIds(api)).size).toBe(2));
  });
});
