import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../../dev/InMemoryApi';
import { createAssignedRequestDetail } from '../../../../dev/InMemoryApi/fixtures/manager';
import { pickDateTime, renderScreen, setOnline } from '../../../../dev/jest/render';

function renderForm(api = new InMemoryApi()) {
  api.managerData.requests.push(
    createAssignedRequestDetail({ id: 'request-1', status: 'completed' }),
  );
  return renderScreen('RecordRequestForm', { visitRequestId: 'request-1' }, { api });
}

async function fillForm() {
  fireEvent.press(screen.getByTestId('Record types'));
  fireEvent.press(await screen.findByLabelText('Vitals'));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  fireEvent.changeText(screen.getByLabelText('Reason'), ' Insurance claim ');
}

function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

it('sends the request, due in three days by default', async () => {
  const { api } = await renderForm();
  await fillForm();

  submitForm();

  await screen.findByText(/Waiting for Priya Nair/);
  expect(api.getRequests('POST /records')[0]?.body).toEqual({
    visitRequestId: 'request-1',
    recordTypes: ['vitals'],
    reason: 'Insurance claim',
    dueDate: '2027-01-14',
    message: '',
  });
});

it('requires a record type and a reason', async () => {
  await renderForm();

  submitForm();

  expect(await screen.findByText('Choose at least one record type.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a reason.')).toBeOnTheScreen();
});

it.each([
  ['2027-01-10', 'Choose today or a later date.'],
  ['2027-01-11', 'Record request sent'],
])('late on January 11 in New York, the due date %s gives "%s"', async (dueDate, expectedText) => {
  const api = new InMemoryApi();
  api.serverTime = '2027-01-12T03:00:00Z';
  await renderForm(api);
  await fillForm();
  pickDateTime('Due date', dueDate);

  submitForm();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('cannot be sent offline', async () => {
  await setOnline(await renderForm(), false);

  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});
