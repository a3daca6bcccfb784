import { fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** For a sheet's button whose name also appears on the screen behind it. */
export async function pressSheetButton(sheetTitle: string, name: string): Promise<void> {
  fireEvent.press(within(await screen.findByLabelText(sheetTitle)).getByRole('button', { name }));
}

export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
