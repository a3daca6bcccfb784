import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../InMemoryApi';
import { createProviderAccount } from '../InMemoryApi/fixtures/accounts';

export function createProviderApi(data: Partial<InMemoryApi['providerData']> = {}): InMemoryApi {
  const api = new InMemoryApi(createProviderAccount());
  Object.assign(api.providerData, data);
  return api;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}
