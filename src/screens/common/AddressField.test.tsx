import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { InMemoryApi } from '../../../dev/InMemoryApi';
import { createPlace } from '../../../dev/InMemoryApi/fixtures/places';
import { renderComponent, setOnline } from '../../../dev/jest/render';
import { AddressField } from './AddressField';

const place = createPlace({ addressUnit: 'Apt 2' });

function AddressForm({ onChange }) {
  const [value, setValue] = useState({ text: '', place: null });
  const changeValue = (nextValue) => {
    setValue(nextValue);
    onChange(nextValue);
  };
  return <AddressField label="Address" value={value} onChange={changeValue} />;
}

async function renderField(handler = () => [place]) {
  const api = new InMemoryApi();
  api.on('GET /places', handler);
  const onChange = jest.fn();
  return { ...(await renderComponent(<AddressForm onChange={onChange} />, { api })), onChange };
}

function typeAddress(text) {
  fireEvent.changeText(screen.getByLabelText('Address'), text);
}

describe('AddressField', () => {
  it('searches once for a burst of keystrokes', async () => {
    const { api } = await renderField();

    ['620', '620 O', '620 Otis'].forEach(typeAddress);
    await screen.findByText(place.label);

    expect(api.getRequests('GET /places').map(({ query }) => query.q)).toEqual(['620 Otis']);
  });

  it('returns the chosen place with the typed unit', async () => {
    const { onChange } = await renderField();

    typeAddress('620 Otis Apt 2');
    fireEvent.press(await screen.findByText(place.label));

    expect(onChange).toHaveBeenLastCalledWith({ text: place.label, place });
  });

  it('clears the chosen place when the text is edited', async () => {
    const { onChange } = await renderField();
    typeAddress('620 Otis');
    fireEvent.press(await screen.findByText(place.label));

    typeAddress('62');

    expect(onChange).toHaveBeenLastCalledWith({ text: '62', place: null });
  });

  it('ignores a late reply to earlier text', async () => {
    let resolveFirstSearch;
    const firstSearch = new Promise((resolve) => (resolveFirstSearch = resolve));
    const { api } = await renderField(({ query }) => (query.q === '620' ? firstSearch : [place]));
    typeAddress('620');
    await waitFor(() => expect(api.getRequests('GET /places')).toHaveLength(1));
    typeAddress('620 Otis');
    await screen.findByText(place.label);

    await act(async () => resolveFirstSearch([createPlace({ label: '620 Elm St' })]));

    expect(screen.queryByText('620 Elm St')).toBeNull();
  });

  it('shows a spinner while searching', async () => {
    await renderField();

    typeAddress('620 Otis');

    expect(screen.getByLabelText(/Searching/)).toBeOnTheScreen();
  });

  it.each([
    ['12345 Hidden Ln', /Add the ZIP code/],
    ['9 Hidden Ln 00000', /Check the ZIP code/],
  ])('explains an empty result for "%s"', async (text, expectedMessage) => {
    await renderField(() => []);

    typeAddress(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says that a place anchored to a ZIP code is approximate', async () => {
    await renderField(() => [createPlace({ geocodePrecision: 'postcode' })]);

    typeAddress('620 Otis 20010');
    fireEvent.press(await screen.findByText(/Use as typed/));

    expect(screen.getByText(/Distances are approximate/)).toBeOnTheScreen();
  });

  it('says that searching needs a connection while offline', async () => {
    await setOnline(await renderField(), false);

    typeAddress('620 Otis');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });
});
