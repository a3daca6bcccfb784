import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { api, type OpenRequest, toApiError } from '../../../api';
import { showErrorToast } from '../../../components';
import { type ScreenProps, useAppNavigation } from '../../../navigation';

/** Loads the request that Home's `previewRequestId` names, and consumes that parameter. */
export function useLinkedRequest(onLoad: (request: OpenRequest) => void): void {
  const navigation = useAppNavigation();
  const { params } = useRoute<ScreenProps<'Home'>['route']>();
  const [getOpenRequest] = api.useLazyGetOpenRequestQuery();

  const loadRequest = useEffectEvent((requestId: string) => {
    navigation.setParams({ previewRequestId: undefined });
    getOpenRequest({ requestId })
      .unwrap()
      .then(onLoad, (error: unknown) => showErrorToast(toApiError(error).message));
  });

  const requestId = params?.previewRequestId;
  useEffect(() => {
    if (requestId !== undefined) {
      loadRequest(requestId);
    }
  }, [requestId]);
}
