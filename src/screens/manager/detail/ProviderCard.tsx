import { useTranslation } from 'react-i18next';

import type { VisitDetail } from '../../../api';
import { Avatar, Card, Divider, SummaryRow, ThemedText } from '../../../components';
import { useSession, useTimeContext } from '../../../hooks';
import { formatPhone } from '../../../utils';
import { getEtaStatus } from '../visitStatus';
import { CallButton } from './CallButton';

type ProviderCardProps = { request: VisitDetail };

export function ProviderCard({ request }: ProviderCardProps) {
  const { t } = useTranslation();
  const { organisation } = useSession();
  const etaStatus = getEtaStatus(request, useTimeContext());
  const { providerName, providerPhone, providerType, status } = request;
  if (providerName === null) {
    return null;
  }

  const profession = request.providerOtherTypeLabel ?? t(`providerTypes.${providerType}`);
  return (
    <Card>
      <SummaryRow
        leading={<Avatar name={providerName} />}
        title={providerName}
        titleVariant="bodyStrong"
        subtitle={
          providerPhone === null
            ? profession
            : `${profession}\n${formatPhone(providerPhone, organisation.phoneRegion)}`
        }
        trailing={<CallButton displayName={providerName} phone={providerPhone} />}
      />
      {etaStatus.tone && status !== 'cancelled' && (
        <>
          <Divider />
          <ThemedText variant="secondaryStrong" tone={etaStatus.tone}>
            {etaStatus.text}
          </ThemedText>
        </>
      )}
    </Card>
  );
}
