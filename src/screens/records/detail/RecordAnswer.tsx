import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import type { RecordDetailRead } from '../../../api';
import { Card, Notice, Section, ThemedText } from '../../../components';
import { useSession, useTimeContext } from '../../../hooks';
import { formatTimestamp } from '../../../utils';
import { PhotoGallery } from '../photos/PhotoGallery';
import { formatProgress } from '../recordText';

const TITLE_KEYS = {
  provider: { fulfilled: 'detail.ownReply', declined: 'detail.ownDecline' },
  case_manager: { fulfilled: 'detail.replyFrom', declined: 'detail.declinedBy' },
} as const;

type RecordAnswerProps = { record: RecordDetailRead };

export function RecordAnswer({ record }: RecordAnswerProps) {
  const { t } = useTranslation('records');
  const { user } = useSession();
  const timeContext = useTimeContext();
  const name = record.providerName;

  if (record.status === 'pending') {
    return (
      <Notice
        icon={Hourglass}
        tone={record.isOverdue ? 'danger' : 'info'}
        title={`${formatProgress(record, timeContext)}.`}
        message={t('detail.waiting', { name })}
      />
    );
  }
  const text = record.replyText ?? record.declineReason;
  return (
    <Section
      title={t(TITLE_KEYS[user.role][record.status], { name })}
      detail={formatTimestamp(record.answeredAt ?? record.updatedAt, timeContext)}
    >
      <Card>
        {text !== null && <ThemedText selectable>{text}</ThemedText>}
        {record.attachmentUrls.length > 0 && <PhotoGallery urls={record.attachmentUrls} />}
      </Card>
    </Section>
  );
}
