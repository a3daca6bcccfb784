import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../InMemoryApi';
import { createRequestDetail } from '../InMemoryApi/fixtures/manager';
import { type RenderedApp, renderScreen } from './render';

export const REQUEST_ID = createRequestDetail().id;

/** An API that holds one open request, REQUEST_ID. */
export function createApiWithRequest(...overrides: Parameters<typeof createRequestDetail>) {
  const api = new InMemoryApi();
  api.managerData.requests.push(createRequestDetail(...overrides));
  return api;
}

/** Opens New Request as a copy of REQUEST_ID, which makes every field valid. */
export async function renderFilledForm(api = createApiWithRequest()): Promise<RenderedApp> {
  const app = await renderScreen('NewRequest', { copyFromRequestId: REQUEST_ID }, { api });
  await screen.findByLabelText('Patient name');
  return app;
}
