import { join } from 'node:path';

import { addPhotos } from '../steps/records';
import { captureStates, signInAs } from './capture-states';
import {
  closeSheet,
  failReads,
  goBack,
  goOffline,
  launchApp,
  press,
  pressMonitorRow,
  pressRow,
  refuseWrites,
  selectTab,
  stallReads,
  type Step,
} from './steps';
import { createNewAdmin, createNewProvider } from './users';

const dana = signInAs('dana');
const openRecords = [launchApp, selectTab('Records')];
const addPhoto: Step = (page) => addPhotos(page, join(__dirname, '../photos/chart.png'));

captureStates(dana, {
  records: openRecords,
  'record-pending': [pressRow('Pending')],
  'record-declined': [goBack, pressRow('Declined')],
  'record-fulfilled': [goBack, pressRow('Fulfilled')],
  'record-photo': [press('Photo 1 of 1')],
  form: [launchApp, pressMonitorRow('Completed'), press('Request records')],
  'form-invalid': [press('Send request')],
});
captureStates(signInAs('priya'), {
  inbox: openRecords,
  reply: [pressRow('Pending')],
  'reply-invalid': [press('Send reply')],
  'reply-decline-sheet': [press('Decline')],
  'reply-photo-refused': [closeSheet, refuseWrites('A reply can have at most 5 photos.'), addPhoto],
  'reply-offline': [goOffline],
});
captureStates(dana, {
  'records-loading': [stallReads, ...openRecords],
  'records-failed': [failReads, ...openRecords],
});
captureStates(createNewAdmin, { 'records-empty': openRecords });
captureStates(createNewProvider, { 'inbox-empty': openRecords });
