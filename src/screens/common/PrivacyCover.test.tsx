import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setAppState } from '../../../dev/jest/render';
import { trackPermissionRequest } from '../../services';
import { PrivacyCover } from './PrivacyCover';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['inactive', false],
  ['background', true],
])('during a permission request on iOS, state %s shows the cover: %s', async (state, expected) => {
  let answerPrompt;
  void trackPermissionRequest(new Promise((resolve) => (answerPrompt = resolve)));
  render(<PrivacyCover />);

  await setAppState(state);

  expect(screen.queryByRole('img') !== null).toBe(expected);
  answerPrompt();
});

it('leaves the screen visible under a system dialog on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<PrivacyCover />);

  await setAppState('background');

  expect(screen.queryByRole('img')).toBeNull();
});
