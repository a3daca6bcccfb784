import { t } from 'i18next';
import { z } from 'zod';

import type { RecordInput, RecordType } from '../../api';

export const RECORD_TYPES = [
  'visit_note',
  'vitals',
  'medication_list',
  'other',
] as const satisfies RecordType[];
export const MAX_REASON_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 1_000;
export const MAX_REPLY_LENGTH = 4_000;

export type RecordRequestValues = Required<Omit<RecordInput, 'visitRequestId'>>;
export type ReplyValues = { replyText: string };

function createTextSchema(limit: number): z.ZodString {
  return z.string().trim().max(limit, t('records:tooLong', { limit }));
}

/** `today` is the organisation's date, as `YYYY-MM-DD`. */
export function createRecordRequestSchema(
  today: string,
): z.ZodType<RecordRequestValues, RecordRequestValues> {
  return z.object({
    recordTypes: z.array(z.enum(RECORD_TYPES)).min(1, t('records:form.recordTypesRequired')),
    reason: createTextSchema(MAX_REASON_LENGTH).min(1, t('fields.reasonRequired')),
    dueDate: z.string().refine((dueDate) => dueDate >= today, t('records:form.dueDateInPast')),
    message: createTextSchema(MAX_MESSAGE_LENGTH),
  });
}

export function createReplySchema(hasPhoto: boolean): z.ZodType<ReplyValues, ReplyValues> {
  return z.object({
    replyText: createTextSchema(MAX_REPLY_LENGTH).min(hasPhoto ? 0 : 1, t('records:reply.empty')),
  });
}
