import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type TeamMemberDetail, useSetVerifiedSkillsMutation } from '../../api';
import { Button, CheckRow, ListGroup, Notice, Section, ThemedText } from '../../components';
import { useDiscardGuard, useSubmit } from '../../hooks';
import { useAppDispatch } from '../../store';

type SkillVerificationProps = { member: TeamMemberDetail };

export function SkillVerification({ member }: SkillVerificationProps) {
  const { t } = useTranslation('admin');
  const dispatch = useAppDispatch();
  // Only the checkboxes that the admin changed, so that a refetch cannot undo them.
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const isVerified = (skill: string): boolean => member.verifiedSkills.includes(skill);
  const isChecked = (skill: string): boolean => choices.get(skill) ?? isVerified(skill);
  const hasChanges = member.skills.some((skill) => isChecked(skill) !== isVerified(skill));
  const { discardSheet } = useDiscardGuard(hasChanges);
  const [setVerifiedSkills] = useSetVerifiedSkillsMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(
    () =>
      setVerifiedSkills({
        userId: member.id,
        verifiedSkillsInput: { verifiedSkills: member.skills.filter(isChecked) },
      }).unwrap(),
    {
      successMessage: t('member.skillsSaved'),
      onSuccess: (savedMember) => {
        // Without this, the old values would show until the refetch arrives.
        dispatch(
          api.util.updateQueryData('getTeamMember', { userId: member.id }, () => savedMember),
        );
        setChoices(new Map());
      },
    },
  );

  if (member.skills.length === 0) {
    return <Notice message={t('member.noSkills')} />;
  }
  return (
    <Section
      title={t('member.skills')}
      detail={t('member.verifiedShare', {
        verifiedCount: member.verifiedSkills.length,
        skillCount: member.skills.length,
      })}
    >
      <ListGroup>
        {member.skills.map((skill) => (
          <CheckRow
            key={skill}
            title={skill}
            subtitle={t(isVerified(skill) ? 'member.verified' : 'member.notVerified')}
            value={isChecked(skill)}
            disabled={isDisabled || isSubmitting}
            onChange={(value) => setChoices(new Map(choices).set(skill, value))}
          />
        ))}
      </ListGroup>
      <ThemedText variant="secondary" color="textMuted">
        {t('member.skillsHelp')}
      </ThemedText>
      {hasChanges && (
        <Button
          label={t('member.saveSkills')}
          icon={BadgeCheck}
          isLoading={isSubmitting}
          disabled={isDisabled}
          onPress={submit}
        />
      )}
      {discardSheet}
    </Section>
  );
}
