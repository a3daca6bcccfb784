import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProviderProfileOutput } from '../../../api';
import { MultiSelectField, Notice } from '../../../components';
import { useSession } from '../../../hooks';
import type { ProfileControl } from './useProfileForm';

type SkillsFieldProps = { control: ProfileControl; savedProfile?: ProviderProfileOutput };

export function SkillsField({ control, savedProfile }: SkillsFieldProps) {
  const { t } = useTranslation('provider', { keyPrefix: 'profile' });
  const { organisation } = useSession();
  const { field, fieldState } = useController({ control, name: 'skills' });
  const providerType = useWatch({ control, name: 'providerType' });

  // A selected skill stays listed after an admin removes it, so that it can be deselected.
  const skillNames = [...new Set([...organisation.skills, ...field.value])];
  const verifiedSkills = savedProfile?.verifiedSkills ?? [];
  const retainedSkills =
    providerType === savedProfile?.providerType
      ? verifiedSkills.filter((skill) => field.value.includes(skill))
      : [];
  const lostSkills = verifiedSkills.filter((skill) => !retainedSkills.includes(skill));

  return (
    <>
      <MultiSelectField
        label={t('skills')}
        hint={t(skillNames.length > 0 ? 'skillsHint' : 'noSkills')}
        disabled={skillNames.length === 0}
        options={skillNames.map((skill) => ({ value: skill, label: skill }))}
        getBadgeProps={(skill) =>
          retainedSkills.includes(skill)
            ? { label: skill, tone: 'success', icon: CircleCheck }
            : { label: t('unverifiedSkill', { skill }), tone: 'warning', icon: Hourglass }
        }
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {lostSkills.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('verificationLost', { skills: lostSkills.join(', ') })}
        />
      )}
    </>
  );
}
