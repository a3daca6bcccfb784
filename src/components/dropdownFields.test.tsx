import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { MultiSelectField } from './MultiSelectField';
import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 'wound', label: 'Wound care' },
  { value: 'iv', label: 'IV therapy' },
];

async function chooseOption(fieldLabel: string, optionLabel: string) {
  await userEvent.press(screen.getByTestId(fieldLabel));
  await userEvent.press(await screen.findByLabelText(optionLabel));
}

it('SelectField reports the value of the chosen option', async () => {
  const onChange = jest.fn();
  render(<SelectField label="Skill" options={OPTIONS} value={null} onChange={onChange} />);

  await chooseOption('Skill', 'IV therapy');

  expect(onChange).toHaveBeenCalledWith('iv');
});

it('MultiSelectField adds the chosen option to the selection', async () => {
  const onChange = jest.fn();
  render(
    <MultiSelectField label="Skills" options={OPTIONS} value={['wound']} onChange={onChange} />,
  );

  await chooseOption('Skills', 'IV therapy');

  expect(onChange).toHaveBeenCalledWith(['wound', 'iv']);
});

it('SelectField lets VoiceOver choose from a sheet', async () => {
  const onChange = jest.fn();
  render(<SelectField label="Skill" options={OPTIONS} value={null} onChange={onChange} />);

  fireEvent(screen.getByRole('combobox'), 'accessibilityTap');
  await userEvent.press(screen.getByRole('radio', { name: 'IV therapy' }));

  expect(onChange).toHaveBeenCalledWith('iv');
});

it('MultiSelectField lets VoiceOver remove an option', async () => {
  const onChange = jest.fn();
  render(
    <MultiSelectField
      label="Skills"
      options={OPTIONS}
      value={['wound', 'iv']}
      onChange={onChange}
    />,
  );

  fireEvent(screen.getByRole('combobox'), 'accessibilityTap');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Wound care' }));

  expect(onChange).toHaveBeenCalledWith(['iv']);
});
