import type { ReactNode } from 'react';

import { api, type VisitDetail } from '../../api';
import { Screen, ScreenHeader, SkeletonList } from '../../components';
import { useCachedQuery } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { QueryView } from '../common';

type RequestLoaderProps = {
  requestId: string;
  /** The header's title until the request has loaded. */
  title: string;
  children: (request: VisitDetail) => ReactNode;
};

/** Draws the loading and failed states of a form that starts from a stored request. */
export function RequestLoader({ requestId, title, children }: RequestLoaderProps) {
  const navigation = useAppNavigation();
  const query = useCachedQuery(api.endpoints.getRequest, { requestId });

  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <QueryView query={query} skeleton={<SkeletonList hasAvatar={false} lineCount={4} />}>
        {children}
      </QueryView>
    </Screen>
  );
}
