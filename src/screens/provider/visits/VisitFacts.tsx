import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { Visit } from '../../../api';
import { Card, DetailRow, Section } from '../../../components';
import { useSession, useTimeContext } from '../../../hooks';
import { formatDayWindow, formatPhone, formatTimestamp } from '../../../utils';
import { PatientContact } from './PatientContact';
import { VisitProgress } from './VisitProgress';
import { VisitSummary } from './VisitSummary';

type VisitFactsProps = { visit: Visit };

export function VisitFacts({ visit }: VisitFactsProps) {
  const { t } = useTranslation(['provider', 'common']);
  const { organisation } = useSession();
  const timeContext = useTimeContext();
  return (
    <>
      <Card>
        <VisitSummary visit={visit} isDayShown />
        <VisitProgress status={visit.status} />
      </Card>
      <Section title={t('detail.patient')}>
        <Card>
          <PatientContact visit={visit}>
            <DetailRow
              icon={Phone}
              text={formatPhone(visit.patientPhone, organisation.phoneRegion)}
            />
          </PatientContact>
        </Card>
      </Section>
      <Section title={t('detail.visit')}>
        <Card>
          <DetailRow
            icon={CalendarClock}
            text={formatDayWindow(visit.windowStart, visit.windowEnd, timeContext)}
            caption={t('detail.arrivalWindow')}
          />
          {visit.checkedInAt !== null && (
            <DetailRow
              icon={MapPinCheck}
              text={formatTimestamp(visit.checkedInAt, timeContext)}
              caption={t('common:statuses.checked_in')}
            />
          )}
          {visit.requiredSkills.length > 0 && (
            <DetailRow
              icon={BadgeCheck}
              text={visit.requiredSkills.join(', ')}
              caption={t('detail.skills')}
            />
          )}
          {!!visit.notes && (
            <DetailRow icon={NotebookText} text={visit.notes} caption={t('detail.notes')} />
          )}
          <DetailRow icon={UserRound} text={visit.ownerName} caption={t('detail.caseManager')} />
        </Card>
      </Section>
    </>
  );
}
