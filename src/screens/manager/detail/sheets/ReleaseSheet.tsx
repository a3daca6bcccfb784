import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReleaseProviderMutation } from '../../../../api';
import { ReasonSheet } from '../../../../components';
import { useNow, useSubmit } from '../../../../hooks';
import { isAfter } from '../../../../utils';
import type { RequestSheetProps } from './types';

export function ReleaseSheet({ request, onClose }: RequestSheetProps) {
  const { t } = useTranslation('manager');
  const now = useNow();
  // If another provider takes the visit while the sheet is open, the stale version protects them.
  const [initialRequest] = useState(request);
  const isSameProvider = request.assignedProviderId === initialRequest.assignedProviderId;
  const { version } = isSameProvider ? request : initialRequest;
  const [releaseProvider] = useReleaseProviderMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(
    (reason: string) =>
      releaseProvider({ requestId: request.id, releaseInput: { reason, version } }).unwrap(),
    {
      successMessage: ({ status }) =>
        t(status === 'expired' ? 'release.doneExpired' : 'release.done'),
      onSuccess: onClose,
    },
  );

  return (
    <ReasonSheet
      isOpen
      onClose={onClose}
      title={t('release.title', { providerName: initialRequest.providerName })}
      message={t(isAfter(request.windowStart, now) ? 'release.message' : 'release.startedMessage')}
      placeholder={t('release.placeholder')}
      confirmLabel={t('actions.release')}
      onConfirm={submit}
      isLoading={isSubmitting}
      isConfirmDisabled={isDisabled}
    />
  );
}
