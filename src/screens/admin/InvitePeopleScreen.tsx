import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type BulkInviteResult, getFieldError } from '../../api';
import { CheckRow, Field, FormTextField, ListGroup } from '../../components';
import { useDiscardGuard, useFormSubmit } from '../../hooks';
import { VERBATIM_INPUT_PROPS } from '../auth/fields';
import { SubmitScreen } from '../common';
import { InviteResults } from './InviteResults';
import { INVITE_ROLES, invitesSchema, useSendInvites } from './useSendInvites';

export function InvitePeopleScreen() {
  const { t } = useTranslation('admin');
  const [results, setResults] = useState<BulkInviteResult[] | null>(null);
  const form = useForm({
    resolver: zodResolver(invitesSchema),
    defaultValues: { emails: '', role: 'provider' as const },
  });
  const emailsText = useWatch({ control: form.control, name: 'emails' });
  const { discardSheet } = useDiscardGuard(emailsText.trim() !== '' && results === null);
  const submission = useFormSubmit(form, useSendInvites(), {
    onSuccess: setResults,
    onError: (error) => {
      const message = getFieldError(error, 'email');
      if (message !== undefined) {
        form.setError('emails', { message });
      }
      return message !== undefined;
    },
  });

  function returnToForm(emails: string[]): void {
    form.reset({ emails: emails.join('\n'), role: form.getValues('role') });
    setResults(null);
  }

  if (results) {
    return <InviteResults results={results} onInviteMore={returnToForm} />;
  }
  return (
    <SubmitScreen
      title={t('invitePeople.title')}
      submitLabel={t('invitePeople.submit')}
      submission={submission}
      submitCount={form.formState.submitCount}
    >
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        multiline
        control={form.control}
        name="emails"
        label={t('invitePeople.emails')}
        hint={t('invitePeople.emailsHint')}
        placeholder={t('invitePeople.emailsPlaceholder')}
        keyboardType="email-address"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => (
          <Field label={t('invitePeople.role')}>
            <ListGroup>
              {INVITE_ROLES.map((role) => (
                <CheckRow
                  key={role}
                  role="radio"
                  title={t(`invitePeople.roles.${role}.title`)}
                  subtitle={t(`invitePeople.roles.${role}.description`)}
                  value={role === field.value}
                  onChange={() => field.onChange(role)}
                />
              ))}
            </ListGroup>
          </Field>
        )}
      />
      {discardSheet}
    </SubmitScreen>
  );
}
