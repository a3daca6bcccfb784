import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components';
import { useSubmit } from '../../hooks';
import { useSkillList } from './useSkillList';

type RemoveSkillSheetProps = { skill: string; onClose: () => void };

export function RemoveSkillSheet({ skill, onClose }: RemoveSkillSheetProps) {
  const { t } = useTranslation('admin');
  const { removeSkill } = useSkillList();
  const { submit, isSubmitting, isDisabled } = useSubmit(removeSkill, {
    successMessage: t('skillList.removed'),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      title={t('skillList.removeTitle', { skill })}
      message={t('skillList.removeMessage')}
      confirmLabel={t('skillList.removeConfirm')}
      isLoading={isSubmitting}
      isConfirmDisabled={isDisabled}
      onConfirm={() => submit(skill)}
    />
  );
}
