import type { RecordSummary } from '../../api';
import { Avatar, StatusBadge, SummaryRow } from '../../components';
import { useTimeContext } from '../../hooks';
import { formatVisitReference, getDisplayStatus } from './recordText';

type RecordHeadingProps = { record: RecordSummary };

export function RecordHeading({ record }: RecordHeadingProps) {
  const timeContext = useTimeContext();
  return (
    <SummaryRow
      leading={<Avatar name={record.patientName} />}
      title={record.patientName}
      subtitle={formatVisitReference(record.requestNumber, record.visitWindowStart, timeContext)}
      badge={<StatusBadge status={getDisplayStatus(record)} />}
    />
  );
}
