import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type TeamMember, useDeactivateMemberMutation } from '../../api';
import { Button } from '../../components';
import { useSubmit } from '../../hooks';
import { DeactivationSheet } from './DeactivationSheet';

type DeactivateButtonProps = { member: TeamMember };

export function DeactivateButton({ member }: DeactivateButtonProps) {
  const { t } = useTranslation('admin');
  const { id: userId, displayName: name } = member;
  const [isOpen, setIsOpen] = useState(false);
  const [loadPreview, { data: preview }] = api.endpoints.previewDeactivation.useLazyQuery();
  const [deactivateMember] = useDeactivateMemberMutation();
  const previewLoad = useSubmit(() => loadPreview({ userId }).unwrap(), {
    onSuccess: () => setIsOpen(true),
  });
  const deactivation = useSubmit(
    (successorId: string | null) => deactivateMember({ userId, body: { successorId } }).unwrap(),
    { successMessage: t('deactivation.done', { name }), onSuccess: () => setIsOpen(false) },
  );

  return (
    <>
      <Button
        label={t('deactivation.action')}
        variant="destructive"
        icon={UserX}
        isLoading={previewLoad.isSubmitting}
        disabled={previewLoad.isDisabled}
        onPress={previewLoad.submit}
      />
      {isOpen && preview && (
        <DeactivationSheet
          member={member}
          preview={preview}
          title={t('deactivation.title', { name })}
          message={t('deactivation.message')}
          confirmLabel={t('deactivation.confirm')}
          submission={deactivation}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
