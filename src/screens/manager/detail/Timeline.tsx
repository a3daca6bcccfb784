import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VisitDetail } from '../../../api';
import { Card, Section, ThemedText } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { formatTimestamp } from '../../../utils';
import { getTimelineDetails } from './timelineDetails';
import { TimelineEntry } from './TimelineEntry';

type TimelineProps = { request: VisitDetail };

export function Timeline({ request }: TimelineProps) {
  const { t } = useTranslation('manager');
  const timeContext = useTimeContext();
  const { events, createdAt } = request;

  return (
    <Section
      title={t('timeline.title')}
      detail={t('timeline.created', { time: formatTimestamp(createdAt, timeContext) })}
    >
      <Card>
        {events.length === 0 ? (
          <ThemedText color="textMuted">{t('timeline.empty')}</ThemedText>
        ) : (
          <View role="list" aria-label={t('timeline.title')}>
            {events.map((event, index) => (
              <TimelineEntry
                key={event.id}
                action={event.action}
                time={formatTimestamp(event.at, timeContext)}
                details={getTimelineDetails(event, request, timeContext)}
                isLast={index === events.length - 1}
              />
            ))}
          </View>
        )}
      </Card>
    </Section>
  );
}
