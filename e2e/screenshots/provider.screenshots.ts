import { captureStates, signInAs } from './capture-states';
import {
  closeSheet,
  failReads,
  goBack,
  goOffline,
  launchApp,
  press,
  pressRow,
  refuseWrites,
  scrollToEnd,
  selectTab,
  stallReads,
  stallWrites,
  waitForText,
} from './steps';
import {
  createNewProvider,
  createProviderWithNearMatches,
  createProviderWithPartialSeries,
  createProviderWithoutProfile,
} from './users';

const priya = signInAs('priya');
const openVisits = selectTab('My visits');
const openSettings = press('Settings');

captureStates(priya, {
  open: [launchApp],
  'accept-sheet': [pressRow('Urgent'), waitForText(/about \d+\smin/)],
  'accept-direct-offer': [closeSheet, pressRow('Asked for you')],
  'accept-series': [closeSheet, pressRow('4 visits')],
  'open-end': [closeSheet, scrollToEnd],
  'accept-refused': [
    launchApp,
    pressRow('Urgent'),
    refuseWrites('Already taken', 'already_taken'),
    press('Accept visit'),
  ],
  'accept-submitting': [launchApp, pressRow('Urgent'), stallWrites, press('Accept visit')],
  'open-offline': [launchApp, waitForText('Urgent'), goOffline],
  'accept-offline': [pressRow('Urgent')],
});
captureStates(priya, {
  visits: [launchApp, openVisits],
  'visits-more-sheet': [press(/^More for/)],
  'visits-missed-invalid': [
    press(/^Mark as missed/),
    waitForText('What happened?'),
    press('Mark as missed'),
  ],
  'visits-withdraw-sheet': [closeSheet, press('Withdraw')],
  visit: [closeSheet, pressRow('Rosa Medina')],
  'visits-offline': [goBack, goOffline],
});
captureStates(signInAs('lena'), {
  'visits-checked-in': [launchApp, openVisits],
  'visits-complete-sheet': [press('Complete visit')],
  'visits-complete-invalid': [press('Save note and complete')],
});
captureStates(priya, {
  'open-loading': [stallReads, launchApp],
  'visits-loading': [openVisits],
  'open-failed': [failReads, launchApp],
  'visits-failed': [openVisits],
});
captureStates(createNewProvider, {
  'open-empty': [launchApp],
  'visits-empty': [openVisits],
  'time-off-empty': [openSettings, pressRow('Time off')],
});

captureStates(createProviderWithNearMatches, {
  'open-hints': [launchApp, waitForText('Why you don’t see more')],
  'accept-done': [pressRow('Wound care'), press('Accept visit'), waitForText('Visit accepted')],
});

captureStates(createProviderWithPartialSeries, {
  'accept-skipped-sheet': [
    launchApp,
    pressRow('2 visits'),
    press('Accept all that fit'),
    waitForText('didn’t fit'),
  ],
});

captureStates(createProviderWithoutProfile, {
  'profile-setup': [launchApp],
  'profile-setup-invalid': [press('Save profile')],
  'profile-setup-end': [scrollToEnd],
});
captureStates(signInAs('grace'), {
  'profile-end': [launchApp, openSettings, pressRow('Provider profile'), scrollToEnd],
  'profile-day-sheet': [press(/^Tuesday/)],
});
captureStates(priya, {
  profile: [launchApp, openSettings, pressRow('Provider profile')],
  'time-off': [goBack, pressRow('Time off')],
  'time-off-remove-sheet': [press(/^Remove /)],
  'time-off-add-sheet': [closeSheet, press('Add time off')],
});
