import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '../../dev/jest/render';
import { navigationRef } from '../navigation';
import { Sheet } from './Sheet';

async function renderCoveredSheet() {
  await renderComponent(
    <Sheet isOpen onClose={jest.fn()} title="Complete visit">
      {null}
    </Sheet>,
  );
  await act(async () => navigationRef.navigate('Previous'));
}

it('hides while another screen covers its own', async () => {
  await renderCoveredSheet();

  expect(screen.queryByText('Complete visit', { includeHiddenElements: true })).toBeNull();
});

it('returns with its screen', async () => {
  await renderCoveredSheet();

  await act(async () => navigationRef.goBack());

  expect(screen.getByText('Complete visit')).toBeOnTheScreen();
});
