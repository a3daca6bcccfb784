import { zodResolver } from '@hookform/resolvers/zod';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReopenRequestMutation, type VisitDetail } from '../../api';
import {
  Avatar,
  Button,
  Card,
  DetailRow,
  Divider,
  FormScreen,
  ScreenHeader,
  SummaryRow,
} from '../../components';
import { useFormSubmit, useTimeContext } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { formatDayWindow, formatDuration, joinDetails } from '../../utils';
import { ConnectionBanner } from '../common';
import { WindowSection } from './fields/WindowSection';
import { MatchPreviewNotice } from './preview/MatchPreviewNotice';
import { createWindowSchema } from './schema';
import { getDefaultWindow, moveWindow } from './visitWindow';

type ReopenRequestFormProps = { request: VisitDetail };

export function ReopenRequestForm({ request }: ReopenRequestFormProps) {
  const { t } = useTranslation(['requestForm', 'common']);
  const navigation = useAppNavigation();
  const timeContext = useTimeContext();
  const [reopenRequest] = useReopenRequestMutation();
  const form = useForm({
    defaultValues: moveWindow(request, getDefaultWindow(timeContext).windowStart),
    resolver: zodResolver(createWindowSchema(timeContext)),
  });
  const windowStart = useWatch({ control: form.control, name: 'windowStart' });
  const { submit, isSubmitting, isDisabled } = useFormSubmit(
    form,
    (body) => reopenRequest({ requestId: request.id, body }).unwrap(),
    {
      successMessage: t('reopen.reopened', { number: request.number }),
      onSuccess: () => navigation.goBack(),
    },
  );

  const { providerType, requiredSkills, lat, lng, durationMin } = request;
  const footer = (
    <>
      <MatchPreviewNotice
        input={{ providerType, requiredSkills, lat, lng, durationMin, windowStart }}
      />
      <Button
        label={t('reopen.submit')}
        onPress={submit}
        isLoading={isSubmitting}
        disabled={isDisabled}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<ScreenHeader title={t('reopen.title')} onBack={navigation.goBack} />}
        banner={<ConnectionBanner />}
        submitCount={form.formState.submitCount}
        footer={footer}
      >
        <Card>
          <SummaryRow
            leading={<Avatar name={request.patientName} />}
            title={request.patientName}
            subtitle={joinDetails(
              t(`common:providerTypes.${providerType}`),
              ...requiredSkills,
              formatDuration(durationMin),
            )}
          />
          <Divider />
          <DetailRow
            icon={CalendarX}
            text={formatDayWindow(request.windowStart, request.windowEnd, timeContext)}
            caption={t('reopen.previousWindow')}
          />
        </Card>
        <WindowSection title={t('reopen.newWindow')} />
      </FormScreen>
    </FormProvider>
  );
}
