import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, ScrollContent, Section, SkeletonList } from '../../components';
import { useDebouncedValue } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { formatCount, joinDetails } from '../../utils';
import { QueryView } from '../common';
import { NoSearchResults } from './NoSearchResults';
import { OrganisationSection } from './OrganisationSection';
import { type TeamGroup, useTeamOverview } from './teamQueries';
import { TeamRow } from './TeamRow';
import { TeamToolbar } from './TeamToolbar';
import { useInviteActions } from './useInviteActions';

const PREVIEW_ROW_COUNT = 5;

export function TeamList() {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const query = useTeamOverview(q);
  const { selectInvite, inviteSheets } = useInviteActions();
  const memberCount = q === '' ? query.data?.memberCount : undefined;

  function renderGroup({ name, entries, totalCount }: TeamGroup) {
    const count = formatCount(totalCount);
    return (
      <Section key={name} title={joinDetails(t(`team.groups.${name}`), count)}>
        <ListGroup>
          {entries.slice(0, PREVIEW_ROW_COUNT).map((entry) => (
            <TeamRow key={entry.id} entry={entry} onSelectInvite={selectInvite} />
          ))}
          {totalCount > PREVIEW_ROW_COUNT && (
            <ListRow
              title={t('team.showAll', { total: count })}
              onPress={() => navigation.navigate('TeamGroup', { group: name, searchText: q })}
            />
          )}
        </ListGroup>
      </Section>
    );
  }

  return (
    <>
      <QueryView
        query={query}
        skeleton={<SkeletonList hasAvatar lineCount={0} count={6} />}
        toolbar={
          <TeamToolbar
            searchText={searchText}
            onSearch={setSearchText}
            placeholder={
              memberCount ? t('team.searchCount', { count: memberCount }) : t('team.search')
            }
          />
        }
      >
        {({ groups }) => (
          <ScrollContent onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
            {groups.map(renderGroup)}
            {groups.length === 0 && <NoSearchResults searchText={q} />}
            {memberCount === 1 && groups.length === 1 && (
              <ListGroup>
                <ListRow
                  icon={UserPlus}
                  title={t('team.firstInvite')}
                  subtitle={t('team.firstInviteHelp')}
                  onPress={() => navigation.navigate('InvitePeople')}
                />
              </ListGroup>
            )}
            {q === '' && <OrganisationSection />}
          </ScrollContent>
        )}
      </QueryView>
      {inviteSheets}
    </>
  );
}
