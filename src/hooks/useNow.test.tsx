import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../dev/jest/render';
import { useGetAccountQuery } from '../api';
import { useNow } from '.';

function Clock() {
  useGetAccountQuery();
  return <Text>{useNow().toISOString()}</Text>;
}

describe('useNow', () => {
  it("advances from the server's time when the device's clock is wrong", async () => {
    jest.setSystemTime(new Date('2020-06-01T00:00:00Z'));
    await renderComponent(<Clock />);

    await act(() => jest.advanceTimersByTimeAsync(80_000));

    expect(screen.getByText(/^2027-01-11T14:01/)).toBeOnTheScreen();
  });
});
