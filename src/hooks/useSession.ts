import { useMemo } from 'react';

import type { Account } from '../api';
import { selectAccount, useAppSelector } from '../store';

interface Session extends Account {
  /** The organisation's IANA timezone, in which every time is shown and picked. */
  timezone: string;
}

/** A sheet's portal unmounts one render after a sign-out, so the last account is retained. */
function isSameOrSignedOut(previous: Account | null, next: Account | null): boolean {
  return next === previous || next === null;
}

/** For components that are mounted only while signed in. */
export function useSession(): Session {
  const account = useAppSelector(selectAccount, isSameOrSignedOut);
  if (account === null) {
    throw new Error('useSession requires a signed-in account');
  }
  return useMemo(() => ({ ...account, timezone: account.organisation.timezone }), [account]);
}
