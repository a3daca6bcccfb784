import { captureStates, signInAs } from './capture-states';
import {
  failReads,
  goOffline,
  launchApp,
  press,
  scrollToEnd,
  selectTab,
  stallReads,
} from './steps';
import { createNewAdmin } from './users';

const dana = signInAs('dana');
const openReports = [launchApp, selectTab('Reports')];

captureStates(dana, {
  reports: openReports,
  'reports-30-days': [press('30 days', 'radio')],
  'reports-end': [scrollToEnd],
  'reports-offline': [goOffline],
});
captureStates(dana, {
  'reports-loading': [stallReads, ...openReports],
  'reports-failed': [failReads, ...openReports],
});
captureStates(createNewAdmin, { 'reports-empty': openReports });
