import type { ReactNode } from 'react';

import { Button, FormScreen, ScreenHeader, type ScreenProps } from '../../components';
import type { Submission } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { ConnectionBanner } from './ConnectionBanner';

type SubmitScreenProps = {
  title: string;
  submitLabel: string;
  submission: Submission<() => void>;
  /** react-hook-form's `formState.submitCount`. */
  submitCount: number;
  background?: ScreenProps['background'];
  children: ReactNode;
};

/** A form screen with Back, the offline banner and one submit button. */
export function SubmitScreen({
  title,
  submitLabel,
  submission,
  ...formScreenProps
}: SubmitScreenProps) {
  const navigation = useAppNavigation();
  return (
    <FormScreen
      background="surface"
      {...formScreenProps}
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      banner={<ConnectionBanner />}
      footer={
        <Button
          label={submitLabel}
          isLoading={submission.isSubmitting}
          disabled={submission.isDisabled}
          onPress={submission.submit}
        />
      }
    />
  );
}
