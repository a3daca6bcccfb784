import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  FormScreen,
  FormTextField,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  ScreenHeader,
  Section,
} from '../../components';
import { useDiscardGuard, useFormSubmit } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils';
import { ConnectionBanner } from '../common';
import { RemoveSkillSheet } from './RemoveSkillSheet';
import { RenameSkillSheet } from './RenameSkillSheet';
import { SkillSuggestions } from './SkillSuggestions';
import { skillFormSchema, useSkillList } from './useSkillList';

export function SkillListScreen({ navigation }: ScreenProps<'SkillList'>) {
  const { t } = useTranslation('admin');
  const { skills, addSkill } = useSkillList();
  const [skillToRename, setSkillToRename] = useState<string | null>(null);
  const [skillToRemove, setSkillToRemove] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(skillFormSchema), defaultValues: { skills: '' } });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  const { submit, isSubmitting, isDisabled } = useFormSubmit(
    form,
    (values) => addSkill(values.skills),
    { successMessage: t('skillList.added'), onSuccess: () => form.reset() },
  );

  return (
    <FormScreen
      header={<ScreenHeader title={t('skillList.title')} onBack={() => navigation.goBack()} />}
      banner={<ConnectionBanner />}
    >
      {skills.length === 0 && (
        <Notice tone="info" title={t('skillList.emptyTitle')} message={t('skillList.emptyHelp')} />
      )}
      <FormTextField
        control={form.control}
        name="skills"
        label={t('skillList.newSkill')}
        placeholder={t('skillList.placeholder')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button
        label={t('skillList.add')}
        icon={Plus}
        size="compact"
        isLoading={isSubmitting}
        disabled={isDisabled}
        onPress={submit}
      />
      <SkillSuggestions />
      {skills.length > 0 && (
        <Section title={joinDetails(t('skillList.yourSkills'), String(skills.length))}>
          <ListGroup>
            {skills.map((skill) => (
              <ListRow
                key={skill}
                title={skill}
                trailing={
                  <View style={styles.actions}>
                    <IconButton
                      variant="plain"
                      icon={Pencil}
                      label={t('skillList.rename', { skill })}
                      disabled={isDisabled}
                      onPress={() => setSkillToRename(skill)}
                    />
                    <IconButton
                      variant="plain"
                      icon={Trash}
                      label={t('skillList.remove', { skill })}
                      disabled={isDisabled}
                      onPress={() => setSkillToRemove(skill)}
                    />
                  </View>
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {skillToRename !== null && (
        <RenameSkillSheet skill={skillToRename} onClose={() => setSkillToRename(null)} />
      )}
      {skillToRemove !== null && (
        <RemoveSkillSheet skill={skillToRemove} onClose={() => setSkillToRemove(null)} />
      )}
      {discardSheet}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets overlap the row's padding.
  actions: { flexDirection: 'row', margin: -spacing.sm },
});
