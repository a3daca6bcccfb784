import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Section } from '../../components';
import { useSubmit } from '../../hooks';
import { useSkillList } from './useSkillList';

export function SkillSuggestions() {
  const { t } = useTranslation('admin');
  const { skills, addSkill } = useSkillList();
  const { submit, isSubmitting, isDisabled } = useSubmit(addSkill);
  const listedNames = skills.map((skill) => skill.toLowerCase());
  const suggestions = Object.values(t('skillList.suggestions', { returnObjects: true })).filter(
    (suggestion) => !listedNames.includes(suggestion.toLowerCase()),
  );

  return (
    suggestions.length > 0 && (
      <Section title={t('skillList.suggestionsTitle')}>
        <ChipRow>
          {suggestions.map((skill) => (
            <Chip
              key={skill}
              label={skill}
              aria-label={t('skillList.addSuggestion', { skill })}
              icon={Plus}
              disabled={isSubmitting || isDisabled}
              onPress={() => submit(skill)}
            />
          ))}
        </ChipRow>
      </Section>
    )
  );
}
