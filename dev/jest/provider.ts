import { InMemoryApi } from '../InMemoryApi';
import { createProviderAccount } from '../InMemoryApi/fixtures/accounts';

export function createProviderApi(data: Partial<InMemoryApi['providerData']> = {}): InMemoryApi {
  const api = new InMemoryApi(createProviderAccount());
  Object.assign(api.providerData, data);
  return api;
}
