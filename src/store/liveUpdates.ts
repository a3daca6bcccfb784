import { QueryStatus } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { addTagTypes, api, includeDependentTags, type LiveMessage } from '../api';
import type { Services } from '../services';
import { selectIsOnline } from './connectionSlice';
import type { AppStore } from './createAppStore';
import { subjectChanged } from './queryCacheSlice';
import { selectToken, sessionEnded, type SessionEndReason } from './sessionSlice';

/** Counted from the first event of a burst, so that a steady stream cannot postpone the refetch. */
export const EVENT_BATCH_WINDOW_MS = 250;

const TAGS_BY_MESSAGE_TYPE: Partial<Record<LiveMessage['type'], readonly string[]>> = {
  ready: addTagTypes,
  resync: addTagTypes,
  request_changed: includeDependentTags(['visits']),
  record_changed: includeDependentTags(['records']),
  notifications_changed: ['notifications'],
  team_changed: ['team', 'matching'],
  account_changed: ['accounts', 'providers', 'matching'],
};

/** The socket can close before these return. Their callers end the session and say why. */
const SESSION_ENDING_ENDPOINTS = ['signOutEverywhere', 'closeAccount', 'resetPassword'];

function endSession(store: AppStore, reason: SessionEndReason): void {
  const isEndedByUser = Object.values(store.getState().api.mutations).some(
    (mutation) =>
      mutation?.status === QueryStatus.pending &&
      SESSION_ENDING_ENDPOINTS.includes(mutation.endpointName),
  );
  if (!isEndedByUser) {
    store.dispatch(sessionEnded(reason));
  }
}

function invalidateOnEvents(store: AppStore, { liveConnection }: Services): () => void {
  const pendingTags = new Set<string>();
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function invalidatePendingTags(): void {
    store.dispatch(api.util.invalidateTags([...pendingTags]));
    pendingTags.clear();
  }

  const unsubscribe = liveConnection.onMessage((message) => {
    // The change may have ended this user's access. An open screen stores its refetch again.
    if ('subjectId' in message && message.subjectId !== null) {
      store.dispatch(subjectChanged(message.subjectId));
    }
    const tags = TAGS_BY_MESSAGE_TYPE[message.type] ?? [];
    if (tags.length > 0 && pendingTags.size === 0) {
      batchTimer = setTimeout(invalidatePendingTags, EVENT_BATCH_WINDOW_MS);
    }
    tags.forEach((tag) => pendingTags.add(tag));
  });
  return () => {
    unsubscribe();
    clearTimeout(batchTimer);
  };
}

/** A socket that was suspended or lost its network can be dead without having closed. */
function reconnectOnResume(store: AppStore, { liveConnection }: Services): () => void {
  let wasOnline = selectIsOnline(store.getState());
  let wasInBackground = AppState.currentState === 'background';

  const unsubscribeFromStore = store.subscribe(() => {
    const isOnline = selectIsOnline(store.getState());
    if (isOnline && !wasOnline) {
      liveConnection.reconnect();
    }
    wasOnline = isOnline;
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      wasInBackground = true;
    } else if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      liveConnection.reconnect();
    }
  });
  return () => {
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}

function connectSession(store: AppStore, services: Services, token: string): () => void {
  const stopInvalidating = invalidateOnEvents(store, services);
  const stopReconnecting = reconnectOnResume(store, services);
  services.liveConnection.connect({ token, onEnded: (reason) => endSession(store, reason) });
  return () => {
    stopInvalidating();
    stopReconnecting();
    services.liveConnection.disconnect();
  };
}

/** Keeps one connection open for as long as there is a session. Returns the function that stops. */
export function startLiveUpdates(store: AppStore, services: Services): () => void {
  let connectedToken: string | null = null;
  let disconnect: (() => void) | null = null;

  function syncConnection(): void {
    const token = selectToken(store.getState());
    if (token !== connectedToken) {
      connectedToken = token;
      disconnect?.();
      disconnect = token === null ? null : connectSession(store, services, token);
    }
  }

  syncConnection();
  const unsubscribe = store.subscribe(syncConnection);
  return () => {
    unsubscribe();
    disconnect?.();
  };
}
