import { render, screen, userEvent } from '@testing-library/react-native';

import { Stepper } from './Stepper';

it.each([
  ['Increase', 1, 5],
  ['Increase', 15, 20],
  ['Decrease', 12, 10],
  ['Decrease', 5, 1],
])('%s moves %i to %i with step 5 and min 1', async (action, value, expected) => {
  const onChange = jest.fn();
  render(<Stepper label="Radius" value={value} onChange={onChange} min={1} max={100} step={5} />);

  await userEvent.press(screen.getByRole('button', { name: `${action} Radius` }));

  expect(onChange).toHaveBeenCalledWith(expected);
});
