import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

it.each([
  [{}, 1],
  [{ isLoading: true }, 0],
  [{ disabled: true }, 0],
])('with %j, a press calls onPress %i times', async (props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
