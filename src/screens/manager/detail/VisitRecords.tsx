import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { ListGroup, ListRow, Section, StatusBadge } from '../../../components';
import { useCachedQuery, useTimeContext } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { InlineQueryView } from '../../common';
import { formatProgress, formatRecordTypes, getDisplayStatus } from '../../records/recordText';

type VisitRecordsProps = { requestId: string };

export function VisitRecords({ requestId }: VisitRecordsProps) {
  const { t } = useTranslation('manager');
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
            {items.map((record) => (
              <ListRow
                key={record.id}
                icon={FileText}
                title={formatRecordTypes(record.recordTypes)}
                subtitle={formatProgress(record, timeContext)}
                badge={<StatusBadge status={getDisplayStatus(record)} />}
                onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
              />
            ))}
          </ListGroup>
        )}
      </InlineQueryView>
    </Section>
  );
}
