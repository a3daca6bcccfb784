import { useEffect, useRef, useState } from 'react';
import uuid from 'react-native-uuid';

import { useDraft } from '../../hooks';
import type { RequestFormValues } from './schema';
import { type RequestForm, useRequestForm } from './useRequestForm';

interface StoredDraft {
  draftId: string;
  values: RequestFormValues;
}

export interface RequestDraft {
  form: RequestForm;
  isStored: boolean;
  isRestored: boolean;
  /** Stores the draft and returns its id, which makes a retry idempotent even after a restart. */
  prepareSubmission: () => string;
  /** Makes the next submission a new request instead of a retry. */
  renewDraftId: () => void;
  clearDraft: () => void;
}

/** A request form that starts from the draft under `draftKey` and stores every change there. */
export function useRequestDraft(draftKey: string, initialValues: RequestFormValues): RequestDraft {
  const { draft, saveDraft, clearDraft } = useDraft<StoredDraft>(draftKey);
  const [restoredDraft] = useState(draft);
  const draftIdRef = useRef(restoredDraft?.draftId ?? uuid.v4());
  const form = useRequestForm({ ...initialValues, ...restoredDraft?.values });

  useEffect(() => {
    let storedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      // The callback also runs when no value has changed, which must not restore a cleared draft.
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (json !== storedJson) {
          storedJson = json;
          saveDraft({ draftId: draftIdRef.current, values });
        }
      },
    });
  }, [form, saveDraft]);

  return {
    form,
    isStored: draft !== undefined,
    isRestored: restoredDraft !== undefined,
    prepareSubmission: () => {
      saveDraft({ draftId: draftIdRef.current, values: form.getValues() });
      return draftIdRef.current;
    },
    renewDraftId: () => {
      draftIdRef.current = uuid.v4();
    },
    clearDraft,
  };
}
