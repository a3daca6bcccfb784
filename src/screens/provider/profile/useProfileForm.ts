import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ProviderProfileInput } from '../../../api';
import { useSession } from '../../../hooks';
import { createProfileSchema, type ProfileValues } from './profileSchema';

export type ProfileForm = UseFormReturn<ProfileValues, unknown, ProviderProfileInput>;
export type ProfileControl = ProfileForm['control'];

/** When `savedValues` change, as when a cached profile is refetched, the unedited fields follow. */
export function useProfileForm(savedValues: ProfileValues): ProfileForm {
  const { organisation } = useSession();
  return useForm({
    resolver: zodResolver(createProfileSchema(organisation.phoneRegion)),
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
}
