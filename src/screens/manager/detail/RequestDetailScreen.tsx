import { HttpStatusCode } from 'axios';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, hasErrorStatus } from '../../../api';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollContent,
  SkeletonList,
} from '../../../components';
import { useCachedQuery } from '../../../hooks';
import { type ScreenProps, useAppNavigation } from '../../../navigation';
import { QueryView } from '../../common';
import { ActionFooter } from './ActionFooter';
import { Candidates } from './Candidates';
import { PatientCard } from './PatientCard';
import { ProviderCard } from './ProviderCard';
import { RequestSheets } from './RequestSheets';
import { StatusNotice } from './StatusNotice';
import { Timeline } from './Timeline';
import { type SheetName, useRequestActions } from './useRequestActions';
import { VisitRecords } from './VisitRecords';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>) {
  // A notification can open another request in this screen, which must not inherit an open sheet.
  return <RequestDetail key={route.params.requestId} requestId={route.params.requestId} />;
}

type RequestDetailProps = { requestId: string };

function RequestDetail({ requestId }: RequestDetailProps) {
  const { t } = useTranslation(['manager', 'common']);
  const navigation = useAppNavigation();
  const query = useCachedQuery(api.endpoints.getRequest, { requestId });
  const { data: request, error } = query;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { footerActions, moreActions } = useRequestActions(request, setSheetName);

  const header = (
    <ScreenHeader
      title={
        request ? t('detail.title', { requestNumber: request.number }) : t('detail.loadingTitle')
      }
      onBack={navigation.goBack}
      action={
        moreActions.length > 0 && (
          <IconButton
            icon={Ellipsis}
            label={t('common:actions.more')}
            onPress={() => setSheetName('more')}
          />
        )
      }
    />
  );

  if (hasErrorStatus(error, HttpStatusCode.NotFound)) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon={FileLock}
            title={t('detail.notFound')}
            message={t('detail.notFoundHint')}
          >
            <Button
              label={t('detail.openMonitor')}
              onPress={() => navigation.popTo('Home', { list: 'monitor' })}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={footerActions.length > 0 && <ActionFooter actions={footerActions} />}
    >
      <QueryView query={query} skeleton={<SkeletonList count={2} lineCount={4} />}>
        {(detail) => (
          <ScrollContent onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
            <StatusNotice request={detail} />
            <PatientCard request={detail} />
            <ProviderCard request={detail} />
            {detail.status === 'open' && <Candidates request={detail} />}
            <Timeline request={detail} />
            {detail.status === 'completed' && <VisitRecords requestId={detail.id} />}
            {sheetName && (
              <RequestSheets
                request={detail}
                sheetName={sheetName}
                moreActions={moreActions}
                onClose={() => setSheetName(null)}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
