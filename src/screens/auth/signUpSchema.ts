import { z } from 'zod';

import { i18next } from '../../localization';
import { createNameSchema, displayNameSchema, emailSchema, newPasswordSchema } from './fields';

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  organisationName: createNameSchema(i18next.t('auth:errors.organisationRequired')),
  timezone: z.string(),
  phoneRegion: z.string(),
});
