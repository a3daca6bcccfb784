import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { selectAccount, useAppSelector } from '../../store';

/** Warns, when a link opens during a session, that following it replaces that session. */
export function SignedInNotice() {
  const { t } = useTranslation('auth');
  const account = useAppSelector(selectAccount);
  return (
    account && (
      <Notice tone="warning" message={t('signedInWarning', { name: account.user.displayName })} />
    )
  );
}
