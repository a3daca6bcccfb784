import { zodResolver } from '@hookform/resolvers/zod';
import Phone from 'lucide-react-native/icons/phone';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateAccountMutation } from '../../api';
import { FormTextField } from '../../components';
import { useDiscardGuard, useFormSubmit, useSession } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { formatPhone, parsePhone } from '../../utils';
import { DISPLAY_NAME_FIELD_PROPS, displayNameSchema } from '../auth/fields';
import { SubmitScreen } from '../common';

export function AccountDetailsScreen({ navigation }: ScreenProps<'AccountDetails'>) {
  const { t } = useTranslation(['account', 'common']);
  const { user, organisation } = useSession();
  const { phoneRegion } = organisation;
  const detailsSchema = z.object({
    displayName: displayNameSchema,
    phone: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || parsePhone(text, phoneRegion) !== null,
        t('details.phoneInvalid'),
      ),
  });
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      displayName: user.displayName,
      phone: user.phone === null ? '' : formatPhone(user.phone, phoneRegion),
    },
  });
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);
  const [updateAccount] = useUpdateAccountMutation();
  const submission = useFormSubmit(
    form,
    (accountInput) => updateAccount({ accountInput }).unwrap(),
    {
      successMessage: t('details.saved'),
      onSuccess: () => {
        allowExit();
        navigation.goBack();
      },
    },
  );

  return (
    <SubmitScreen
      title={t('details.title')}
      submitLabel={t('common:actions.save')}
      submission={submission}
      submitCount={form.formState.submitCount}
    >
      <FormTextField {...DISPLAY_NAME_FIELD_PROPS} control={form.control} name="displayName" />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('details.phone')}
        hint={t(`details.phoneHints.${user.role}`)}
        icon={Phone}
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
      />
      {discardSheet}
    </SubmitScreen>
  );
}
