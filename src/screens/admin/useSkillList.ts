import { z } from 'zod';

import { type SkillRenameInput, useSetOrganisationSkillsMutation } from '../../api';
import { useSession } from '../../hooks';
import { i18next } from '../../localization';
import { createNameSchema } from '../auth/fields';

const MAX_SKILL_LENGTH = 60;

/** The field is named `skills`, so that the server's error for a duplicate shows under it. */
export const skillFormSchema = z.object({
  skills: createNameSchema(i18next.t('admin:skillList.nameRequired'), MAX_SKILL_LENGTH),
});

interface SkillList {
  skills: string[];
  addSkill: (name: string) => Promise<unknown>;
  renameSkill: (rename: SkillRenameInput) => Promise<unknown>;
  removeSkill: (name: string) => Promise<unknown>;
}

export function useSkillList(): SkillList {
  const { skills } = useSession().organisation;
  const [setOrganisationSkills] = useSetOrganisationSkillsMutation();

  function saveSkills(newSkills: string[], renames: SkillRenameInput[] = []): Promise<unknown> {
    const skillListInput = { skills: newSkills, renames, previousSkills: skills };
    return setOrganisationSkills({ skillListInput }).unwrap();
  }

  return {
    skills,
    addSkill: (name) => saveSkills([...skills, name]),
    renameSkill: (rename) =>
      saveSkills(
        skills.map((skill) => (skill === rename.oldName ? rename.newName : skill)),
        [rename],
      ),
    removeSkill: (name) => saveSkills(skills.filter((skill) => skill !== name)),
  };
}
