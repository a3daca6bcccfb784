import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button, FormScreen, ScreenHeader } from '../../components';
import { useAppNavigation } from '../../navigation';
import { ConnectionBanner } from '../common';
import { CareSection } from './fields/CareSection';
import { DetailsSection } from './fields/DetailsSection';
import { DurationField } from './fields/DurationField';
import { PatientSection } from './fields/PatientSection';
import { RepeatFields } from './fields/RepeatFields';
import { WindowSection } from './fields/WindowSection';
import { RequestMatchPreview } from './preview/RequestMatchPreview';
import type { RequestForm } from './useRequestForm';

type RequestFormLayoutProps = {
  form: RequestForm;
  /** A new request can repeat and offers earlier patients. */
  isNew?: boolean;
  title: string;
  headerAction?: ReactNode;
  submitLabel: string;
  submission: { submit: () => void; isSubmitting: boolean; isDisabled: boolean };
  /** Notices, shown above the fields, and sheets. */
  children: ReactNode;
};

export function RequestFormLayout({
  form,
  isNew = false,
  title,
  headerAction,
  submitLabel,
  submission,
  children,
}: RequestFormLayoutProps) {
  const navigation = useAppNavigation();
  const footer = (
    <>
      <RequestMatchPreview />
      <Button
        label={submitLabel}
        onPress={submission.submit}
        isLoading={submission.isSubmitting}
        disabled={submission.isDisabled}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<ScreenHeader title={title} onBack={navigation.goBack} action={headerAction} />}
        banner={<ConnectionBanner />}
        submitCount={form.formState.submitCount}
        footer={footer}
      >
        {children}
        <PatientSection hasSuggestions={isNew} />
        <CareSection />
        <WindowSection>
          <DurationField />
          {isNew && <RepeatFields />}
        </WindowSection>
        <DetailsSection />
      </FormScreen>
    </FormProvider>
  );
}
