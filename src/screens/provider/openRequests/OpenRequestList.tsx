import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OpenRequest, SeriesAcceptance } from '../../../api';
import { Button, EmptyState, SectionHeading, SkeletonList } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { spacing } from '../../../theme';
import { formatDistance } from '../../../utils';
import { QueryList, QueryView } from '../../common';
import { useOpenRequests, useProviderProfile } from '../queries';
import { AcceptSheet } from './AcceptSheet';
import { MatchHintList } from './MatchHintList';
import { OpenRequestCard } from './OpenRequestCard';
import { SkippedVisitsSheet } from './SkippedVisitsSheet';
import { useLinkedRequest } from './useLinkedRequest';

export function OpenRequestList() {
  const { t } = useTranslation('provider');
  const navigation = useAppNavigation();
  const query = useOpenRequests();
  const { data: profile } = useProviderProfile();
  const [selectedRequest, setSelectedRequest] = useState<OpenRequest | null>(null);
  const [partialAcceptance, setPartialAcceptance] = useState<SeriesAcceptance | null>(null);
  useLinkedRequest(setSelectedRequest);

  const renderItem = useCallback(
    ({ item }: { item: OpenRequest }) => (
      <OpenRequestCard request={item} onPress={setSelectedRequest} />
    ),
    [],
  );

  const emptyState = (
    <EmptyState icon={CalendarSearch} title={t('open.emptyTitle')} message={t('open.emptyMessage')}>
      <Button
        label={t('open.editProfile')}
        onPress={() => navigation.navigate('ProviderProfile', { initialSection: 'serviceArea' })}
      />
    </EmptyState>
  );

  return (
    <>
      <QueryView query={query} skeleton={<SkeletonList hasAvatar={false} />}>
        {({ items, totalCount }) => (
          <QueryList
            query={query}
            data={items}
            keyExtractor={(request) => request.id}
            renderItem={renderItem}
            ListHeaderComponent={
              items.length > 0 ? (
                <SectionHeading
                  title={t('open.matchCount', { count: totalCount })}
                  detail={
                    profile && t('open.radius', { distance: formatDistance(profile.radiusKm) })
                  }
                  style={styles.heading}
                />
              ) : null
            }
            ListEmptyComponent={emptyState}
            ListFooterComponent={query.hasMore ? null : <MatchHintList />}
          />
        )}
      </QueryView>
      {selectedRequest && (
        <AcceptSheet
          key={selectedRequest.id}
          listedRequest={selectedRequest}
          onClose={() => setSelectedRequest(null)}
          onPartialAcceptance={setPartialAcceptance}
        />
      )}
      {partialAcceptance && (
        <SkippedVisitsSheet
          acceptance={partialAcceptance}
          onClose={() => setPartialAcceptance(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
});
