import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListGroupItem, Screen, ScreenHeader, SkeletonList } from '../../components';
import { useDebouncedValue } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { QueryList, QueryView } from '../common';
import { NoSearchResults } from './NoSearchResults';
import { useTeamGroup } from './teamQueries';
import { TeamRow } from './TeamRow';
import { TeamToolbar } from './TeamToolbar';
import { useInviteActions } from './useInviteActions';

export function TeamGroupScreen({ navigation, route }: ScreenProps<'TeamGroup'>) {
  const { t } = useTranslation('admin');
  const { group } = route.params;
  const [searchText, setSearchText] = useState(route.params.searchText);
  const q = useDebouncedValue(searchText.trim());
  const query = useTeamGroup(group, q);
  const { selectInvite, inviteSheets } = useInviteActions();

  return (
    <Screen
      header={<ScreenHeader title={t(`team.groups.${group}`)} onBack={() => navigation.goBack()} />}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList hasAvatar lineCount={0} count={6} />}
        toolbar={
          <TeamToolbar
            searchText={searchText}
            onSearch={setSearchText}
            placeholder={t('team.search')}
          />
        }
      >
        {({ items }) => (
          <QueryList
            query={query}
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
                <TeamRow entry={item} onSelectInvite={selectInvite} />
              </ListGroupItem>
            )}
            ListEmptyComponent={
              q === '' ? (
                <EmptyState icon={Users} title={t('team.groupEmpty')} />
              ) : (
                <NoSearchResults searchText={q} />
              )
            }
          />
        )}
      </QueryView>
      {inviteSheets}
    </Screen>
  );
}
