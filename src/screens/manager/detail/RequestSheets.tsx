import { useTranslation } from 'react-i18next';

import type { VisitDetail } from '../../../api';
import { ActionSheet } from '../../../components';
import { MarkMissedSheet } from '../../common';
import { CancelSeriesSheet } from './sheets/CancelSeriesSheet';
import { CancelSheet } from './sheets/CancelSheet';
import { ReleaseSheet } from './sheets/ReleaseSheet';
import { TakeOverSheet } from './sheets/TakeOverSheet';
import { TransferSheet } from './sheets/TransferSheet';
import type { RequestAction, SheetName } from './useRequestActions';

type RequestSheetsProps = {
  request: VisitDetail;
  sheetName: SheetName;
  moreActions: RequestAction[];
  onClose: () => void;
};

export function RequestSheets({ request, sheetName, moreActions, onClose }: RequestSheetsProps) {
  const { t } = useTranslation(['manager', 'common']);
  switch (sheetName) {
    case 'more':
      return (
        <ActionSheet
          isOpen
          onClose={onClose}
          title={t('common:actions.more')}
          actions={moreActions}
        />
      );
    case 'takeOver':
      return <TakeOverSheet request={request} onClose={onClose} />;
    case 'transfer':
      return <TransferSheet request={request} onClose={onClose} />;
    case 'release':
      return <ReleaseSheet request={request} onClose={onClose} />;
    case 'markMissed':
      return (
        <MarkMissedSheet
          requestId={request.id}
          message={t('markMissed.message')}
          onClose={onClose}
        />
      );
    case 'cancel':
      return <CancelSheet request={request} onClose={onClose} />;
    case 'cancelSeries':
      return <CancelSeriesSheet request={request} onClose={onClose} />;
  }
}
