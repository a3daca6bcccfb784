import type { ComponentProps } from 'react';

import { api, useUpdateAccountMutation } from '../../api';
import { SwitchRow } from '../../components';
import { useSession, useSubmit } from '../../hooks';
import { useAppDispatch } from '../../store';

type PreferenceSwitchProps = Pick<
  ComponentProps<typeof SwitchRow>,
  'title' | 'subtitle' | 'icon'
> & {
  preference: 'pushEnabled' | 'emailEnabled';
};

/** Moves at once, and moves back when the server refuses. */
export function PreferenceSwitch({ preference, ...rowProps }: PreferenceSwitchProps) {
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const [updateAccount, { originalArgs }] = useUpdateAccountMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(async (isEnabled: boolean) => {
    const account = await updateAccount({ accountInput: { [preference]: isEnabled } }).unwrap();
    await dispatch(api.util.upsertQueryData('getAccount', undefined, account));
  });
  const submittedValue = isSubmitting ? originalArgs?.accountInput[preference] : undefined;

  return (
    <SwitchRow
      {...rowProps}
      value={submittedValue ?? user[preference]}
      onChange={submit}
      disabled={isDisabled}
    />
  );
}
