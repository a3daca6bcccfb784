import type { TimelineEvent, VisitDetail } from '../../../api';
import { i18next } from '../../../localization';
import type { Tone } from '../../../theme';
import { formatMetres, joinDetails, type TimeContext } from '../../../utils';
import { formatExpectedArrival } from '../visitStatus';

export interface TimelineDetail {
  text: string | null;
  tone?: Tone;
}

function describeLocation(event: TimelineEvent, request: VisitDetail): TimelineDetail {
  const distance = formatMetres(event.distanceM ?? 0);
  switch (event.locationVerdict) {
    case 'at_address':
      return { text: i18next.t('manager:location.atAddress', { distance }) };
    case 'away':
      return { text: i18next.t('manager:location.away', { distance }), tone: 'warning' };
    case 'inconclusive':
      return {
        text:
          request.geocodePrecision === 'address'
            ? i18next.t('manager:location.poorAccuracy', {
                accuracy: formatMetres(event.accuracyM ?? 0),
              })
            : i18next.t('manager:location.approximateAddress'),
      };
    default:
      return { text: i18next.t('manager:location.notShared') };
  }
}

/** The lines under an event's title. A line without text is not shown. */
export function getTimelineDetails(
  event: TimelineEvent,
  request: VisitDetail,
  context: TimeContext,
): TimelineDetail[] {
  const { actorName, reason, expectedArrivalAt } = event;
  const { windowEnd, missedReasonCode } = request;
  switch (event.action) {
    case 'start_travel':
      return [
        { text: expectedArrivalAt && formatExpectedArrival(expectedArrivalAt, windowEnd, context) },
      ];
    case 'check_in':
      return [describeLocation(event, request)];
    case 'complete':
      return [describeLocation(event, request), { text: request.visitNote }];
    case 'mark_missed': {
      const cause = missedReasonCode && i18next.t(`missedReasons.${missedReasonCode}`);
      return [{ text: joinDetails(cause, actorName) }, { text: reason }];
    }
    default:
      return [{ text: actorName }, { text: reason }];
  }
}
