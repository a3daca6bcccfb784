import { useCallback, useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '../store';
import { draftCleared, draftSaved, selectDraftJson } from '../store/draftsSlice';

interface Draft<Value> {
  draft: Value | undefined;
  saveDraft: (value: Value) => void;
  clearDraft: () => void;
}

/** Keeps a JSON-serialisable value, encrypted, across restarts until it is cleared or the session ends. */
export function useDraft<Value>(key: string): Draft<Value> {
  const dispatch = useAppDispatch();
  const json = useAppSelector((state) => selectDraftJson(state, key));

  const draft = useMemo(
    () => (json === undefined ? undefined : (JSON.parse(json) as Value)),
    [json],
  );
  const saveDraft = useCallback(
    (value: Value) => {
      dispatch(draftSaved({ key, json: JSON.stringify(value) }));
    },
    [dispatch, key],
  );
  const clearDraft = useCallback(() => {
    dispatch(draftCleared(key));
  }, [dispatch, key]);

  return { draft, saveDraft, clearDraft };
}
