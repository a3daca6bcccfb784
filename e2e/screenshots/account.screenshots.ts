import { captureStates, DEMO_PASSWORD, signInAs } from './capture-states';
import {
  closeSheet,
  failReads,
  fill,
  goBack,
  goOffline,
  launchApp,
  press,
  pressRow,
  scrollToEnd,
  stallReads,
} from './steps';
import { createNewAdmin } from './users';

const dana = signInAs('dana');
const openSettings = [launchApp, press('Settings')];
const openNotifications = [launchApp, press(/^Notifications/)];

captureStates(dana, {
  settings: openSettings,
  details: [pressRow('Dana Kessler')],
  'transfer-sheet': [goBack, pressRow('Transfer all requests')],
  'settings-end': [closeSheet, scrollToEnd],
  'sign-out-sheet': [press('Sign out')],
  'sign-out-everywhere-sheet': [closeSheet, pressRow('Sign out on all devices')],
  'password-invalid': [closeSheet, pressRow('Change password'), press('Save password')],
  'close-last-admin': [goBack, pressRow('Close account')],
  'settings-offline': [goBack, goOffline],
});
captureStates(signInAs('priya'), {
  'notifications-provider': openNotifications,
  'settings-provider': openSettings,
  close: [pressRow('Close account')],
  'close-sheet': [fill('Password', DEMO_PASSWORD), press('Continue')],
});
captureStates(dana, { notifications: openNotifications });
captureStates(dana, {
  'notifications-loading': [stallReads, ...openNotifications],
  'notifications-failed': [failReads, ...openNotifications],
});
captureStates(createNewAdmin, { 'notifications-empty': openNotifications });
