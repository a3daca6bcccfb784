import type {
  CreatedInvite,
  DeactivationPreview,
  InviteInput,
  InviteOutput,
  InvitePage,
  OrganisationOutput,
  SharedInvite,
  SkillListInput,
  TeamMemberDetail,
  TeamPage,
  TeamSection,
  VerifiedSkillsInput,
} from '../../../src/api';
import { createDeactivationPreview, createInvite } from '../fixtures/team';
import type { RegisterRoutes } from '../SessionRouter';

interface AdminData {
  members: TeamMemberDetail[];
  invites: InviteOutput[];
  deactivationPreview: DeactivationPreview;
}

function shareInvite(invite: InviteOutput): SharedInvite {
  return { invite, inviteToken: 'a1b2', inviteLink: 'https://api.homerounds.test/invite#a1b2' };
}

export const registerAdminRoutes: RegisterRoutes<AdminData> = (router) => {
  const data: AdminData = {
    members: [],
    invites: [],
    deactivationPreview: createDeactivationPreview(),
  };

  function updateMember(userId: string | undefined, changes: Partial<TeamMemberDetail>) {
    data.members = data.members.map((member) =>
      member.id === userId ? { ...member, ...changes } : member,
    );
    return data.members.find(({ id }) => id === userId);
  }

  router.on<TeamPage>('GET /team', ({ query }) => {
    const matches = data.members.filter(({ displayName }) =>
      displayName.includes(query.q as string),
    );
    const getSection = (name: TeamSection) => matches.filter(({ section }) => section === name);
    return {
      items: getSection(query.section as TeamSection),
      nextCursor: null,
      totalCount: matches.length,
      sectionCounts: {
        skillsToVerify: getSection('skills_to_verify').length,
        providers: getSection('providers').length,
        caseManagers: getSection('case_managers').length,
      },
    };
  });
  router.on('GET /team/:id', ({ pathParams }) =>
    data.members.find(({ id }) => id === pathParams.id),
  );
  router.on<unknown, VerifiedSkillsInput>('PUT /team/:id/verified-skills', ({ pathParams, body }) =>
    updateMember(pathParams.id, body),
  );
  router.on('GET /team/:id/deactivation-preview', () => data.deactivationPreview);
  router.on('POST /team/:id/deactivate', ({ pathParams }) =>
    updateMember(pathParams.id, { active: false }),
  );

  router.on<InvitePage>('GET /invites', () => ({
    items: data.invites,
    nextCursor: null,
    totalCount: data.invites.length,
  }));
  router.on<CreatedInvite, InviteInput>('POST /auth/invite', ({ body }) => {
    const invite = createInvite(body);
    data.invites.push(invite);
    return { ...router.getSignedInAccount(), ...shareInvite(invite) };
  });
  router.on('POST /invites/:id/link', ({ pathParams }) =>
    data.invites
      .filter(({ id }) => id === pathParams.id)
      .map(shareInvite)
      .at(0),
  );
  router.on('DELETE /invites/:id', ({ pathParams }) => {
    data.invites = data.invites.filter(({ id }) => id !== pathParams.id);
  });

  router.on<OrganisationOutput, SkillListInput>('PUT /organisation/skills', ({ body }) => {
    const organisation = { ...router.account.organisation, skills: body.skills };
    router.account = { ...router.account, organisation };
    return organisation;
  });
  return data;
};
