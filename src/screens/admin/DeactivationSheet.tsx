import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import MailX from 'lucide-react-native/icons/mail-x';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { DeactivationPreview, UserOutput } from '../../api';
import { Card, ConfirmSheet, DetailRow, SectionHeading } from '../../components';
import type { Submission } from '../../hooks';
import { ColleagueSheet } from '../common';

type DeactivationSheetProps = {
  member: Pick<UserOutput, 'id' | 'role'>;
  preview: DeactivationPreview;
  title: string;
  message: string;
  confirmLabel: string;
  submission: Submission<(successorId: string | null) => void>;
  onClose: () => void;
};

/** Lists what happens to a leaving member's work, and asks for a successor when one is required. */
export function DeactivationSheet({
  member,
  preview,
  submission,
  ...props
}: DeactivationSheetProps) {
  const { t } = useTranslation('admin');
  const recordKey = member.role === 'provider' ? 'declinedRecords' : 'movedRecords';
  const effects = (
    [
      { key: 'movedRequests', icon: ArrowRightLeft, count: preview.unfinishedRequestCount },
      { key: 'releasedVisits', icon: Undo2, count: preview.releasedVisitCount },
      { key: 'checkedInVisits', icon: MapPinCheck, count: preview.checkedInVisitCount },
      { key: recordKey, icon: FileText, count: preview.pendingRecordCount },
      { key: 'expiredInvites', icon: MailX, count: preview.pendingInviteCount },
    ] as const
  ).filter(({ count }) => count > 0);
  const sheetProps = {
    ...props,
    isOpen: true,
    isDestructive: true,
    isLoading: submission.isSubmitting,
  };

  const summary = (
    <Card>
      {effects.map(({ key, icon, count }) => (
        <DetailRow key={key} icon={icon} text={t(`deactivation.${key}`, { count })} />
      ))}
      {effects.length === 0 && <DetailRow icon={CircleCheck} text={t('deactivation.noEffects')} />}
    </Card>
  );

  return preview.requiresSuccessor ? (
    <ColleagueSheet
      {...sheetProps}
      excludedUserId={member.id}
      onConfirm={({ id }) => submission.submit(id)}
    >
      {summary}
      <SectionHeading title={t('deactivation.successor')} />
    </ColleagueSheet>
  ) : (
    <ConfirmSheet
      {...sheetProps}
      isConfirmDisabled={submission.isDisabled}
      onConfirm={() => submission.submit(null)}
    >
      {summary}
    </ConfirmSheet>
  );
}
