import { captureStates, signInAs } from './capture-states';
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
  search,
  selectTab,
  stallReads,
  waitForText,
} from './steps';
import { createAdminWithManyInvites, createNewAdmin } from './users';

const dana = signInAs('dana');
const openTeam = [launchApp, selectTab('Team')];

captureStates(dana, {
  team: openTeam,
  member: [pressRow('Priya Nair')],
  'member-end': [scrollToEnd],
  'member-deactivate-sheet': [press('Deactivate')],
  'member-disabled': [closeSheet, goBack, pressRow('Tomás Aguilar')],
  'member-manager': [goBack, pressRow('Owen Fitzgerald')],
  'member-admin-sheet': [pressRow('Make admin')],
  'member-successor-sheet': [closeSheet, press('Deactivate')],
});
captureStates(dana, {
  'team-end': [...openTeam, scrollToEnd],
  'invite-sheet': [pressRow('sam@lakeside.example')],
  'invite-revoke-sheet': [press('Revoke invite')],
  'radius-sheet': [closeSheet, pressRow('Check-in radius')],
  skills: [closeSheet, pressRow('Skill list')],
  'skills-rename-sheet': [press('Rename Catheter care')],
  'skills-remove-sheet': [closeSheet, press('Remove Catheter care')],
  'team-search-empty': [closeSheet, goBack, search('zebra'), waitForText('Nobody matches')],
  'team-offline': [search(''), goOffline],
});
captureStates(dana, {
  'team-loading': [stallReads, ...openTeam],
  'team-failed': [failReads, ...openTeam],
});
captureStates(dana, {
  'access-log': [...openTeam, pressRow('Access log')],
  'access-log-search-empty': [search('zebra'), waitForText('No matching entries')],
});
captureStates(dana, {
  'access-log-loading': [
    ...openTeam,
    waitForText('Priya Nair'),
    stallReads,
    pressRow('Access log'),
  ],
  'access-log-failed': [failReads, ...openTeam, pressRow('Access log')],
});
captureStates(createAdminWithManyInvites, { group: [...openTeam, pressRow('Show all')] });
captureStates(createNewAdmin, {
  'team-empty': openTeam,
  invite: [press('Invite')],
  'invite-invalid': [press('Send invites')],
  'invite-results': [
    fill('E-mail addresses', 'ana@lakeside.example, ben@lakeside.example, carla@'),
    press('Send invites'),
    waitForText('invites sent'),
  ],
});
