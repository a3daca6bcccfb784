import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';

import type { RecordDetailRead } from '../../../api';
import { Button, Card, DetailRow, Divider } from '../../../components';
import { useSession, useTimeContext } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { formatTimestamp, formatWeekdayDate, joinDetails } from '../../../utils';
import { RecordHeading } from '../RecordHeading';
import { formatRecordTypes } from '../recordText';

type RecordRequestCardProps = { record: RecordDetailRead };

export function RecordRequestCard({ record }: RecordRequestCardProps) {
  const { t } = useTranslation('records');
  const navigation = useAppNavigation();
  const { user } = useSession();
  const timeContext = useTimeContext();

  return (
    <Card>
      <RecordHeading record={record} />
      <Divider />
      <DetailRow icon={FileText} text={formatRecordTypes(record.recordTypes)} />
      <DetailRow icon={ClipboardList} text={record.reason} caption={t('detail.reason')} />
      {record.message !== '' && <DetailRow icon={MessageSquare} text={record.message} />}
      <DetailRow
        icon={CalendarClock}
        text={t('due', { date: formatWeekdayDate(record.dueDate, timeContext) })}
        caption={joinDetails(
          record.caseManagerName,
          t('detail.requestedAt', { time: formatTimestamp(record.createdAt, timeContext) }),
        )}
      />
      {user.role === 'case_manager' && (
        <Button
          label={t('detail.openVisit')}
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('RequestDetail', { requestId: record.visitRequestId })}
        />
      )}
    </Card>
  );
}
