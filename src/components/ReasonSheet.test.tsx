import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { ReasonSheet } from './ReasonSheet';

function renderSheet() {
  const props = {
    title: 'Withdraw?',
    message: 'The visit reopens.',
    confirmLabel: 'Withdraw',
    onConfirm: jest.fn(),
    onClose: jest.fn(),
  };
  render(<ReasonSheet isOpen {...props} />);
  return props;
}

async function submitReason(reason: string) {
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
  await userEvent.press(screen.getByRole('button', { name: 'Withdraw' }));
}

afterEach(() => jest.restoreAllMocks());

it('confirms with the trimmed reason', async () => {
  const { onConfirm } = renderSheet();

  await submitReason('  Car trouble ');

  expect(onConfirm).toHaveBeenCalledWith('Car trouble');
});

it.each([
  ['blank', '   ', 'Enter a reason.'],
  ['too long', 'x'.repeat(501), 'Shorten the reason to 500 characters.'],
])('refuses a reason that is %s', async (_case, reason, expectedError) => {
  const { onConfirm } = renderSheet();

  await submitReason(reason);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

it('starts empty when it is opened again', () => {
  const props = renderSheet();
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Car trouble');

  screen.rerender(<ReasonSheet isOpen={false} {...props} />);
  screen.rerender(<ReasonSheet isOpen {...props} />);

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});

it('closes on the Android back button', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = renderSheet();

  const isHandled = addEventListener.mock.lastCall?.[1]({
    type: 'hardwareBackPress',
    timeStamp: 0,
  });

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps a typed reason on the Android back button', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = renderSheet();
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Car trouble');

  addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onClose).not.toHaveBeenCalled();
});
