import { skipToken } from '@reduxjs/toolkit/query';

import { api, type InviteOutput, type Page, type TeamMember, type TeamSection } from '../../api';
import { type PagedQueryState, type QueryState, useCachedQuery, usePagedQuery } from '../../hooks';

export type TeamGroupName = TeamSection | 'invited';
export type TeamEntry = TeamMember | InviteOutput;

export interface TeamGroup {
  name: TeamGroupName;
  /** The first page. */
  entries: TeamEntry[];
  totalCount: number;
}

interface TeamOverview {
  groups: TeamGroup[];
  memberCount: number;
}

/** One query for each group, so that a long group cannot hide the groups after it. */
export function useTeamOverview(q: string, isPolled = true): QueryState<TeamOverview> {
  const options = { isPersisted: q === '', isPolled };
  const { listTeam, listInvites } = api.endpoints;
  const unverified = useCachedQuery(listTeam, { q, section: 'skills_to_verify' }, options);
  const providers = useCachedQuery(listTeam, { q, section: 'providers' }, options);
  const managers = useCachedQuery(listTeam, { q, section: 'case_managers' }, options);
  const invites = useCachedQuery(listInvites, { q }, options);
  const queries = [unverified, providers, managers, invites];

  function buildOverview(): TeamOverview | undefined {
    if (!unverified.data || !providers.data || !managers.data || !invites.data) {
      return undefined;
    }
    const { skillsToVerify } = unverified.data.sectionCounts;
    const { providers: providerCount } = providers.data.sectionCounts;
    const { caseManagers } = managers.data.sectionCounts;
    const groups: TeamGroup[] = [
      { name: 'skills_to_verify', entries: unverified.data.items, totalCount: skillsToVerify },
      { name: 'providers', entries: providers.data.items, totalCount: providerCount },
      { name: 'case_managers', entries: managers.data.items, totalCount: caseManagers },
      { name: 'invited', entries: invites.data.items, totalCount: invites.data.totalCount },
    ];
    return {
      groups: groups.filter(({ entries }) => entries.length > 0),
      memberCount: managers.data.totalCount,
    };
  }

  const data = buildOverview();
  return {
    data,
    error: queries.find(({ error }) => error !== undefined)?.error,
    isLoading: queries.some(({ isLoading }) => isLoading),
    isRefreshing: queries.some(({ isRefreshing }) => isRefreshing),
    refresh: () => queries.forEach(({ refresh }) => refresh()),
    updatedAt: data && providers.updatedAt,
  };
}

export function usePrefetchTeam(): void {
  useTeamOverview('', false);
}

/** Not polled, because a refetch reloads every loaded page. Live events keep it current. */
export function useTeamGroup(name: TeamGroupName, q: string): PagedQueryState<Page<TeamEntry>> {
  const options = { isPersisted: q === '', isPolled: false };
  const { listTeam, listInvites } = api.endpoints;
  const isInvited = name === 'invited';
  const members = usePagedQuery(listTeam, isInvited ? skipToken : { q, section: name }, options);
  const invites = usePagedQuery(listInvites, isInvited ? { q } : skipToken, options);
  const pages = isInvited ? invites : members;
  const overview = useTeamOverview('', false);
  const storedGroup = overview.data?.groups.find((group) => group.name === name);
  if (pages.data !== undefined || q !== '' || storedGroup === undefined) {
    return pages;
  }
  // The overview holds the first page, which lets a group open offline before its first visit.
  const data = { items: storedGroup.entries };
  return { ...pages, data, isLoading: false, updatedAt: overview.updatedAt };
}
