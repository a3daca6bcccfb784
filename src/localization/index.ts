import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import accessLog from './en/accessLog.json';
import account from './en/account.json';
import address from './en/address.json';
import admin from './en/admin.json';
import auth from './en/auth.json';
import common from './en/common.json';
import manager from './en/manager.json';
import notifications from './en/notifications.json';
import provider from './en/provider.json';
import records from './en/records.json';
import reports from './en/reports.json';
import requestForm from './en/requestForm.json';
import shell from './en/shell.json';

export const englishResources = {
  accessLog,
  account,
  address,
  admin,
  auth,
  common,
  manager,
  notifications,
  provider,
  records,
  reports,
  requestForm,
  shell,
};

void i18next.use(initReactI18next).init({
  // Hermes has no Intl.PluralRules. For a language code without a region,
  // i18next then applies the English rule (`_one`, `_other`).
  lng: 'en',
  resources: { en: englishResources },
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

export { i18next };
