import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useNow, useSession } from '../../hooks';
import { createRequestSchema, type RequestFormOutput, type RequestFormValues } from './schema';

export type RequestForm = UseFormReturn<RequestFormValues, unknown, RequestFormOutput>;

export function useRequestForm(
  defaultValues: RequestFormValues,
  savedWindowStart?: string,
): RequestForm {
  const now = useNow();
  const { phoneRegion } = useSession().organisation;
  return useForm({
    defaultValues,
    resolver: zodResolver(createRequestSchema({ now, phoneRegion, savedWindowStart })),
  });
}
