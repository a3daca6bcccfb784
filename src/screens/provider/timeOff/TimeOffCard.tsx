import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TimeOffOutput, useDeleteTimeOffMutation } from '../../../api';
import {
  Avatar,
  Card,
  ConfirmSheet,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  SummaryRow,
} from '../../../components';
import { useSubmit, useTimeContext } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import {
  formatDayWindow,
  formatDuration,
  formatWeekdayDate,
  getDayOffset,
  joinDetails,
} from '../../../utils';

type TimeOffCardProps = { period: TimeOffOutput };

export function TimeOffCard({ period }: TimeOffCardProps) {
  const { t } = useTranslation('provider', { keyPrefix: 'timeOff' });
  const navigation = useAppNavigation();
  const timeContext = useTimeContext();
  const [deleteTimeOff] = useDeleteTimeOffMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useSubmit(() => deleteTimeOff({ timeOffId: period.id }).unwrap(), {
    successMessage: t('removed'),
    onSuccess: () => setIsConfirming(false),
  });

  const { startDate, endDate, collidingVisits } = period;
  const dayCount = getDayOffset(endDate, { ...timeContext, now: startDate }) + 1;
  const [firstDay, lastDay] = [startDate, endDate].map((date) =>
    formatWeekdayDate(date, timeContext),
  );
  const dates = t('dates', { count: dayCount, firstDay, lastDay });

  return (
    <Card>
      <SummaryRow
        leading={<Avatar icon={CalendarOff} />}
        title={dates}
        subtitle={t('dayCount', { count: dayCount })}
        trailing={
          <IconButton
            variant="plain"
            icon={Trash2}
            label={t('remove', { dates })}
            disabled={removal.isDisabled}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {collidingVisits.length > 0 && (
        <>
          <Notice
            tone="warning"
            icon={TriangleAlert}
            message={t('collisions', { count: collidingVisits.length })}
          />
          <ListGroup>
            {collidingVisits.map((visit) => (
              <ListRow
                key={visit.id}
                title={formatDayWindow(visit.windowStart, visit.windowEnd, timeContext)}
                subtitle={joinDetails(visit.neighbourhood, formatDuration(visit.durationMin))}
                onPress={() => navigation.navigate('VisitDetail', { requestId: visit.id })}
              />
            ))}
          </ListGroup>
        </>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        title={t('removeTitle')}
        message={t('removeMessage', { dates })}
        confirmLabel={t('removeConfirm')}
        isLoading={removal.isSubmitting}
        isConfirmDisabled={removal.isDisabled}
        onConfirm={removal.submit}
      />
    </Card>
  );
}
