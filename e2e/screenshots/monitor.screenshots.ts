import { selectMoreAction } from '../steps/monitor';
import { captureStates, signInAs } from './capture-states';
import {
  closeSheet,
  failReads,
  fill,
  goBack,
  goOffline,
  launchApp,
  press,
  pressMonitorRow,
  refuseWrites,
  scrollToEnd,
  search,
  stallReads,
  stallWrites,
  type Step,
  waitForRequestTimeout,
  waitForText,
  waitForToastToHide,
} from './steps';
import { createNewAdmin } from './users';

const dana = signInAs('dana');

function selectAction(label: string): Step {
  return (page) => selectMoreAction(page, label);
}

captureStates(dana, {
  monitor: [launchApp],
  'monitor-end': [scrollToEnd],
  'monitor-owner-sheet': [press(/^Whose requests/)],
  'monitor-everyone': [press(/^Everyone/, 'radio'), press('All', 'radio')],
  'monitor-filtered': [press(/^On time: /)],
  'monitor-search': [press('Search'), search('rosa'), waitForText(/^#\d+/)],
  'monitor-search-empty': [search('zebra'), waitForText('Nothing found')],
  'monitor-refresh-failed': [failReads, launchApp, waitForText('Couldn’t refresh')],
  'monitor-offline': [goOffline],
});
captureStates(dana, {
  'monitor-loading': [stallReads, launchApp],
  'monitor-failed': [failReads, launchApp],
});
captureStates(createNewAdmin, { 'monitor-empty': [launchApp] });

captureStates(dana, {
  'detail-late': [launchApp, pressMonitorRow('Late')],
  'detail-more-sheet': [press('More')],
  'detail-missed-sheet': [press(/^Mark as missed/)],
  'detail-release-sheet': [closeSheet, selectAction('Release provider')],
  'detail-transfer-sheet': [closeSheet, selectAction('Transfer to a colleague')],
  'detail-unfilled': [closeSheet, goBack, pressMonitorRow('Unfilled')],
  'detail-unfilled-end': [scrollToEnd],
  'detail-cancel-invalid': [
    press('Cancel request'),
    waitForText('Keep request'),
    press('Cancel request'),
  ],
  'detail-cancel-refused': [
    fill('Reason', 'Admitted to hospital'),
    refuseWrites('This visit has already started.'),
    press('Cancel request'),
  ],
  'detail-cancel-submitting': [waitForToastToHide, stallWrites, press('Cancel request')],
});
captureStates(dana, {
  'detail-expired': [launchApp, pressMonitorRow('Expired')],
  'detail-completed': [goBack, pressMonitorRow('Completed')],
  'detail-missed': [goBack, pressMonitorRow('Missed')],
  'detail-series': [
    launchApp,
    press('Week', 'radio'),
    press(/^On time: /),
    pressMonitorRow(/Tomorrow\s+1:00/),
  ],
  'detail-cancel-series-sheet': [selectAction('Cancel all remaining')],
  'detail-colleague': [
    launchApp,
    press(/^Whose requests/),
    press(/^Everyone/, 'radio'),
    press(/^On time: /),
    pressMonitorRow('Owen'),
  ],
  'detail-take-over-sheet': [press('Take over')],
  'detail-offline': [closeSheet, goOffline],
});
captureStates(dana, {
  'detail-loading': [launchApp, waitForText('Late · 1'), stallReads, pressMonitorRow('Late')],
  'detail-timed-out': [waitForRequestTimeout],
  'detail-failed': [goBack, failReads, pressMonitorRow('At risk')],
});
