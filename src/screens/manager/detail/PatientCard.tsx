import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import type { VisitDetail } from '../../../api';
import {
  Avatar,
  BadgeRow,
  Card,
  DetailRow,
  Divider,
  StatusBadge,
  SummaryRow,
} from '../../../components';
import { useSession, useTimeContext } from '../../../hooks';
import { formatDayWindow, formatDuration, formatPhone, joinDetails } from '../../../utils';
import { getBadgeStatus } from '../visitStatus';

type PatientCardProps = { request: VisitDetail };

export function PatientCard({ request }: PatientCardProps) {
  const { t } = useTranslation(['manager', 'common']);
  const { organisation } = useSession();
  const timeContext = useTimeContext();
  const { patientName, accessNotes, notes, series } = request;
  const isUrgent = request.urgency === 'urgent';
  const addressCaption = joinDetails(
    request.addressUnit,
    request.geocodePrecision !== 'address' && t('detail.approximateAddress'),
  );

  return (
    <Card testID="patient-card">
      <SummaryRow
        leading={<Avatar name={patientName} />}
        title={patientName}
        subtitle={joinDetails(
          t(`common:providerTypes.${request.providerType}`),
          request.requiredSkills.join(', '),
          !isUrgent && t('common:urgency.routine'),
        )}
        badge={<StatusBadge status={getBadgeStatus(request)} />}
      />
      {isUrgent && (
        <BadgeRow>
          <StatusBadge status="urgent" />
        </BadgeRow>
      )}
      <Divider />
      <DetailRow
        icon={CalendarClock}
        text={joinDetails(
          formatDayWindow(request.windowStart, request.windowEnd, timeContext),
          formatDuration(request.durationMin),
        )}
      />
      {series && (
        <DetailRow
          icon={Repeat}
          text={t('detail.seriesPosition', { position: series.position, size: series.size })}
        />
      )}
      <DetailRow icon={MapPin} text={request.address} caption={addressCaption} />
      <DetailRow icon={Phone} text={formatPhone(request.patientPhone, organisation.phoneRegion)} />
      {accessNotes !== '' && <DetailRow icon={KeyRound} text={accessNotes} />}
      {notes !== '' && <DetailRow icon={NotebookPen} text={notes} />}
    </Card>
  );
}
