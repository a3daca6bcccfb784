import { captureStates } from './capture-states';
import {
  closeSheet,
  goBack,
  launchApp,
  press,
  pressMonitorRow,
  pressRow,
  selectTab,
  waitForText,
} from './steps';
import { createLongNameAgency, LONG_PATIENT_NAME, LONG_PROVIDER_NAME } from './users';

captureStates(async (server) => (await createLongNameAgency(server)).admin, {
  monitor: [launchApp],
  detail: [pressMonitorRow(LONG_PROVIDER_NAME)],
  'release-sheet': [press('More'), press(/^Release provider/)],
  team: [closeSheet, goBack, selectTab('Team')],
  member: [pressRow(LONG_PROVIDER_NAME)],
});
captureStates(async (server) => (await createLongNameAgency(server)).provider, {
  settings: [launchApp, press('Settings')],
  visits: [goBack, selectTab('My visits')],
  visit: [pressRow(LONG_PATIENT_NAME)],
  'early-check-in-sheet': [press('Start travel'), waitForText('Check in'), press('Check in')],
});
