import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createRequestDetail } from '../../../dev/InMemoryApi/fixtures/manager';
import { createPlace } from '../../../dev/InMemoryApi/fixtures/places';
import { pickDateTime, renderScreen, setOnline } from '../../../dev/jest/render';
import { pressButton } from '../../../dev/jest/interactions';
import { createApiWithRequest, renderFilledForm } from '../../../dev/jest/requestForm';

describe('New Request', () => {
  it('names every missing field on submit and sends nothing', async () => {
    const { api } = await renderScreen('NewRequest', undefined);

    await pressButton('Create request');

    expect(await screen.findByText('Enter the patient’s name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the patient’s phone number.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the patient’s address.')).toBeOnTheScreen();
    expect(api.getRequests('POST /requests')).toEqual([]);
  });

  it('sends the window picked in the organisation’s timezone', async () => {
    const { api } = await renderFilledForm();
    pickDateTime('Arrive from', '2027-01-13T14:00');

    await pressButton('Create request');

    await screen.findByText(/Request #1042 created/);
    expect(api.getRequests('POST /requests')[0]?.body).toMatchObject({
      windowStart: '2027-01-13T19:00:00Z',
      windowEnd: '2027-01-13T20:00:00Z',
    });
  });

  it('returns to the Monitor in the scope that lists the new request', async () => {
    const api = createApiWithRequest();
    api.on('POST /requests', () => createRequestDetail({ windowStart: '2027-01-12T15:00:00Z' }));
    await renderFilledForm(api);

    await pressButton('Create request');

    expect(await screen.findByRole('radio', { name: 'Week', checked: true })).toBeOnTheScreen();
  });

  it('lets a copied skill that has left the skill list be removed', async () => {
    const { api } = await renderFilledForm(
      createApiWithRequest({ requiredSkills: ['Wound care', 'Old skill'] }),
    );
    fireEvent.press(screen.getByText('Old skill'));

    await pressButton('Create request');

    await screen.findByText(/Request #1042 created/);
    expect(api.getRequests('POST /requests')[0]?.body).toMatchObject({
      requiredSkills: ['Wound care'],
    });
  });

  it('sends a typed visit length', async () => {
    const { api } = await renderFilledForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Other' }));
    fireEvent.changeText(screen.getByLabelText('Length in minutes'), '90');

    await pressButton('Create request');

    await screen.findByText(/Request #1042 created/);
    expect(api.getRequests('POST /requests')[0]?.body).toMatchObject({ durationMin: 90 });
  });

  it('moves a unit typed with the address into its own field', async () => {
    const api = new InMemoryApi();
    const place = createPlace({ addressUnit: 'Apt 2' });
    api.on('GET /places', () => [place]);
    await renderScreen('NewRequest', undefined, { api });
    fireEvent.changeText(screen.getByLabelText('Address'), '620 Otis Apt 2');

    await pressButton(place.label);

    expect(screen.getByLabelText('Apartment or unit')).toHaveDisplayValue('Apt 2');
  });

  it('fills the patient’s details from an earlier patient', async () => {
    const api = new InMemoryApi();
    const patient = { ...createRequestDetail(), lastWindowStart: '2027-01-04T15:00:00Z' };
    api.requestFormData.earlierPatients.push(patient);
    await renderScreen('NewRequest', undefined, { api });
    fireEvent.changeText(screen.getByLabelText('Patient name'), 'ju');

    await pressButton(/June Whitaker/);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('(202) 555-0142');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(patient.address);
    expect(screen.getByLabelText('Access notes')).toHaveDisplayValue(patient.accessNotes);
  });

  it('shows the server’s field error under its field', async () => {
    const api = createApiWithRequest();
    const fieldErrors = { requiredSkills: 'Wound care isn’t on your skill list.' };
    api.refuse('POST /requests', 422, { code: 'invalid', message: 'Check it.', fieldErrors });
    await renderFilledForm(api);

    await pressButton('Create request');

    expect(await screen.findByRole('alert')).toHaveTextContent(fieldErrors.requiredSkills);
  });

  it('disables saving offline', async () => {
    const app = await renderFilledForm();

    await setOnline(app, false);

    expect(screen.getByRole('button', { name: 'Create request' })).toBeDisabled();
  });
});

describe('New Request as a series', () => {
  async function renderSeriesForm(api = createApiWithRequest()) {
    api.requestFormData.seriesWindows = ['12', '14'].map((day) => ({
      windowStart: `2027-01-${day}T15:00:00Z`,
      windowEnd: `2027-01-${day}T16:00:00Z`,
    }));
    await renderFilledForm(api);
    fireEvent(screen.getByLabelText('Repeat weekly'), 'valueChange', true);
    return api;
  }

  it('lists the server’s dates', async () => {
    await renderSeriesForm();

    expect(await screen.findByText('Thu, Jan 14')).toBeOnTheScreen();
  });

  it('sends the start’s weekday and the added one', async () => {
    const api = await renderSeriesForm();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Thu' }));

    await pressButton('Create 2 visits');

    await screen.findByText('2 visits created');
    expect(api.getRequests('POST /requests/series')[0]?.body).toMatchObject({
      weekdays: [2, 4],
      weekCount: 4,
    });
  });

  it('says before saving that a series is too long', async () => {
    const api = createApiWithRequest();
    const message = 'That makes 63 visits. A series can have at most 60.';
    api.refuse('GET /requests/series-preview', 422, { code: 'invalid', message });

    await renderSeriesForm(api);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
