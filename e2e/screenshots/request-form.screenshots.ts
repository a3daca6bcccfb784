import { fillRequestForm, pickDateTime } from '../steps/request-form';
import { captureStates, signInAs } from './capture-states';
import {
  dropCreateResponse,
  fill,
  goOffline,
  launchApp,
  openDropdown,
  press,
  pressMonitorRow,
  refuseWrites,
  scrollToEnd,
  scrollToHeading,
  stallWrites,
  type Step,
  waitForText,
  waitForToastToHide,
} from './steps';
import { createNewAdmin } from './users';

const dana = signInAs('dana');
const openForm = [launchApp, press('New request')];
const fillForm: Step = (page) =>
  fillRequestForm(page, { windowStart: '2026-01-13T15:00', windowEnd: '2026-01-13T17:00' });

captureStates(dana, {
  new: openForm,
  'new-invalid': [press('Create request')],
  'new-patient-suggestions': [fill('Patient name', 'Ro'), waitForText('Rosa Medina')],
  'new-address-suggestions': [
    fill('Patient name', 'Ada Lowe'),
    fill('Address', '1707 6th'),
    waitForText(/^1707 6th Street/),
  ],
  'new-skills-menu': [fill('Address', ''), openDropdown('Required skills')],
});
captureStates(dana, {
  'new-filled': [
    ...openForm,
    fillForm,
    waitForText('can take this'),
    scrollToHeading('Care needed'),
  ],
  'new-nobody-free': [
    (page) => pickDateTime(page, 'Arrive from', '2026-01-12T14:00'),
    waitForText('No one can take'),
    scrollToHeading('Care needed'),
  ],
  'new-repeat': [press('Repeat weekly', 'switch'), scrollToHeading('When')],
  'new-end': [scrollToEnd],
  'new-refused': [
    refuseWrites('That skill is no longer on your organisation’s list.'),
    press(/^Create/),
  ],
  'new-submitting': [waitForToastToHide, stallWrites, press(/^Create/)],
  'new-draft-restored': openForm,
  'new-discard-sheet': [press('Discard draft')],
  'new-offline': [press('Go back'), goOffline],
});
captureStates(createNewAdmin, {
  'new-conflict-sheet': [
    ...openForm,
    fillForm,
    dropCreateResponse,
    press('Create request'),
    waitForText('Can’t reach the server'),
    fill('Patient name', 'June Whitaker-Lowe'),
    press('Create request'),
    waitForText('Already saved'),
  ],
});
captureStates(dana, {
  edit: [launchApp, pressMonitorRow('Unfilled'), press('Edit')],
  'edit-discard-sheet': [fill('Patient name', 'Harry Tran'), press('Back')],
  reopen: [launchApp, pressMonitorRow('Expired'), press('Reopen')],
});
