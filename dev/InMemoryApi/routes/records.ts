import type {
  RecordCounts,
  RecordDeclineInput,
  RecordDetailRead,
  RecordInput,
  RecordPage,
  RecordReplyInput,
} from '../../../src/api';
import { createRecord } from '../fixtures/records';
import { getById } from '../getById';
import type { RegisterRoutes } from '../SessionRouter';

interface RecordsData {
  records: RecordDetailRead[];
}

function setAttachments(record: RecordDetailRead, attachmentIds: string[]): RecordDetailRead {
  const attachmentUrls = attachmentIds.map((id) => `/records/${record.id}/attachments/${id}`);
  return Object.assign(record, { attachmentIds, attachmentUrls });
}

export const registerRecordsRoutes: RegisterRoutes<RecordsData> = (router) => {
  const data: RecordsData = { records: [] };
  let uploadCount = 0;

  router.on<RecordPage>('GET /records', ({ query }) => ({
    items: data.records.filter(({ status }) => status === (query.status ?? status)),
    nextCursor: null,
  }));
  router.on<RecordCounts>('GET /records/counts', () => ({
    pendingCount: data.records.filter(({ status }) => status === 'pending').length,
    overdueCount: data.records.filter(({ isOverdue }) => isOverdue).length,
  }));
  router.on('GET /records/:id', ({ pathParams }) => getById(data.records, pathParams.id));
  router.on<RecordDetailRead, RecordInput>('POST /records', ({ body }) => {
    const record = createRecord({ ...body, id: `record-${data.records.length + 1}` });
    data.records.push(record);
    return record;
  });
  router.on<RecordDetailRead, RecordReplyInput>('POST /records/:id/reply', ({ pathParams, body }) =>
    Object.assign(getById(data.records, pathParams.id), {
      status: 'fulfilled',
      replyText: body.replyText || null,
    }),
  );
  router.on<RecordDetailRead, RecordDeclineInput>(
    'POST /records/:id/decline',
    ({ pathParams, body }) =>
      Object.assign(getById(data.records, pathParams.id), {
        status: 'declined',
        declineReason: body.reason,
      }),
  );
  router.on('POST /records/:id/attachments', ({ pathParams }) => {
    const record = getById(data.records, pathParams.id);
    uploadCount += 1;
    return setAttachments(record, [...record.attachmentIds, `attachment-${uploadCount}`]);
  });
  router.on('DELETE /records/:id/attachments/:attachmentId', ({ pathParams }) => {
    const record = getById(data.records, pathParams.id);
    return setAttachments(
      record,
      record.attachmentIds.filter((id) => id !== pathParams.attachmentId),
    );
  });
  return data;
};
