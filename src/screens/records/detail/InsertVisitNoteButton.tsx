import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { Button } from '../../../components';
import { useCachedQuery } from '../../../hooks';
import type { ReplyValues } from '../schemas';

type InsertVisitNoteButtonProps = {
  requestId: string;
  control: Control<ReplyValues>;
};

/** Appends the note that the provider wrote on completing the visit, unless the reply has it. */
export function InsertVisitNoteButton({ requestId, control }: InsertVisitNoteButtonProps) {
  const { t } = useTranslation('records');
  const { field } = useController({ control, name: 'replyText' });
  const visit = useCachedQuery(api.endpoints.getRequest, { requestId }, { isPolled: false }).data;
  const visitNote = visit?.visitNote ?? '';

  if (field.value.includes(visitNote)) {
    return null;
  }
  return (
    <Button
      label={t('reply.insertVisitNote')}
      icon={NotebookPen}
      variant="secondary"
      size="compact"
      onPress={() => field.onChange(`${field.value}\n\n${visitNote}`.trim())}
    />
  );
}
