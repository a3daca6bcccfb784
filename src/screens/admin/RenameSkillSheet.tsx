import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, FormTextField } from '../../components';
import { useFormSubmit } from '../../hooks';
import { skillFormSchema, useSkillList } from './useSkillList';

type RenameSkillSheetProps = { skill: string; onClose: () => void };

export function RenameSkillSheet({ skill, onClose }: RenameSkillSheetProps) {
  const { t } = useTranslation(['admin', 'common']);
  const { renameSkill } = useSkillList();
  const form = useForm({
    resolver: zodResolver(skillFormSchema),
    defaultValues: { skills: skill },
  });
  const { isDirty } = form.formState;
  const { submit, isSubmitting, isDisabled } = useFormSubmit(
    form,
    (values) => renameSkill({ oldName: skill, newName: values.skills }),
    { successMessage: t('skillList.renamed'), onSuccess: onClose },
  );

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      isDismissible={!isDirty}
      title={t('skillList.renameTitle')}
      message={t('skillList.renameMessage')}
      confirmLabel={t('common:actions.save')}
      isLoading={isSubmitting}
      isConfirmDisabled={isDisabled || !isDirty}
      onConfirm={submit}
    >
      <FormTextField
        control={form.control}
        name="skills"
        label={t('skillList.name')}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
