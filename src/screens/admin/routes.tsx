import { i18next } from '../../localization';
import type { AreaRoutes } from '../../navigation/types';
import { InvitePeopleScreen } from './InvitePeopleScreen';
import { SkillListScreen } from './SkillListScreen';
import { TeamGroupScreen } from './TeamGroupScreen';
import { TeamList } from './TeamList';
import { TeamMemberScreen } from './TeamMemberScreen';
import { type TeamGroupName, usePrefetchTeam } from './teamQueries';

export type AdminParamList = {
  InvitePeople: undefined;
  SkillList: undefined;
  TeamGroup: { group: TeamGroupName; searchText: string };
  TeamMember: { userId: string };
};

export const adminRoutes: AreaRoutes<AdminParamList> = {
  screens: {
    InvitePeople: { component: InvitePeopleScreen, audiences: ['admin'] },
    SkillList: { component: SkillListScreen, audiences: ['admin'] },
    TeamGroup: { component: TeamGroupScreen, audiences: ['admin'] },
    TeamMember: { component: TeamMemberScreen, audiences: ['admin'] },
  },
  homeLists: [
    {
      name: 'team',
      audience: 'admin',
      component: TeamList,
      getLabel: () => i18next.t('admin:team.title'),
      getTitle: () => i18next.t('admin:team.title'),
      usePrefetch: usePrefetchTeam,
    },
  ],
};
