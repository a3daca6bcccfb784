import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { Avatar, Card, DetailRow, Divider, StatusBadge, SummaryRow } from '../../../components';
import { useCachedQuery, useTimeContext } from '../../../hooks';
import { InlineQueryView } from '../../common';
import { formatVisitReference } from '../recordText';

type VisitReferenceProps = { requestId: string };

export function VisitReference({ requestId }: VisitReferenceProps) {
  const { t } = useTranslation('records');
  const timeContext = useTimeContext();
  const query = useCachedQuery(api.endpoints.getRequest, { requestId });

  return (
    <InlineQueryView query={query}>
      {(visit) => (
        <Card>
          <SummaryRow
            leading={<Avatar name={visit.patientName} />}
            title={visit.patientName}
            subtitle={formatVisitReference(visit.number, visit.windowStart, timeContext)}
            badge={<StatusBadge status={visit.status} />}
          />
          <Divider />
          <DetailRow icon={Send} text={t('form.recipient', { name: visit.providerName })} />
        </Card>
      )}
    </InlineQueryView>
  );
}
