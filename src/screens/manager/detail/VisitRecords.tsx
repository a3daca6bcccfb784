import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { ListGroup, ListRow, Section, StatusBadge } from '../../../components';
import { useCachedQuery, useTimeContext } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { formatDate } from '../../../utils';
import { InlineQueryView } from '../../common';

type VisitRecordsProps = { requestId: string };

export function VisitRecords({ requestId }: VisitRecordsProps) {
  const { t } = useTranslation(['manager', 'common']);
  const navigation = useAppNavigation();
  const timeContext = useTimeContext();
  const query = useCachedQuery(api.endpoints.listRecords, { visitRequestId: requestId });
  if (query.isLoading || query.data?.items.length === 0) {
    return null;
  }

  return (
    <Section title={t('records.title')}>
      <InlineQueryView query={query}>
        {({ items }) => (
          <ListGroup>
            {items.map(({ id, recordTypes, dueDate, status, isOverdue }) => (
              <ListRow
                key={id}
                icon={FileText}
                title={recordTypes.map((type) => t(`common:recordTypes.${type}`)).join(', ')}
                subtitle={t('records.due', { date: formatDate(dueDate, timeContext) })}
                badge={<StatusBadge status={isOverdue ? 'overdue' : status} />}
                onPress={() => navigation.navigate('RecordDetail', { recordId: id })}
              />
            ))}
          </ListGroup>
        )}
      </InlineQueryView>
    </Section>
  );
}
