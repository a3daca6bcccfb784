import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { AutocompleteField } from './AutocompleteField';

const ADDRESS = '1418 Newton St NE';

function renderField(suggestions = [ADDRESS]) {
  const onSelect = jest.fn();
  render(
    <AutocompleteField
      label="Address"
      value="14"
      onChange={jest.fn()}
      suggestions={suggestions}
      getLabel={String}
      onSelect={onSelect}
      message="No address found"
    />,
  );
  return { onSelect };
}

it('hides suggestions for a prefilled value', () => {
  renderField();

  expect(screen.queryByText(ADDRESS)).toBeNull();
});

it('selects a suggestion and closes the list', async () => {
  const { onSelect } = renderField();
  fireEvent.changeText(screen.getByLabelText('Address'), '141');

  await userEvent.press(screen.getByRole('button', { name: ADDRESS }));

  expect(onSelect).toHaveBeenCalledWith(ADDRESS);
  expect(screen.queryByText(ADDRESS)).toBeNull();
});

it('shows the message when a search has no suggestions', () => {
  renderField([]);

  fireEvent.changeText(screen.getByLabelText('Address'), '141');

  expect(screen.getByText('No address found')).toBeOnTheScreen();
});
