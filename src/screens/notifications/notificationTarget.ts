import { type NavigationAction, StackActions } from '@react-navigation/native';
import { HttpStatusCode } from 'axios';

import {
  api,
  hasErrorStatus,
  type NotificationItem,
  type NotificationKind,
  toApiError,
} from '../../api';
import type { RootParamList } from '../../navigation';
import { type AppThunk, selectAccount } from '../../store';

const OFFER_KINDS: NotificationKind[] = ['request_offered', 'request_offered_directly'];
const FETCH_ONCE = { subscribe: false, forceRefetch: true };

interface NotificationTarget {
  action: NavigationAction;
  /** True when the subject should have opened, but the user has lost access to it. */
  isSubjectUnavailable: boolean;
}

function createHomeAction(params: RootParamList['Home']): NavigationAction {
  return StackActions.popTo('Home', params);
}

/** Only a 404 selects the list. After any other failure the subject opens, from the cache. */
async function selectTarget(
  subjectQuery: PromiseLike<{ error?: unknown }>,
  subjectAction: NavigationAction,
  listAction: NavigationAction,
): Promise<NotificationTarget> {
  const error = toApiError((await subjectQuery).error);
  const isSubjectUnavailable = hasErrorStatus(error, HttpStatusCode.NotFound);
  return { action: isSubjectUnavailable ? listAction : subjectAction, isSubjectUnavailable };
}

/** An offer that the provider has accepted opens as their visit. */
function resolveOfferTarget(requestId: string): AppThunk<Promise<NotificationTarget>> {
  return async (dispatch) => {
    const target = await selectTarget(
      dispatch(api.endpoints.getOpenRequest.initiate({ requestId }, FETCH_ONCE)),
      createHomeAction({ list: 'open', previewRequestId: requestId }),
      createHomeAction({ list: 'open' }),
    );
    if (!target.isSubjectUnavailable) {
      return target;
    }
    const visits = await dispatch(api.endpoints.listAssignedVisits.initiate(undefined, FETCH_ONCE));
    return visits.data?.items.some(({ id }) => id === requestId)
      ? { action: StackActions.push('VisitDetail', { requestId }), isSubjectUnavailable: false }
      : target;
  };
}

/** Resolves to the notification's subject, or to the list that the subject has left. */
export function resolveNotificationTarget({
  kind,
  requestId,
  recordId,
  visitCount,
}: NotificationItem): AppThunk<Promise<NotificationTarget>> {
  return async (dispatch, getState) => {
    if (recordId !== null) {
      return selectTarget(
        dispatch(api.endpoints.getRecord.initiate({ recordId }, FETCH_ONCE)),
        StackActions.push('RecordDetail', { recordId }),
        createHomeAction({ list: 'records' }),
      );
    }
    if (OFFER_KINDS.includes(kind)) {
      return dispatch(resolveOfferTarget(requestId));
    }
    // A provider's other notifications are about visits that they no longer hold.
    if (selectAccount(getState())?.user.role === 'provider') {
      return { action: createHomeAction({ list: 'visits' }), isSubjectUnavailable: false };
    }
    if (kind === 'request_transferred' && visitCount > 1) {
      return { action: createHomeAction({ list: 'monitor' }), isSubjectUnavailable: false };
    }
    return selectTarget(
      dispatch(api.endpoints.getRequest.initiate({ requestId }, FETCH_ONCE)),
      StackActions.push('RequestDetail', { requestId }),
      createHomeAction({ list: 'monitor' }),
    );
  };
}
