import { screen } from '@testing-library/react-native';

import { pickDateTime, renderComponent } from '../../../dev/jest/render';
import { DateTimeField } from '.';

describe('DateTimeField', () => {
  it.each([
    ['datetime', '2027-01-12T21:00', '2027-01-13T02:00:00Z'],
    ['datetime', '2027-03-14T13:00', '2027-03-14T17:00:00Z'],
    ['date', '2027-01-12', '2027-01-12'],
    ['time', '02:30', '02:30'],
  ])('in %s mode reports %s in New York as %s', async (mode, text, expectedValue) => {
    const onChange = jest.fn();
    await renderComponent(
      <DateTimeField mode={mode} label="When" value={null} onChange={onChange} />,
    );

    pickDateTime('When', text);

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it.each([
    ['datetime', '2027-01-13T02:00:00Z', /^Tue, Jan 12.*, 9:00 PM$/],
    ['date', '2027-01-12', /^Tue, Jan 12/],
    ['time', '14:00', '2:00 PM'],
  ])('in %s mode shows %s', async (mode, value, expectedText) => {
    await renderComponent(
      <DateTimeField mode={mode} label="When" value={value} onChange={jest.fn()} />,
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
