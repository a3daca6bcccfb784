import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type RecordDetailRead,
  useDeclineRecordMutation,
  useReplyToRecordMutation,
} from '../../../api';
import { type Submission, useDraft, useFormSubmit, useSubmit } from '../../../hooks';
import { useAppDispatch } from '../../../store';
import { RECORD_REPLY_KEY_PREFIX } from '../../../store/draftsSlice';
import { cacheRecord } from '../queries';
import { createReplySchema, type ReplyValues } from '../schemas';

interface ReplyForm {
  form: UseFormReturn<ReplyValues>;
  reply: Submission<() => void>;
  decline: Submission<(reason: string) => void>;
}

/** The reply's text is kept as a draft until the record request is answered. */
export function useReplyForm({ id: recordId, attachmentIds }: RecordDetailRead): ReplyForm {
  const { t } = useTranslation('records');
  const dispatch = useAppDispatch();
  const { draft, saveDraft, clearDraft } = useDraft<ReplyValues>(
    RECORD_REPLY_KEY_PREFIX + recordId,
  );
  const hasPhoto = attachmentIds.length > 0;
  const form = useForm<ReplyValues>({
    resolver: zodResolver(createReplySchema(hasPhoto)),
    defaultValues: draft ?? { replyText: '' },
  });
  const [replyToRecord] = useReplyToRecordMutation();
  const [declineRecord] = useDeclineRecordMutation();

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [form, saveDraft],
  );
  useEffect(() => form.clearErrors(), [form, hasPhoto]);

  function showAnswer(record: RecordDetailRead): void {
    clearDraft();
    dispatch(cacheRecord(record));
  }

  const reply = useFormSubmit(
    form,
    (recordReplyInput) => replyToRecord({ recordId, recordReplyInput }).unwrap(),
    { successMessage: t('reply.sent'), onSuccess: showAnswer },
  );
  const decline = useSubmit(
    (reason: string) => declineRecord({ recordId, recordDeclineInput: { reason } }).unwrap(),
    { successMessage: t('reply.declined'), onSuccess: showAnswer },
  );

  return { form, reply, decline };
}
