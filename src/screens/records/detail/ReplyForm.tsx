import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordDetailRead } from '../../../api';
import {
  Button,
  ButtonRow,
  Card,
  FormScreen,
  FormTextField,
  ReasonSheet,
  showErrorToast,
} from '../../../components';
import { useDiscardGuard } from '../../../hooks';
import { ConnectionBanner } from '../../common';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoUploads } from '../photos/usePhotoUploads';
import { MAX_REPLY_LENGTH } from '../schemas';
import { InsertVisitNoteButton } from './InsertVisitNoteButton';
import { RecordRequestCard } from './RecordRequestCard';
import { useReplyForm } from './useReplyForm';

type ReplyFormProps = {
  record: RecordDetailRead;
  header: ReactNode;
};

export function ReplyForm({ record, header }: ReplyFormProps) {
  const { t } = useTranslation('records');
  const { form, reply, decline } = useReplyForm(record);
  const photoUploads = usePhotoUploads(record);
  const [isDeclining, setIsDeclining] = useState(false);
  const isUploading = photoUploads.uploads.some((upload) => !upload.hasFailed);
  const { discardSheet } = useDiscardGuard(photoUploads.uploads.length > 0);

  function sendReply(): void {
    if (photoUploads.uploads.length > 0) {
      showErrorToast(t('reply.uploadFailed'));
    } else {
      reply.submit();
    }
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t('reply.decline')}
        variant="destructive"
        disabled={decline.isDisabled || reply.isSubmitting}
        onPress={() => setIsDeclining(true)}
      />
      <Button
        label={t('reply.submit')}
        isLoading={reply.isSubmitting}
        disabled={reply.isDisabled || isUploading}
        onPress={sendReply}
      />
    </ButtonRow>
  );

  return (
    <FormScreen
      header={header}
      banner={<ConnectionBanner />}
      footer={footer}
      submitCount={form.formState.submitCount}
    >
      <RecordRequestCard record={record} />
      <Card>
        <FormTextField
          control={form.control}
          name="replyText"
          label={t('detail.ownReply')}
          placeholder={t('reply.placeholder')}
          hint={t('reply.final')}
          characterLimit={MAX_REPLY_LENGTH}
          multiline
        />
        <InsertVisitNoteButton requestId={record.visitRequestId} control={form.control} />
        <PhotoField
          record={record}
          photoUploads={photoUploads}
          disabled={reply.isDisabled || reply.isSubmitting}
        />
      </Card>
      <ReasonSheet
        isOpen={isDeclining}
        title={t('reply.declineTitle')}
        message={t('reply.declineMessage', { name: record.caseManagerName })}
        placeholder={t('reply.declinePlaceholder')}
        confirmLabel={t('reply.declineConfirm')}
        isLoading={decline.isSubmitting}
        isConfirmDisabled={decline.isDisabled}
        onConfirm={decline.submit}
        onClose={() => setIsDeclining(false)}
      />
      {discardSheet}
    </FormScreen>
  );
}
