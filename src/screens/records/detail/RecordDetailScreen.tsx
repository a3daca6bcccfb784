import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { Screen, ScreenHeader, ScrollContent, SkeletonList } from '../../../components';
import { useCachedQuery, useSession } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { QueryView } from '../../common';
import { RecordAnswer } from './RecordAnswer';
import { RecordRequestCard } from './RecordRequestCard';
import { ReplyForm } from './ReplyForm';

export function RecordDetailScreen({ navigation, route }: ScreenProps<'RecordDetail'>) {
  const { t } = useTranslation('records');
  const { user } = useSession();
  const query = useCachedQuery(api.endpoints.getRecord, { recordId: route.params.recordId });
  const header = <ScreenHeader title={t('detail.title')} onBack={() => navigation.goBack()} />;

  if (query.data?.status === 'pending' && query.data.providerId === user.id) {
    return <ReplyForm key={query.data.id} record={query.data} header={header} />;
  }
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<SkeletonList count={2} lineCount={3} />}>
        {(record) => (
          <ScrollContent onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
            <RecordRequestCard record={record} />
            <RecordAnswer record={record} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
