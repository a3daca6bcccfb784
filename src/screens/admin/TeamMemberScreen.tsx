import { useTranslation } from 'react-i18next';

import { api } from '../../api';
import { Notice, Screen, ScreenHeader, ScrollContent, SkeletonList } from '../../components';
import { useCachedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { QueryView } from '../common';
import { MemberActions } from './MemberActions';
import { MemberCard } from './MemberCard';
import { MemberCoverage } from './MemberCoverage';
import { SkillVerification } from './SkillVerification';

export function TeamMemberScreen({ navigation, route }: ScreenProps<'TeamMember'>) {
  const { t } = useTranslation('admin');
  const query = useCachedQuery(api.endpoints.getTeamMember, { userId: route.params.userId });

  return (
    <Screen header={<ScreenHeader title={t('member.title')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query} skeleton={<SkeletonList hasAvatar count={3} />}>
        {(member) => (
          <ScrollContent onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
            <MemberCard member={member} />
            {!member.active && <Notice message={t('member.disabledNotice')} />}
            {member.role === 'provider' && member.providerType === null && (
              <Notice tone="info" message={t('member.noProfileNotice')} />
            )}
            {member.providerType !== null && (
              <>
                <SkillVerification member={member} />
                <MemberCoverage member={member} />
              </>
            )}
            <MemberActions member={member} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
