import { skipToken } from '@reduxjs/toolkit/query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { Button, EmptyState, ListGroup, ListRow, ScrollContent } from '../../../components';
import { useCachedQuery, useIsOnline, useSession } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';

type FirstRequestPromptProps = {
  isRefreshing: boolean;
  onRefresh: () => void;
  onShowEveryone: () => void;
};

/** The Monitor of a case manager who owns no request. */
export function FirstRequestPrompt({ onShowEveryone, ...refreshProps }: FirstRequestPromptProps) {
  const { t } = useTranslation('manager');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { isAdmin } = useSession().user;
  const everyone = useCachedQuery(
    api.endpoints.listRequests,
    isAdmin ? { scope: 'today', owner: 'everyone' } : skipToken,
  );

  return (
    <ScrollContent {...refreshProps} hasFloatingButton>
      <EmptyState icon={CalendarPlus} title={t('firstUse.title')} message={t('firstUse.message')}>
        <Button
          label={t('firstUse.create')}
          icon={Plus}
          disabled={!isOnline}
          onPress={() => navigation.navigate('NewRequest')}
        />
      </EmptyState>
      {isAdmin && (
        <ListGroup>
          {everyone.data?.hasAnyRequest && (
            <ListRow
              icon={Users}
              title={t('firstUse.showEveryone')}
              subtitle={t('firstUse.showEveryoneHint')}
              onPress={onShowEveryone}
            />
          )}
          <ListRow
            icon={UserPlus}
            title={t('firstUse.invite')}
            subtitle={t('firstUse.inviteHint')}
            onPress={() => navigation.navigate('InvitePeople')}
          />
        </ListGroup>
      )}
    </ScrollContent>
  );
}
