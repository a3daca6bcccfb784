import { InMemoryApi } from '../../dev/InMemoryApi';
import { createAssignedRequestDetail } from '../../dev/InMemoryApi/fixtures/manager';
import { createRecord } from '../../dev/InMemoryApi/fixtures/records';
import { createSignedInStore } from '../../dev/jest/store';
import { api } from '../api';
import { draftSaved } from './draftsSlice';

const DRAFT_KEYS = ['newRequest', 'visitNote:request-1', 'recordReply:record-1'];

async function getDraftKeysAfterFetch(server, endpoint) {
  const { store } = await createSignedInStore(server);
  DRAFT_KEYS.forEach((key) => store.dispatch(draftSaved({ key, json: '"Healing well."' })));
  await store.dispatch(endpoint.initiate(undefined));
  return Object.keys(store.getState().drafts);
}

describe('a visit note', () => {
  const endpoint = api.endpoints.listAssignedVisits;

  it('is erased once its visit has left the list', async () => {
    expect(await getDraftKeysAfterFetch(new InMemoryApi(), endpoint)).toEqual([
      'newRequest',
      'recordReply:record-1',
    ]);
  });

  it('is kept while its visit is listed', async () => {
    const server = new InMemoryApi();
    server.providerData.visits.push(createAssignedRequestDetail({ id: 'request-1' }));

    expect(await getDraftKeysAfterFetch(server, endpoint)).toEqual(DRAFT_KEYS);
  });

  it('is kept when the list fails to load', async () => {
    const server = new InMemoryApi();
    server.timeOut('GET /requests/assigned');

    expect(await getDraftKeysAfterFetch(server, endpoint)).toEqual(DRAFT_KEYS);
  });
});

describe('a record reply', () => {
  const endpoint = api.endpoints.getRecordCounts;

  it('is erased once no record request is pending', async () => {
    expect(await getDraftKeysAfterFetch(new InMemoryApi(), endpoint)).toEqual([
      'newRequest',
      'visitNote:request-1',
    ]);
  });

  it('is kept while a record request is pending', async () => {
    const server = new InMemoryApi();
    server.recordsData.records.push(createRecord());

    expect(await getDraftKeysAfterFetch(server, endpoint)).toEqual(DRAFT_KEYS);
  });
});
