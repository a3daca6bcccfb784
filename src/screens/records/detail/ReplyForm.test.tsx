import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { InMemoryApi } from '../../../../dev/InMemoryApi';
import { createProviderAccount } from '../../../../dev/InMemoryApi/fixtures/accounts';
import { createRecord } from '../../../../dev/InMemoryApi/fixtures/records';
import { pressButton } from '../../../../dev/jest/interactions';
import {
  navigateTo,
  relaunchOffline,
  type RenderedApp,
  renderScreen,
  setOnline,
} from '../../../../dev/jest/render';
import type { PickedPhoto } from '../../../services';

const UPLOAD_ROUTE = 'POST /records/:id/attachments';
const FIVE_MEGABYTES = 5 * 1024 * 1024;

async function renderReplyForm(api = new InMemoryApi(createProviderAccount())) {
  api.recordsData.records.push(createRecord());
  api.suspend('GET /records/:id/attachments/:attachmentId');
  const app = await renderScreen('RecordDetail', { recordId: 'record-1' }, { api });
  await screen.findByLabelText('Your reply');
  return app;
}

function createPhotos(count: number, sizeBytes = 1_000): PickedPhoto[] {
  return Array.from({ length: count }, (_value, index) => ({
    uri: `file:///photo-${index}.jpg`,
    sizeBytes,
    formDataPart: new Blob(),
  }));
}

/** The picker resolves at once, so the press must also flush the updates that follow it. */
function openPhotoPicker() {
  return fireEventAsync.press(screen.getByRole('button', { name: 'Add photos' }));
}

async function addPhotos({ services }: RenderedApp, photos: PickedPhoto[]) {
  jest.mocked(services.photoPicker.pickPhotos).mockResolvedValue({ status: 'picked', photos });
  await openPhotoPicker();
}

describe('the reply', () => {
  it('needs text or a photo', async () => {
    await renderReplyForm();
    fireEvent.changeText(screen.getByLabelText('Your reply'), '  ');

    await pressButton('Send reply');

    expect(await screen.findByText('Write a reply or add a photo.')).toBeOnTheScreen();
  });

  it('can be a photo alone', async () => {
    await addPhotos(await renderReplyForm(), createPhotos(1, FIVE_MEGABYTES));
    await screen.findByLabelText('Photo 1 of 1');

    await pressButton('Send reply');

    expect(await screen.findByText('Fulfilled')).toBeOnTheScreen();
  });

  it('takes the visit note on request', async () => {
    const api = new InMemoryApi(createProviderAccount());
    api.on('GET /requests/request-1', () => ({ visitNote: 'Healing well.' }));
    await renderReplyForm(api);
    fireEvent.changeText(screen.getByLabelText('Your reply'), 'BP 128/82');

    fireEvent.press(await screen.findByRole('button', { name: 'Insert my visit note' }));

    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('BP 128/82 Healing well.');
  });

  it('survives a restart without a network', async () => {
    const app = await renderReplyForm();
    fireEvent.changeText(screen.getByLabelText('Your reply'), 'BP 128/82');
    await relaunchOffline(app);

    await navigateTo('RecordDetail', { recordId: 'record-1' });

    expect(await screen.findByDisplayValue('BP 128/82')).toBeOnTheScreen();
  });

  it('cannot be sent offline', async () => {
    await setOnline(await renderReplyForm(), false);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled());
  });
});

describe('photos', () => {
  it('show progress and hold back the reply while they upload', async () => {
    const app = await renderReplyForm();
    app.api.suspend(UPLOAD_ROUTE);

    await addPhotos(app, createPhotos(1));

    expect(await screen.findByRole('progressbar', { name: 'Uploading photo' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  });

  it('do not delay live updates while they upload', async () => {
    const app = await renderReplyForm();
    app.api.suspend(UPLOAD_ROUTE);
    await addPhotos(app, createPhotos(1));
    app.api.recordsData.records = [createRecord({ message: 'Include the weight.' })];

    app.services.socketServer.send({ type: 'record_changed', subjectId: 'record-1' });

    expect(await screen.findByText('Include the weight.')).toBeOnTheScreen();
  });

  it('are limited to five, with the cause', async () => {
    const app = await renderReplyForm();

    await addPhotos(app, createPhotos(6));

    await screen.findByLabelText('Photo 5 of 5');
    expect(
      screen.getByText('A photo wasn’t added. A reply can have at most 5 photos.'),
    ).toBeOnTheScreen();
    expect(app.api.getRequests(UPLOAD_ROUTE)).toHaveLength(5);
  });

  it('are limited to 5 MB, with the cause', async () => {
    const app = await renderReplyForm();

    await addPhotos(app, createPhotos(2, FIVE_MEGABYTES + 1));

    expect(
      await screen.findByText('2 photos weren’t added. A photo can be at most 5 MB.'),
    ).toBeOnTheScreen();
    expect(app.api.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  it('can be retried after a failure, which keeps the text', async () => {
    const app = await renderReplyForm();
    fireEvent.changeText(screen.getByLabelText('Your reply'), 'BP 128/82');
    app.api.timeOut(UPLOAD_ROUTE);
    await addPhotos(app, createPhotos(1));
    await screen.findByRole('button', { name: 'Retry upload' });
    app.api.restore(UPLOAD_ROUTE);

    await pressButton('Retry upload');

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('BP 128/82');
  });

  it('are not silently left out of the reply after a failure', async () => {
    const app = await renderReplyForm();
    fireEvent.changeText(screen.getByLabelText('Your reply'), 'BP 128/82');
    app.api.timeOut(UPLOAD_ROUTE);
    await addPhotos(app, createPhotos(1));
    await screen.findByRole('button', { name: 'Retry upload' });

    await pressButton('Send reply');

    expect(await screen.findByText(/A photo hasn’t uploaded/)).toBeOnTheScreen();
    expect(app.api.getRequests('POST /records/:id/reply')).toEqual([]);
  });

  it('can be removed before the reply is sent', async () => {
    await addPhotos(await renderReplyForm(), createPhotos(2));
    await screen.findByLabelText('Photo 2 of 2');

    await pressButton('Remove photo 1');

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('leave no copy on the phone once uploaded', async () => {
    const app = await renderReplyForm();
    const photos = createPhotos(1);

    await addPhotos(app, photos);

    await screen.findByLabelText('Photo 1 of 1');
    expect(app.services.photoPicker.releasePhoto).toHaveBeenCalledWith(photos[0]);
  });

  it('explain a refused library permission', async () => {
    const { services } = await renderReplyForm();
    jest.mocked(services.photoPicker.pickPhotos).mockResolvedValue({ status: 'denied' });

    await openPhotoPicker();

    expect(
      await screen.findByText('HomeRounds isn’t allowed to open your photos.'),
    ).toBeOnTheScreen();
  });
});
