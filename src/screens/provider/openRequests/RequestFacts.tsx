import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hand from 'lucide-react-native/icons/hand';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import type { OpenRequest } from '../../../api';
import { DetailRow, StatTile, StatTileRow } from '../../../components';
import { formatDistance, formatDuration } from '../../../utils';

type RequestFactsProps = { request: OpenRequest };

export function RequestFacts({ request }: RequestFactsProps) {
  const { t } = useTranslation('provider', { keyPrefix: 'accept' });
  return (
    <>
      <StatTileRow>
        <StatTile
          variant="inset"
          value={formatDistance(request.distanceKm)}
          label={t('distance')}
        />
        <StatTile
          variant="inset"
          value={formatDuration(request.durationMin)}
          label={t('duration')}
        />
        <StatTile variant="inset" value={request.neighbourhood} label={t('area')} />
      </StatTileRow>
      <DetailRow icon={BadgeCheck} text={request.requiredSkills.join(', ') || t('noSkills')} />
      {request.isDirectOffer && (
        <DetailRow icon={Hand} text={t('directOffer')} caption={t('directOfferCaption')} />
      )}
      {request.seriesSize > 1 && (
        <DetailRow
          icon={Repeat}
          text={t('series', { count: request.seriesSize })}
          caption={t('seriesCaption')}
        />
      )}
    </>
  );
}
