import './preview/preview.css';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import type { SignedInAccount } from '../src/api';
import { App } from '../src/App';
import { createPreviewServices } from './preview/services';
import { storeSession } from './storeSession';

declare global {
  /** End-to-end tests set these before the page loads. */
  interface Window {
    HOMEROUNDS_API_URL?: string;
    HOMEROUNDS_ACCOUNT?: SignedInAccount;
  }
}

const PRESET_TOKEN_KEY = 'preview.presetToken';

// BottomSheetTextInput calls this method, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const services = createPreviewServices(
  window.HOMEROUNDS_API_URL ??
    (import.meta.env.VITE_API_URL as string | undefined) ??
    'http://localhost:8000',
);

// Applied once per token, so that a reload keeps the cache and a sign-out lasts.
const presetAccount = window.HOMEROUNDS_ACCOUNT;
if (presetAccount && localStorage.getItem(PRESET_TOKEN_KEY) !== presetAccount.token) {
  localStorage.setItem(PRESET_TOKEN_KEY, presetAccount.token);
  await storeSession(services, presetAccount);
}

createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
