import { Linking } from 'react-native';

import { i18next } from '../localization';
import { showErrorToast } from './toasts';

/** Opens `url` in another app, and shows a toast when no app handles it. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast(i18next.t('states.linkFailed')));
}
