import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderComponent, setOnline } from '../../dev/jest/render';
import { useSignUpMutation } from '../api';
import { Button, FormTextField } from '../components';
import { navigationRef } from '../navigation';
import { useDiscardGuard, useFormSubmit } from '.';

const ROUTE = 'POST /auth/signup';

function EmailForm() {
  const form = useForm({ defaultValues: { email: '' } });
  const [signUp] = useSignUpMutation();
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);
  const { submit, isDisabled } = useFormSubmit(
    form,
    (signUpInput) => signUp({ signUpInput }).unwrap(),
    {
      successMessage: 'Saved',
      onSuccess: () => {
        allowExit();
        navigationRef.goBack();
      },
    },
  );
  return (
    <>
      <FormTextField control={form.control} name="email" label="E-mail" />
      <Button label="Save" disabled={isDisabled} onPress={submit} />
      {discardSheet}
    </>
  );
}

async function renderFilledForm() {
  const app = await renderComponent(<EmailForm />);
  app.api.on(ROUTE, () => ({}));
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'first@example.com');
  return app;
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const getRouteName = () => navigationRef.getCurrentRoute().name;

describe('useFormSubmit', () => {
  it('shows the success message', async () => {
    await renderFilledForm();

    await pressButton('Save');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('ignores a second press while submitting', async () => {
    const { api } = await renderFilledForm();
    api.suspend(ROUTE);

    await pressButton('Save');
    await pressButton('Save');

    expect(api.getRequests(ROUTE)).toHaveLength(1);
  });

  it('shows a field error in place of a toast', async () => {
    const { api } = await renderFilledForm();
    api.refuse(ROUTE, 422, {
      code: 'invalid_input',
      message: 'Refused.',
      fieldErrors: { email: 'Taken.' },
    });

    await pressButton('Save');

    expect(await screen.findByText('Taken.')).toBeOnTheScreen();
    expect(screen.queryByText('Refused.')).toBeNull();
  });

  it('shows a toast and keeps the values when the refused field is not in the form', async () => {
    const { api } = await renderFilledForm();
    api.refuse(ROUTE, 422, {
      code: 'invalid_input',
      message: 'Refused.',
      fieldErrors: { lat: 'Required.' },
    });

    await pressButton('Save');

    expect(await screen.findByText('Refused.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('first@example.com');
  });

  it('retries a timeout with the current values', async () => {
    const { api } = await renderFilledForm();
    api.timeOut(ROUTE);
    await pressButton('Save');
    await screen.findByText('The server took too long to answer.');
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'second@example.com');

    await pressButton('Retry');

    await waitFor(() =>
      expect(api.getRequests(ROUTE)[1].body).toEqual({ email: 'second@example.com' }),
    );
  });

  it('is disabled offline', async () => {
    const app = await renderFilledForm();

    await setOnline(app, false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('useDiscardGuard', () => {
  it('keeps the screen open on Keep editing', async () => {
    await renderFilledForm();
    await act(async () => navigationRef.goBack());

    await pressButton('Keep editing');

    expect(getRouteName()).toBe('Subject');
  });

  it('closes the screen on Discard', async () => {
    await renderFilledForm();
    await act(async () => navigationRef.goBack());

    await pressButton('Discard');

    expect(getRouteName()).toBe('Previous');
  });

  it('does not ask after a save', async () => {
    await renderFilledForm();

    await pressButton('Save');

    await waitFor(() => expect(getRouteName()).toBe('Previous'));
  });
});
