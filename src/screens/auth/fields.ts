import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { z } from 'zod';

import { i18next } from '../../localization';

const PASSWORD_LENGTH = { min: 10, max: 128 };
const MAX_NAME_LENGTH = 120;

export const emailSchema = z
  .string()
  .trim()
  .min(1, i18next.t('auth:errors.emailRequired'))
  .regex(z.regexes.unicodeEmail, i18next.t('auth:errors.emailInvalid'));

export const currentPasswordSchema = z.string().min(1, i18next.t('auth:errors.passwordRequired'));

export const newPasswordSchema = z
  .string()
  .min(PASSWORD_LENGTH.min, i18next.t('auth:errors.passwordTooShort', PASSWORD_LENGTH))
  .max(PASSWORD_LENGTH.max, i18next.t('auth:errors.passwordTooLong', PASSWORD_LENGTH));

/** The server finds the token in a pasted code, link or message. */
export const linkTokenSchema = z.string().trim().min(1, i18next.t('auth:errors.codeRequired'));

export function createNameSchema(
  requiredMessage: string,
  maxLength = MAX_NAME_LENGTH,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, i18next.t('auth:errors.nameTooLong', { max: maxLength }));
}

export const displayNameSchema = createNameSchema(i18next.t('auth:errors.nameRequired'));

export const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  label: i18next.t('auth:fields.email'),
  placeholder: i18next.t('auth:fields.emailPlaceholder'),
  icon: Mail,
  keyboardType: 'email-address',
  autoComplete: 'email',
  returnKeyType: 'next',
} as const;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  label: i18next.t('auth:fields.password'),
  icon: Lock,
  isPassword: true,
  autoComplete: 'current-password',
  returnKeyType: 'go',
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...CURRENT_PASSWORD_FIELD_PROPS,
  hint: i18next.t('auth:fields.passwordHint', PASSWORD_LENGTH),
  autoComplete: 'new-password',
} as const;

export const DISPLAY_NAME_FIELD_PROPS = {
  label: i18next.t('auth:fields.name'),
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
  returnKeyType: 'next',
} as const;
