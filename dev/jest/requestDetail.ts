import { screen } from '@testing-library/react-native';

import type { VisitDetail } from '../../src/api';
import { InMemoryApi } from '../InMemoryApi';
import { type RenderedApp, renderScreen } from './render';

/** Opens Request Detail on `request` and waits until it has loaded. */
export async function renderDetail(
  request: VisitDetail,
  managerData: Partial<InMemoryApi['managerData']> = {},
): Promise<RenderedApp> {
  const api = new InMemoryApi();
  Object.assign(api.managerData, { requests: [request] }, managerData);
  const app = await renderScreen('RequestDetail', { requestId: request.id }, { api });
  await screen.findByText(request.patientName);
  return app;
}
